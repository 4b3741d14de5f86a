const MAX_OFFSET_RATIO = 0.008;
const MAX_ROTATION_DEGREES = 1.5;

/** How an unsteady hand has moved the picture. Offsets are shares of its width. */
export function calculateHandPose(timeMs: number) {
  const oscillate = (periodMs: number) =>
    Math.sin((2 * Math.PI * timeMs) / periodMs);
  return {
    offsetX: MAX_OFFSET_RATIO * oscillate(2900),
    offsetY: MAX_OFFSET_RATIO * oscillate(2300),
    rotationDegrees: MAX_ROTATION_DEGREES * oscillate(4700),
  };
}
