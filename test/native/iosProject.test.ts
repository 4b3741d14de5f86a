import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import { name as appName } from '../../app.json';
import { dependencies, version } from '../../package.json';
import { LANGUAGES } from '../../src/modules/languages/languages';
import { PROJECT_ROOT, readBytes, readText } from './projectFiles';

const info = plist.parse(readText('ios/TagTally/Info.plist'));
const podfile = readText('ios/Podfile');
const appDelegateSource = readText('ios/TagTally/AppDelegate.swift');
const project = xcode
  .project(join(PROJECT_ROOT, 'ios/TagTally.xcodeproj/project.pbxproj'))
  .parseSync();
const { objects } = project.hash.project;

const removeQuotes = value => String(value).replaceAll('"', '');

function listSettingValues(name: string) {
  const values = Object.values(objects.XCBuildConfiguration).flatMap(
    configuration => configuration.buildSettings?.[name] ?? [],
  );
  return [...new Set(values.map(removeQuotes))];
}

function listResourcePaths() {
  const [phase] = Object.values(objects.PBXResourcesBuildPhase);
  return phase.files
    .map(({ value }) => objects.PBXBuildFile[value].fileRef)
    .flatMap(id => objects.PBXVariantGroup[id]?.children ?? { value: id })
    .map(({ value }) => removeQuotes(objects.PBXFileReference[value].path));
}

describe('Info.plist', () => {
  test('explains the camera and the photo library, and requests nothing else', () => {
    expect(
      Object.entries(info).filter(([key]) => key.endsWith('UsageDescription')),
    ).toEqual([
      ['NSCameraUsageDescription', expect.stringContaining('TagTally')],
      ['NSPhotoLibraryUsageDescription', expect.stringContaining('TagTally')],
    ]);
  });

  test.each([
    'UIFileSharingEnabled',
    'UIUserInterfaceStyle',
    'UIBackgroundModes',
  ])('omits %s', key => {
    expect(info).not.toHaveProperty(key);
  });

  test.each(LANGUAGES)('has its permission texts in %s', language => {
    const path = `TagTally/${language}.lproj/InfoPlist.strings`;
    const entries = readText(`ios/${path}`)
      .trim()
      .split('\n')
      .map(line => /^"(\w+)" = "([^"]+)";$/.exec(line));
    expect(entries.map(([, key, text]) => [key, text === info[key]])).toEqual([
      ['NSCameraUsageDescription', language === 'en'],
      ['NSPhotoLibraryUsageDescription', language === 'en'],
    ]);
    expect(listResourcePaths()).toContain(path);
    expect(info.CFBundleLocalizations).toContain(language);
    expect(project.getFirstProject().firstProject.knownRegions).toContain(
      language,
    );
  });

  test("lets the navigator's screens set the status bar", () => {
    expect(info.UIViewControllerBasedStatusBarAppearance).toBe(true);
  });

  test('allows no arbitrary loads', () => {
    expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('is portrait on phones', () => {
    expect(info.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
    ]);
  });

  test('names a scene delegate that exists', () => {
    const [scene] =
      info.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication;
    expect(scene.UISceneDelegateClassName).toBe(
      '$(PRODUCT_MODULE_NAME).SceneDelegate',
    );
    expect(appDelegateSource).toContain(
      'class SceneDelegate: UIResponder, UIWindowSceneDelegate',
    );
  });

  test('launches on the page colour of each theme', () => {
    const { colors } = JSON.parse(
      readText(
        `ios/TagTally/Images.xcassets/${info.UILaunchScreen.UIColorName}.colorset/Contents.json`,
      ),
    );
    expect(colors).toMatchObject([
      { color: { components: { red: '0xF5', green: '0xF7', blue: '0xFA' } } },
      {
        appearances: [{ value: 'dark' }],
        color: { components: { red: '0x12', green: '0x14', blue: '0x1F' } },
      },
    ]);
  });

  test('registers the icon font and every font that the target copies', () => {
    const fontPaths = listResourcePaths().filter(path => path.endsWith('.ttf'));
    expect(
      fontPaths.filter(path => readBytes(`ios/${path}`).length > 0),
    ).toHaveLength(4);
    expect(info.UIAppFonts).toEqual([
      ...fontPaths.map(path => basename(path)),
      'MaterialDesignIcons.ttf',
    ]);
  });
});

test('has the name, id and version of the app', () => {
  expect(info.CFBundleDisplayName).toBe('TagTally');
  expect(listSettingValues('PRODUCT_BUNDLE_IDENTIFIER')).toEqual([
    'app.tagtally',
  ]);
  expect(listSettingValues('MARKETING_VERSION')).toEqual([version]);
  expect(appDelegateSource).toContain(`withModuleName: "${appName}"`);
});

describe('Podfile', () => {
  test.each(['$VCEnableLocation', '$VCEnableFrameProcessors'])(
    'disables %s',
    variable => {
      expect(podfile.split('\n')).toContain(`${variable} = false`);
    },
  );

  test('has the deployment target of the Xcode project', () => {
    expect(podfile).toContain("deployment_target = '15.5'");
    expect(podfile).toContain('platform :ios, deployment_target');
    expect(listSettingValues('IPHONEOS_DEPLOYMENT_TARGET')).toEqual(['15.5']);
  });

  test('links the Vision pod, which exports the module TextRecognition', () => {
    expect(podfile).toContain(
      "pod 'VisionTextRecognition', :path => 'VisionTextRecognition'",
    );
    const source = readText(
      'ios/VisionTextRecognition/TTVisionTextRecognition.m',
    );
    expect(source).toContain('RCT_EXPORT_MODULE(TextRecognition)');
    expect(source).toContain('usesLanguageCorrection = NO');
  });
});

describe('privacy manifests', () => {
  const readManifest = path => plist.parse(readText(path));
  const appManifest = readManifest('ios/TagTally/PrivacyInfo.xcprivacy');
  const libraryManifests = Object.keys(dependencies)
    .filter(name => name.includes('react-native'))
    .flatMap(name =>
      readdirSync(join(PROJECT_ROOT, 'node_modules', name), { recursive: true })
        .filter(path => path.endsWith('.xcprivacy'))
        .map(path => readManifest(`node_modules/${name}/${path}`)),
    );
  const listReasons = manifest =>
    manifest.NSPrivacyAccessedAPITypes.flatMap(api =>
      api.NSPrivacyAccessedAPITypeReasons.map(
        reason =>
          `${api.NSPrivacyAccessedAPIType.replace(/.*Category/, '')} ${reason}`,
      ),
    );

  test("the app's is bundled, and gives each required reason", () => {
    expect(listResourcePaths()).toContain('TagTally/PrivacyInfo.xcprivacy');
    expect(appManifest.NSPrivacyTracking).toBe(false);
    expect(listReasons(appManifest).sort()).toEqual([
      'DiskSpace E174.1',
      'FileTimestamp 3B52.1',
      'FileTimestamp C617.1',
      'SystemBootTime 35F9.1',
      'UserDefaults CA92.1',
    ]);
  });

  test('`pod install` finds no further reason to merge from a library', () => {
    expect(libraryManifests).not.toEqual([]);
    expect(listReasons(appManifest)).toEqual(
      expect.arrayContaining(libraryManifests.flatMap(listReasons)),
    );
  });

  test('none declares collected data', () => {
    expect(
      [appManifest, ...libraryManifests].flatMap(
        manifest => manifest.NSPrivacyCollectedDataTypes,
      ),
    ).toEqual([]);
  });
});
