import type { AmountSyntax } from '../../../src/modules/money/types';
import { parsePriceTag } from '../../../src/modules/priceTags/parsePriceTag';
import type { RecognizedLine } from '../../../src/modules/priceTags/types';

const COMMA_SYMBOLS = ['€', 'kr', 'R$', 'zł', 'Kč', '₽', 'Rp', '₫', 'Ft'];
const WHOLE_SYMBOLS = ['¥', '₩', 'Rp', '₫', 'Ft'];

export function createSyntax(currencySymbol: string): AmountSyntax {
  return {
    currencySymbol,
    decimalDelimiter: COMMA_SYMBOLS.includes(currencySymbol) ? ',' : '.',
    fractionDigits: WHOLE_SYMBOLS.includes(currencySymbol) ? 0 : 2,
  };
}

/** Characters are half as wide as they are tall. */
export function createLine(text: string, height: number, left = 0, top = 0) {
  const width = (text.length * height) / 2;
  return { text, height, frame: { left, top, width, height } };
}

/**
 * Stacks the lines of `layout`, which " | " separates, from top to bottom. A
 * line is 20 high, or as high as its "@" suffix: "Milk | 2.99@60".
 */
export function stackLines(layout: string): RecognizedLine[] {
  let top = 0;
  return layout.split(' | ').map(row => {
    const [, text = '', height = '20'] = /^(.*?)(?:@(\d+))?$/.exec(row) ?? [];
    const line = createLine(text, Number(height), 0, top);
    top += line.height + 4;
    return line;
  });
}

/** `currency` is a symbol, optionally followed by a space and a region: "$ MX". */
export function readTag(currency: string, lines: string | RecognizedLine[]) {
  const [symbol = '', region] = currency.split(' ');
  return parsePriceTag(typeof lines === 'string' ? stackLines(lines) : lines, {
    syntax: { ...createSyntax(symbol), region },
  });
}

export function readAmounts(
  currency: string,
  lines: string | RecognizedLine[],
) {
  return readTag(currency, lines).candidates.map(chip => chip.amountMinor);
}
