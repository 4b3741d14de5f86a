import type { AmountSyntax, MinorAmount } from '../money/types';
import { shortenGtin } from './gtin';
import { readScaledPrice } from './prices';
import { hasInStorePrefix, normalizeProductKey } from './productKeys';

interface LabelLayout {
  prefixes: string[];
  /**
   * The digits after the prefix: I item, C price check digit, P price,
   * M weight or count, K check digit.
   */
  mask: string;
  priceDecimals?: number;
}

interface WeighedLabel {
  productKey: string;
  priceMinor: MinorAmount | null;
}

const NORDIC_LAYOUTS: LabelLayout[] = [
  { prefixes: ['20'], mask: 'IIIIIIPPPPK', priceDecimals: 2 },
  { prefixes: ['21'], mask: 'IIIIIIPPPPK', priceDecimals: 1 },
  { prefixes: ['22'], mask: 'IIIIIIPPPPK', priceDecimals: 0 },
  { prefixes: ['23', '24', '25'], mask: 'IIIIIIMMMMK' },
];

const LAYOUTS_BY_REGION: Record<string, LabelLayout[]> = {
  US: [{ prefixes: ['2'], mask: 'IIIIICPPPPK', priceDecimals: 2 }],
  DE: [
    { prefixes: ['22', '23'], mask: 'IIIICPPPPPK', priceDecimals: 2 },
    { prefixes: ['25', '26', '28', '29'], mask: 'IIIICMMMMMK' },
  ],
  GB: [{ prefixes: ['20'], mask: 'IIIIICPPPPK', priceDecimals: 2 }],
  SE: NORDIC_LAYOUTS,
  NO: NORDIC_LAYOUTS,
};

/** Returns null when `gtin` has no in-store prefix. */
export function readWeighedLabel(
  gtin: string,
  syntax: AmountSyntax,
): WeighedLabel | null {
  if (!hasInStorePrefix(gtin)) {
    return null;
  }
  const digits = shortenGtin(gtin);
  const layout = LAYOUTS_BY_REGION[syntax.region?.toUpperCase() ?? '']?.find(
    ({ prefixes, mask }) => prefixes.includes(digits.slice(0, -mask.length)),
  );
  if (!layout) {
    return { productKey: normalizeProductKey(gtin), priceMinor: null };
  }
  const { mask, priceDecimals = 0 } = layout;
  const selectDigits = (symbol: string) =>
    Array.from(digits.slice(-mask.length))
      .filter((_, index) => mask[index] === symbol)
      .join('');
  return {
    productKey: digits.slice(0, -mask.length) + selectDigits('I'),
    priceMinor: readScaledPrice(selectDigits('P'), priceDecimals, syntax),
  };
}
