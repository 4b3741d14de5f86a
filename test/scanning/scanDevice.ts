import { randomUUID } from 'node:crypto';
import { createFakeFileSystem } from '../fakes/fileSystem';
import { createFakeImageResizer } from '../fakes/imageResizer';
import { createFakePriceReader } from '../fakes/priceReader';
import { createLine, createSyntax } from '../modules/priceTags/tagLines';

export const TAG_LINES = [
  createLine('Greek yogurt', 30, 500, 650),
  createLine('€4.99', 100, 500, 700),
];

/** The first pass is 1536 × 2048, which the view displays at half size. */
export function createScanDevice(lines = TAG_LINES) {
  const fileSystem = createFakeFileSystem();
  const imageResizer = createFakeImageResizer(fileSystem);
  const priceReader = createFakePriceReader(lines);
  const controller = new AbortController();
  return {
    services: { fileSystem, imageResizer, priceReader },
    request: { syntax: createSyntax('€'), signal: controller.signal },
    fileSystem,
    controller,
    resizeImage: jest.spyOn(imageResizer, 'resizeImage'),
    readLines: jest.spyOn(priceReader, 'readLines'),
    captureFrame: jest.fn(async () => {
      const path = `${fileSystem.temporaryDirectory}/${randomUUID()}.jpg`;
      await fileSystem.appendBytes(path, Uint8Array.of(1));
      return {
        path,
        viewSize: { width: 568, height: 1024 },
        framingBox: { left: 40, top: 300, width: 352, height: 200 },
      };
    }),
  };
}
