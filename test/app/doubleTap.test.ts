import { acceptTap } from '../../src/components/ui/primitives/doubleTap';

const TAP = { pageX: 100, pageY: 500 };

jest.useFakeTimers();

test.each([
  ['another control under the finger', 'Confirm', TAP, 250, false],
  ['the same control', 'Delete', TAP, 250, true],
  ['a later tap', 'Confirm', TAP, 400, true],
  ['a tap elsewhere', 'Confirm', { ...TAP, pageY: 560 }, 250, true],
  ['a separate mouse click', 'Confirm', { ...TAP, detail: 1 }, 250, true],
])('the second tap on %s', (_case, label, tap, delayMs, isAccepted) => {
  jest.advanceTimersByTime(1000);
  acceptTap(TAP, 'Delete');
  jest.advanceTimersByTime(delayMs);
  expect(acceptTap(tap, label)).toBe(isAccepted);
});
