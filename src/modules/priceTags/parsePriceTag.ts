import type { Frame } from '../geometry/types';
import type { AmountSyntax } from '../money/types';
import type { PriceTagReading, RecognizedLine } from './types';

export function parsePriceTag(
  lines: RecognizedLine[],
  _options: { syntax: AmountSyntax; framingBox?: Frame },
): PriceTagReading {
  const candidates = [...lines]
    .sort((first, second) => second.height - first.height)
    .flatMap(({ text, frame = null }) => {
      const match = /(\d{1,5})[.,](\d\d)(?!\d| ?\/)/.exec(text);
      const amountMinor = match ? Number(`${match[1]}${match[2]}`) : 0;
      return amountMinor > 0
        ? [{ amountMinor, quantity: 1, label: null, frame }]
        : [];
    })
    .slice(0, 4);
  return { candidates, weightPrice: null, suggestedName: null };
}
