import type { MinorAmount } from '../money/types';

export const CODE_FORMATS = [
  'qr',
  'ean-13',
  'ean-8',
  'upc-a',
  'upc-e',
  'code-128',
  'data-matrix',
  'itf',
  'gs1-data-bar',
] as const;

export type CodeFormat = (typeof CODE_FORMATS)[number];

export interface ScannedCode {
  format: CodeFormat;
  value: string;
}

export interface ProductCode {
  status: 'product';
  /** Equal for every symbology and package of one product. */
  productKey: string;
  gtin: string | null;
  /** The value of an explicit name field. */
  explicitName: string | null;
  /**
   * The name of an item without `explicitName`: `code` is displayed as
   * "Item <value>", `text` as it is. At most `MAX_ITEM_NAME_LENGTH` long.
   */
  fallbackName: { kind: 'code' | 'text'; value: string };
  priceMinor: MinorAmount | null;
  /** An in-store label whose price differs for each package. */
  isWeighedGoods: boolean;
  /** The price embedded in a weighed-goods label of a known regional layout. */
  suggestedPriceMinor: MinorAmount | null;
}

/** A payload that is never stored. */
export interface RejectedCode {
  status: 'rejected';
  reason: 'empty' | 'tooLong' | 'notProduct';
}

export type ParsedCode = ProductCode | RejectedCode;
