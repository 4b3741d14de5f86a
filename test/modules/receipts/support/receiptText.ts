import type { AmountSyntax } from '../../../../src/modules/money/types';

const ROW_WIDTH = 46;

export const DOLLARS: AmountSyntax = {
  currencySymbol: '$',
  decimalDelimiter: '.',
  fractionDigits: 2,
};
export const EUROS: AmountSyntax = {
  currencySymbol: '€',
  decimalDelimiter: ',',
  fractionDigits: 2,
};

/**
 * Reads a constructed receipt, one row per line. The text after `|` is aligned
 * to the right. `=> 199` labels a line's amount, `=> tax 52` added tax and
 * `=> total 1083` the total.
 */
export function createReceipt(text: string, syntax = DOLLARS) {
  const expected = { amountsMinor: [] as number[], taxMinor: 0, totalMinor: 0 };
  const rows = text
    .replace(/^\n|\s+$/g, '')
    .split('\n')
    .map(line => {
      const [content = '', label = ''] = line.split(' => ');
      const amountMinor = Number(label.replace(/^[a-z]+/, ''));
      if (label.startsWith('total')) {
        expected.totalMinor = amountMinor;
      } else if (label.startsWith('tax')) {
        expected.taxMinor += amountMinor;
      } else if (label) {
        expected.amountsMinor.push(amountMinor);
      }
      const [left = '', right] = content.split('|');
      // Amounts line up, and their flags hang to the right.
      const flagLength = /[.,]\d\d(\D*(?: \d+)?)$/.exec(right ?? '')?.[1]
        ?.length;
      return right
        ? `${left}  ${right.padStart(ROW_WIDTH - left.length + (flagLength ?? 0))}`
        : left;
    });
  return { rows, expected, syntax };
}
