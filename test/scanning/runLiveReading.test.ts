import { runLiveReading } from '../../src/scanning/runLiveReading';
import { createScanDevice, TAG_LINES } from './scanDevice';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function startLoop({ services, request, captureFrame }) {
  const loop = { statuses: [], hasEnded: false };
  runLiveReading(services, {
    ...request,
    captureFrame,
    onUpdate: ({ vote }) => loop.statuses.push(vote.status),
  }).then(() => (loop.hasEnded = true));
  return loop;
}

test('is stable at the second frame, and runs on while there is text', async () => {
  // The fake reader does not scale its frames with each pass, so the lines have none.
  const device = createScanDevice(
    TAG_LINES.map(({ text, height }) => ({ text, height })),
  );
  const loop = startLoop(device);
  await jest.advanceTimersByTimeAsync(31_000);
  expect(loop.statuses.slice(0, 2)).toEqual(['pending', 'stable']);
  expect(loop.hasEnded).toBe(false);
  expect(device.fileSystem.files.size).toBe(0);
});

test('keeps one frame in flight, and reports nothing after an abort', async () => {
  const device = createScanDevice();
  device.readLines.mockImplementation(
    () => new Promise(resolve => setTimeout(resolve, 5000, TAG_LINES)),
  );
  const loop = startLoop(device);
  await jest.advanceTimersByTimeAsync(4000);
  device.controller.abort();
  await jest.advanceTimersByTimeAsync(4000);
  expect(device.captureFrame).toHaveBeenCalledTimes(1);
  expect(loop).toEqual({ statuses: [], hasEnded: true });
  expect(device.fileSystem.files.size).toBe(0);
});

test('ends after 30 s without text', async () => {
  const loop = startLoop(createScanDevice([]));
  await jest.advanceTimersByTimeAsync(29_000);
  expect(loop.hasEnded).toBe(false);
  await jest.advanceTimersByTimeAsync(2000);
  expect(loop.hasEnded).toBe(true);
});

test.each(['captureFrame', 'resizeImage', 'readLines'])(
  'recovers from a failure of %s and leaves no file',
  async step => {
    const device = createScanDevice();
    device[step].mockRejectedValueOnce(new Error('step failed'));
    const loop = startLoop(device);
    await jest.advanceTimersByTimeAsync(1000);
    expect(loop.statuses).toContain('stable');
    expect(device.fileSystem.files.size).toBe(0);
  },
);
