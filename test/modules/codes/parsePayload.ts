import { parseCode } from '../../../src/modules/codes/parseCode';
import type { CodeFormat } from '../../../src/modules/codes/types';
import type { AmountSyntax } from '../../../src/modules/money/types';
import { DOLLAR } from '../money/fixtures';

interface ParseOptions {
  format?: CodeFormat;
  region?: string;
  syntax?: AmountSyntax;
}

export function parsePayload(
  value: string,
  { format = 'qr', region = 'US', syntax = DOLLAR }: ParseOptions = {},
) {
  return parseCode({ format, value }, { ...syntax, region });
}

export function parseProduct(value: string, options?: ParseOptions) {
  const parsedCode = parsePayload(value, options);
  if (parsedCode.status !== 'product') {
    throw new Error(`value=${value} was rejected as ${parsedCode.reason}`);
  }
  return parsedCode;
}

/** Finds the digit that makes the weighted sum of all 14 a multiple of ten. */
export function appendCheckDigit(digits: string) {
  const sum = [...digits.padStart(13, '0')].reduce(
    (total, digit, index) => total + Number(digit) * Number('31'[index % 2]),
    0,
  );
  return digits + (Math.ceil(sum / 10) * 10 - sum);
}

export const EAN_13 = appendCheckDigit('952600071830');
export const GTIN = `0${EAN_13}`;
