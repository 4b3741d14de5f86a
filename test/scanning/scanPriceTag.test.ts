import { scanPriceTag } from '../../src/scanning/scanPriceTag';
import { createLine } from '../modules/priceTags/tagLines';
import { createScanDevice, TAG_LINES } from './scanDevice';

const FRAGMENT_LINES = [createLine('99', 100, 500, 700)];

async function runScan({ services, request, captureFrame }, onImageReady?) {
  const photo = await captureFrame();
  const { reading, status } = await scanPriceTag(services, {
    ...request,
    photo,
    onImageReady,
  });
  return { status, ...reading.candidates[0] };
}

test('reads a clear price in one pass, with its frame in view coordinates', async () => {
  const device = createScanDevice();
  expect(await runScan(device)).toMatchObject({
    status: 'stable',
    amountMinor: 499,
    frame: { left: 150, top: 350, width: 125, height: 50 },
  });
  expect(device.readLines).toHaveBeenCalledTimes(1);
});

test('prefers the price in the framing box', async () => {
  const device = createScanDevice([
    createLine('€9.99', 150, 500),
    ...TAG_LINES,
  ]);
  expect((await runScan(device)).amountMinor).toBe(499);
});

describe('further passes', () => {
  test('outvote a doubtful first pass, each at its own scale', async () => {
    const device = createScanDevice();
    device.readLines.mockResolvedValueOnce(FRAGMENT_LINES);
    expect(await runScan(device)).toMatchObject({
      status: 'stable',
      amountMinor: 499,
    });
    const edges = device.resizeImage.mock.calls.map(call => call[1].maxEdge);
    expect(new Set(edges).size).toBe(device.readLines.mock.calls.length);
  });

  test('leave the first reading, as doubtful, when one fails', async () => {
    const device = createScanDevice();
    device.readLines
      .mockResolvedValueOnce(FRAGMENT_LINES)
      .mockRejectedValueOnce(new Error('engine failed'));
    expect(await runScan(device)).toMatchObject({
      status: 'doubtful',
      amountMinor: 99,
    });
  });

  test.each([
    [4, FRAGMENT_LINES],
    [2, []],
  ])('end after %i passes', async (expectedCount, lines) => {
    const device = createScanDevice(lines);
    await runScan(device);
    expect(device.readLines).toHaveBeenCalledTimes(expectedCount);
    expect(device.fileSystem.files.size).toBe(0);
  });
});

describe('temporary files', () => {
  test('only a retained image remains, until its release', async () => {
    const device = createScanDevice(FRAGMENT_LINES);
    const onImageReady = jest.fn(image => image.retain());
    await runScan(device, onImageReady);
    const [image] = onImageReady.mock.lastCall;
    expect([...device.fileSystem.files.keys()]).toEqual([image.path]);
    await image.release();
    expect(device.fileSystem.files.size).toBe(0);
  });

  test('an abort during the capture starts no engine pass', async () => {
    const device = createScanDevice();
    device.controller.abort();
    await runScan(device);
    expect(device.readLines).not.toHaveBeenCalled();
    expect(device.fileSystem.files.size).toBe(0);
  });

  test('an abort during a pass deletes the image once that pass ends', async () => {
    const device = createScanDevice();
    device.readLines.mockImplementation(async path => {
      device.controller.abort();
      expect(await device.fileSystem.exists(path)).toBe(true);
      return [];
    });
    await runScan(device);
    expect(device.readLines).toHaveBeenCalledTimes(1);
    expect(device.fileSystem.files.size).toBe(0);
  });

  test.each(['resizeImage', 'readLines'])(
    'none remains after %s fails',
    async step => {
      const device = createScanDevice();
      device[step].mockRejectedValue(new Error('step failed'));
      await expect(runScan(device)).rejects.toThrow('step failed');
      expect(device.fileSystem.files.size).toBe(0);
    },
  );
});
