import { readBytes, readText, readXml } from './projectFiles';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/TagTally/Images.xcassets';
const PNG_COLOUR_TYPE_RGB = 2;

function readPngHeader(path: string) {
  const bytes = readBytes(path);
  return {
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
    hasAlpha: bytes[25] !== PNG_COLOUR_TYPE_RGB,
  };
}

function readImageSet(name: string) {
  const { images } = JSON.parse(
    readText(`${IOS_ASSETS}/${name}/Contents.json`),
  );
  return images.map(({ filename }) =>
    readPngHeader(`${IOS_ASSETS}/${name}/${filename}`),
  );
}

test.each([
  ['mdpi', 1],
  ['hdpi', 1.5],
  ['xhdpi', 2],
  ['xxhdpi', 3],
  ['xxxhdpi', 4],
])('Android has every icon at %s', (density, scale) => {
  const readWidth = reference =>
    readPngHeader(
      `${ANDROID_RESOURCES}/${reference.slice(1).replace('/', `-${density}/`)}.png`,
    ).width / scale;
  const { background, foreground, monochrome } = readXml(
    `${ANDROID_RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`,
  )['adaptive-icon'];
  const [, launchIcon] = readXml(
    `${ANDROID_RESOURCES}/drawable/launch_screen.xml`,
  )['layer-list'].item;

  expect(
    [background, foreground, monochrome].map(layer =>
      readWidth(layer.drawable),
    ),
  ).toEqual([108, 108, 108]);
  expect(readWidth('@mipmap/ic_launcher')).toBe(48);
  expect(readWidth(launchIcon.bitmap.src)).toBe(112);
});

test('iOS has an opaque app icon and a launch icon', () => {
  expect(readImageSet('AppIcon.appiconset')).toEqual([
    { width: 1024, height: 1024, hasAlpha: false },
  ]);
  expect(readImageSet('LaunchIcon.imageset')).toMatchObject([
    { width: 224 },
    { width: 336 },
  ]);
});

test.each([
  ['Inter-Regular', '400Regular'],
  ['Inter-SemiBold', '600SemiBold'],
  ['Inter-Bold', '700Bold'],
  ['Inter-ExtraBold', '800ExtraBold'],
])(
  'the family %s is a PostScript name for iOS and a file name for Android',
  (family, variant) => {
    const fileName = `Inter_${variant}.ttf`;
    const font = readBytes(
      `node_modules/@expo-google-fonts/inter/${variant}/${fileName}`,
    );
    // The font's name table is UTF-16BE.
    expect(font.includes(Buffer.from(family, 'utf16le').swap16())).toBe(true);
    expect(readText('ios/TagTally/Info.plist')).toContain(fileName);

    const appBuild = readText('android/app/build.gradle');
    const [, pattern, replacement] = /rename\('(.+)', '(.+)'\)/.exec(appBuild);
    expect(appBuild).toContain(`"${variant}"`);
    expect(fileName.replace(new RegExp(pattern), replacement)).toBe(
      `${family}.ttf`,
    );
  },
);
