interface Tap {
  pageX: number;
  pageY: number;
  /** The click count, which only a browser reports. */
  detail?: number;
}

const DOUBLE_TAP_TIMEOUT_MS = 400;
const DOUBLE_TAP_RADIUS = 24;

/** Shared by all controls, since the two taps reach different ones. */
let previousTap: (Tap & { controlKey: string; time: number }) | undefined;

/**
 * Records a tap on the control `controlKey`. Returns false for the second half of
 * a double tap whose first half made another control appear under the finger.
 */
export function acceptTap(
  { pageX, pageY, detail }: Tap,
  controlKey: string,
): boolean {
  const time = Date.now();
  const isUnintended =
    previousTap !== undefined &&
    detail !== 1 &&
    controlKey !== previousTap.controlKey &&
    Math.abs(time - previousTap.time) < DOUBLE_TAP_TIMEOUT_MS &&
    Math.hypot(pageX - previousTap.pageX, pageY - previousTap.pageY) <
      DOUBLE_TAP_RADIUS;
  if (!isUnintended) {
    previousTap = { pageX, pageY, controlKey, time };
  }
  return !isUnintended;
}
