import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { LANGUAGES } from '../../src/modules/languages/languages';
import { readText, readXml } from './projectFiles';

const RESOURCES = 'android/app/src/main/res';
const INTERNET = 'android.permission.INTERNET';

const readManifest = sourceSet =>
  readXml(`android/app/src/${sourceSet}/AndroidManifest.xml`).manifest;
const manifest = readManifest('main');
const rootBuild = readText('android/build.gradle');
const appBuild = readText('android/app/build.gradle');
const activitySource = readText(
  'android/app/src/main/java/app/tagtally/MainActivity.kt',
);

describe('manifest', () => {
  test('declares only the camera permission and removes storage permissions', () => {
    expect(manifest['uses-permission']).toEqual([
      { name: 'android.permission.CAMERA' },
      { name: 'android.permission.READ_EXTERNAL_STORAGE', node: 'remove' },
      { name: 'android.permission.WRITE_EXTERNAL_STORAGE', node: 'remove' },
    ]);
  });

  test.each(['camera', 'camera.any', 'camera.autofocus'])(
    'does not require the feature %s',
    feature => {
      expect(manifest['uses-feature']).toContainEqual({
        name: `android.hardware.${feature}`,
        required: 'false',
      });
    },
  );

  test('removes INTERNET from a release', () => {
    expect(readManifest('release')['uses-permission']).toEqual([
      { name: INTERNET, node: 'remove' },
    ]);
  });

  test.each(['debug', 'debugOptimized'])(
    'keeps INTERNET for Metro in %s',
    buildType => {
      expect(readManifest(buildType)['uses-permission']).toEqual([
        { name: INTERNET },
      ]);
    },
  );

  test.each(['cloud-backup', 'device-transfer'])('opts out of %s', section => {
    expect(manifest.application).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
    const rules = readXml(`${RESOURCES}/xml/data_extraction_rules.xml`);
    expect(rules['data-extraction-rules'][section]).toEqual({
      exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map(
        domain => ({ domain, path: '.' }),
      ),
    });
  });

  test('declares every interface language', () => {
    expect(manifest.application.localeConfig).toBe('@xml/locales_config');
    expect(
      readXml(`${RESOURCES}/xml/locales_config.xml`)['locale-config'].locale,
    ).toEqual(LANGUAGES.map(name => ({ name })));
  });

  test('requests no model download through metadata', () => {
    expect(manifest.application['meta-data']).toBeUndefined();
  });

  test('has a portrait activity that resizes for the keyboard', () => {
    expect(manifest.application.activity).toMatchObject({
      screenOrientation: 'portrait',
      windowSoftInputMode: 'adjustResize',
    });
  });
});

describe('Gradle', () => {
  test.each([
    'VisionCamera_enableCodeScanner=true',
    'VisionCamera_enableFrameProcessors=false',
    'hermesEnabled=true',
    'edgeToEdgeEnabled=true',
    'newArchEnabled=true',
  ])('sets %s', property => {
    expect(readText('android/gradle.properties').split('\n')).toContain(
      property,
    );
  });

  test('supports SDK 24 to 36 with NDK 27 or later', () => {
    expect(rootBuild).toContain('minSdkVersion = 24');
    expect(rootBuild).toContain('compileSdkVersion = 36');
    expect(rootBuild).toContain('targetSdkVersion = 36');
    expect(
      Number(/ndkVersion = "(\d+)/.exec(rootBuild)[1]),
    ).toBeGreaterThanOrEqual(27);
  });

  test('applies no google-services plugin', () => {
    expect(rootBuild + appBuild).not.toMatch(/google-services|firebase/i);
  });

  test('takes the release key and its passwords from properties', () => {
    expect(appBuild).toContain('findProperty("TAGTALLY_UPLOAD_STORE_FILE")');
    expect(appBuild).not.toMatch(
      /signingConfigs\.debug|debug\.keystore|Password ['"]/,
    );
  });
});

test('has the name, id and version of the app', () => {
  expect(
    readXml(`${RESOURCES}/values/strings.xml`).resources.string['#text'],
  ).toBe('TagTally');
  expect(appBuild).toContain('applicationId "app.tagtally"');
  expect(appBuild).toContain(`versionName "${version}"`);
  expect(activitySource).toContain(
    `getMainComponentName(): String = "${appName}"`,
  );
});

test('sets the fragment factory of react-native-screens before restoring state', () => {
  expect(activitySource).toMatch(
    /fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/,
  );
});

describe('launch screen', () => {
  test.each([
    ['values', '#F5F7FA'],
    ['values-night', '#12141F'],
  ])('%s has the page colour %s', (directory, colour) => {
    expect(
      readXml(`${RESOURCES}/${directory}/colors.xml`).resources.color,
    ).toContainEqual({ name: 'page', '#text': colour });
  });

  test.each([
    ['values', 'android:windowBackground', '@drawable/launch_screen'],
    ['values-v31', 'android:windowSplashScreenBackground', '@color/page'],
  ])('%s sets %s in the theme of the activity', (directory, name, value) => {
    const theme = readXml(
      `${RESOURCES}/${directory}/styles.xml`,
    ).resources.style.find(
      style => `@style/${style.name}` === manifest.application.activity.theme,
    );
    expect(theme.item).toContainEqual({ name, '#text': value });
  });
});
