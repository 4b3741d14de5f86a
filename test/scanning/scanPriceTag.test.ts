import { scanPriceTag } from '../../src/scanning/scanPriceTag';
import { createFakeFileSystem } from '../fakes/fileSystem';
import { createFakeImageResizer } from '../fakes/imageResizer';
import { createFakePriceReader } from '../fakes/priceReader';
import { createLine, createSyntax } from '../modules/priceTags/tagLines';

const PRICE_LINE = createLine('€4.99', 100, 500, 700);

/** The upright image is 1536 × 2048, which the view displays at half size. */
function createScan(lines = [PRICE_LINE]) {
  const fileSystem = createFakeFileSystem();
  const imageResizer = createFakeImageResizer(fileSystem);
  const priceReader = createFakePriceReader(lines);
  const controller = new AbortController();
  const onImageReady = jest.fn();
  const capturePhoto = jest.fn(async () => {
    const path = `${fileSystem.temporaryDirectory}/capture.jpg`;
    await fileSystem.appendBytes(path, Uint8Array.of(1));
    return path;
  });
  return {
    fileSystem,
    controller,
    capturePhoto,
    onImageReady,
    resizeImage: jest.spyOn(imageResizer, 'resizeImage'),
    readLines: jest.spyOn(priceReader, 'readLines'),
    runScan: () =>
      scanPriceTag(
        { fileSystem, imageResizer, priceReader },
        {
          capturePhoto,
          viewSize: { width: 568, height: 1024 },
          framingBox: { left: 40, top: 300, width: 320, height: 200 },
          syntax: createSyntax('€'),
          signal: controller.signal,
          onImageReady,
        },
      ),
  };
}

test('reads a confident price in one pass, with its frame in view coordinates', async () => {
  const { runScan, readLines } = createScan();
  expect((await runScan()).candidates).toMatchObject([
    {
      amountMinor: 499,
      frame: { left: 150, top: 350, width: 125, height: 50 },
    },
  ]);
  expect(readLines).toHaveBeenCalledTimes(1);
});

test('prefers the price in the framing box', async () => {
  const { runScan } = createScan([createLine('€9.99', 150, 500), PRICE_LINE]);
  expect((await runScan()).candidates[0].amountMinor).toBe(499);
});

describe('second pass', () => {
  test('finds digits that the first pass missed and joins them to its cents', async () => {
    const { runScan, readLines, resizeImage, fileSystem } = createScan();
    readLines
      .mockResolvedValueOnce([createLine('49', 100, 610, 700)])
      .mockImplementationOnce(async () => {
        const scale = resizeImage.mock.lastCall[1].maxEdge / 2048;
        return [createLine('3', 200 * scale, 500 * scale, 700 * scale)];
      });
    expect((await runScan()).candidates).toMatchObject([{ amountMinor: 349 }]);
    expect(fileSystem.files.size).toBe(1);
  });

  test('leaves the first reading when it fails', async () => {
    const { runScan, readLines, fileSystem } = createScan();
    readLines
      .mockResolvedValueOnce([createLine('99', 100, 500, 700)])
      .mockRejectedValueOnce(new Error('engine failed'));
    expect((await runScan()).candidates[0].amountMinor).toBe(99);
    expect(readLines).toHaveBeenCalledTimes(2);
    expect(fileSystem.files.size).toBe(1);
  });

  test('is the last one', async () => {
    const { runScan, readLines } = createScan([]);
    expect((await runScan()).candidates).toEqual([]);
    expect(readLines).toHaveBeenCalledTimes(2);
  });
});

describe('temporary files', () => {
  test('only the displayed image remains, until the abort', async () => {
    const { runScan, fileSystem, controller, onImageReady } = createScan();
    await runScan();
    const paths = [...fileSystem.files.keys()];
    expect(onImageReady.mock.calls).toEqual([
      await Promise.all(paths.map(path => fileSystem.getImageUri(path, 0))),
    ]);
    controller.abort();
    expect(fileSystem.files.size).toBe(0);
  });

  test('an abort during the capture starts no engine pass', async () => {
    const scan = createScan();
    const result = scan.runScan();
    scan.controller.abort();
    await result;
    expect(scan.onImageReady).not.toHaveBeenCalled();
    expect(scan.readLines).not.toHaveBeenCalled();
    expect(scan.fileSystem.files.size).toBe(0);
  });

  test('an abort during a pass deletes the image once that pass ends', async () => {
    const { runScan, readLines, fileSystem, controller } = createScan();
    readLines.mockImplementation(async path => {
      controller.abort();
      expect(await fileSystem.exists(path)).toBe(true);
      return [];
    });
    await runScan();
    expect(readLines).toHaveBeenCalledTimes(1);
    expect(fileSystem.files.size).toBe(0);
  });

  test.each(['capturePhoto', 'resizeImage', 'readLines'])(
    'none remains after %s fails',
    async step => {
      const scan = createScan();
      scan[step].mockRejectedValue(new Error('step failed'));
      await expect(scan.runScan()).rejects.toThrow('step failed');
      scan.controller.abort();
      expect(scan.fileSystem.files.size).toBe(0);
    },
  );
});
