import { sumValues } from '../../checkout/amounts';
import type { Fragment, FragmentRow } from './types';

type Span = Pick<Fragment, 'left' | 'right'>;

export function getWidth({ left, right }: Span): number {
  return Math.max(1e-6, right - left);
}

/** Negative for spans that are apart. */
export function getOverlap(first: Span, second: Span): number {
  return (
    Math.min(first.right, second.right) - Math.max(first.left, second.left)
  );
}

export function mergeSpans(spans: Span[]): Span {
  return {
    left: spans.reduce((left, span) => Math.min(left, span.left), Infinity),
    right: spans.reduce(
      (right, span) => Math.max(right, span.right),
      -Infinity,
    ),
  };
}

/** Wide fragments count more, because their position is more certain. */
export function getRowY(row: FragmentRow): number {
  return (
    sumValues(row.map(fragment => fragment.y * getWidth(fragment))) /
    sumValues(row.map(getWidth))
  );
}

/** False when a fragment of one lies above a fragment of the other. Boxes are padded. */
export function canShareRow(first: FragmentRow, second: FragmentRow): boolean {
  return first.every(fragment =>
    second.every(
      other =>
        getOverlap(fragment, other) <
        Math.min(
          1.5 * Math.min(fragment.height, other.height),
          0.8 * Math.min(getWidth(fragment), getWidth(other)),
        ),
    ),
  );
}
