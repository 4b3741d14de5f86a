/** Renders every launcher and launch-screen image from assets/icon.svg. */
import { Buffer } from 'node:buffer';
import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp, { type Sharp } from 'sharp';

const SOURCE_PATH = 'assets/icon.svg';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/TagTally/Images.xcassets';

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];
const IOS_ICON_PIXELS = 1024;

// Sizes in density-independent pixels.
const LAUNCH_ICON_SIZE = 112;
const LEGACY_CANVAS_SIZE = 48;
const LEGACY_ARTWORK_SIZE = 44;
const ADAPTIVE_CANVAS_SIZE = 108;
/** Keeps the tag inside the 66 dp circle that no launcher mask clips. */
const ADAPTIVE_ARTWORK_SIZE = 68;

const CORNER_RADIUS_RATIO = 0.225;

function renderIcon(pixelSize: number, hiddenSelector?: string): Sharp {
  const stylesheet = hiddenSelector && `${hiddenSelector} { display: none }`;
  return sharp(SOURCE_PATH, { svg: { stylesheet } }).resize(pixelSize);
}

function renderRoundedIcon(pixelSize: number): Sharp {
  const size = `width="${pixelSize}" height="${pixelSize}"`;
  const mask = `<svg ${size}><rect ${size} rx="${pixelSize * CORNER_RADIUS_RATIO}"/></svg>`;
  return renderIcon(pixelSize).composite([
    { input: Buffer.from(mask), blend: 'dest-in' },
  ]);
}

async function centreOnCanvas(image: Sharp, pixelSize: number): Promise<Sharp> {
  return sharp({
    create: {
      width: pixelSize,
      height: pixelSize,
      channels: 4,
      background: 'transparent',
    },
  }).composite([{ input: await image.png().toBuffer() }]);
}

async function writePng(path: string, image: Sharp): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await image
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile(path);
  console.log(path);
}

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  const renderAdaptiveLayer = (hiddenSelector: string) =>
    centreOnCanvas(
      renderIcon(ADAPTIVE_ARTWORK_SIZE * scale, hiddenSelector),
      ADAPTIVE_CANVAS_SIZE * scale,
    );
  const mipmaps = {
    ic_launcher: await centreOnCanvas(
      renderRoundedIcon(LEGACY_ARTWORK_SIZE * scale),
      LEGACY_CANVAS_SIZE * scale,
    ),
    ic_launcher_background: renderIcon(
      ADAPTIVE_CANVAS_SIZE * scale,
      '.foreground',
    ),
    ic_launcher_foreground: await renderAdaptiveLayer('.background'),
    ic_launcher_monochrome: await renderAdaptiveLayer(
      '.background, .colour-only',
    ),
  };
  for (const [name, image] of Object.entries(mipmaps)) {
    await writePng(`${ANDROID_RESOURCES}/mipmap-${density}/${name}.png`, image);
  }
  await writePng(
    `${ANDROID_RESOURCES}/drawable-${density}/launch_icon.png`,
    renderRoundedIcon(LAUNCH_ICON_SIZE * scale),
  );
}

// The App Store rejects an icon with an alpha channel.
await writePng(
  `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
  renderIcon(IOS_ICON_PIXELS).removeAlpha(),
);
for (const scale of IOS_SCALES) {
  await writePng(
    `${IOS_ASSETS}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
    renderRoundedIcon(LAUNCH_ICON_SIZE * scale),
  );
}
