import { basename, join } from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';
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
  return phase.files.map(({ value }) =>
    removeQuotes(
      objects.PBXFileReference[objects.PBXBuildFile[value].fileRef].path,
    ),
  );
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

test('the bundled privacy manifest gives each required reason and collects nothing', () => {
  const reasons = {
    FileTimestamp: 'C617.1',
    UserDefaults: 'CA92.1',
    SystemBootTime: '35F9.1',
    DiskSpace: 'E174.1',
  };
  expect(listResourcePaths()).toContain('TagTally/PrivacyInfo.xcprivacy');
  expect(plist.parse(readText('ios/TagTally/PrivacyInfo.xcprivacy'))).toEqual({
    NSPrivacyAccessedAPITypes: Object.entries(reasons).map(
      ([category, reason]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: [reason],
      }),
    ),
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
  });
});
