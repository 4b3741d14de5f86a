import type { Size } from '../geometry/types';
import type { MinorAmount } from '../money/types';
import type { PricePoint } from '../products/types';

/** Keeps the marker of the last price inside the drawing. */
const INSET = 8;

/** Maps `points` by time across `size`, and prices to the range of `ticks`. */
export function layOutPriceChart(
  points: PricePoint[],
  ticks: MinorAmount[],
  { width, height }: Size,
) {
  const times = points.map(point => Date.parse(point.purchasedAt));
  const createScale = (values: number[], length: number) => {
    const minimum = Math.min(...values);
    const span = Math.max(...values) - minimum;
    return (value: number) =>
      INSET + ((value - minimum) / span) * (length - 2 * INSET);
  };
  const scaleTime = createScale(times, width);
  const scaleAmount = createScale(ticks, height);
  const getX = (point: PricePoint) => scaleTime(Date.parse(point.purchasedAt));
  const getY = (amountMinor: MinorAmount) => height - scaleAmount(amountMinor);

  /** SVG path data with a line for each store, or a small ring for its only price. */
  function createPath(selectedPoints: PricePoint[]): string {
    const storeNames = new Set(selectedPoints.map(point => point.storeName));
    return Array.from(storeNames, storeName => {
      const coordinates = selectedPoints
        .filter(point => point.storeName === storeName)
        .map(
          point =>
            `${getX(point).toFixed(1)} ${getY(point.unitPriceMinor).toFixed(1)}`,
        );
      const ring = 'm-2 0a2 2 0 0 0 4 0a2 2 0 0 0 -4 0';
      return `M${coordinates.join('L')}${coordinates.length === 1 ? ring : ''}`;
    }).join('');
  }

  return {
    startTime: Math.min(...times),
    endTime: Math.max(...times),
    getX,
    getY,
    createPath,
  };
}
