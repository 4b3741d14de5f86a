import { createRandom } from '../../../../dev/sampleData/random';
import { photographRows } from './photographRows';
import { createReceipt, DOLLARS, EUROS } from './receiptText';

const LANGUAGES = [
  ['TOTAL', 'COUPON', 'CASH', 'CHANGE'],
  ['SUMME EUR', 'Rabatt', 'Geg. BAR', 'Rückgeld'],
  ['TOTAL À PAYER', 'Remise', 'ESPÈCES', 'RENDU'],
  ['TOTAL', 'DESCUENTO', 'EFECTIVO', 'CAMBIO'],
  ['VALOR A PAGAR', 'Desconto', 'Dinheiro', 'Troco'],
  ['TOTALE COMPLESSIVO', 'Sconto', 'Contanti', 'Resto'],
  ['TOTAAL', 'KORTING', 'CONTANT', 'TERUG'],
  ['SUMA PLN', 'Rabat', 'Gotówka', 'Reszta'],
];
const SYLLABLES = 'BAN GLO MIL KU FRU WEN JO HUM NEZ PLI DRA VOM'.split(' ');

/** A receipt of `itemCount` items in a language, skew and curl that follow from `seed`. */
export function generateReceipt(seed: number, itemCount: number) {
  const random = createRandom(seed);
  const languageIndex = seed % LANGUAGES.length;
  const [total, discount, cash, change] = LANGUAGES[languageIndex] ?? [];
  const syntax = languageIndex === 0 ? DOLLARS : EUROS;
  const format = (amountMinor: number) =>
    (amountMinor / 100).toFixed(2).replace('.', syntax.decimalDelimiter);
  const createWord = () =>
    Array.from({ length: 3 }, () => random.pickElement(SYLLABLES)).join('');

  const rows = [
    '          CORNER MARKET',
    '   08.01.2027 14:32   Tel. 555-0142',
  ];
  const charges = Array.from({ length: itemCount }, (_, index) => {
    const name = `${createWord()} ${createWord()}`;
    const quantity = random.getBoolean(0.2) ? random.getInteger(2, 6) : 1;
    const unitPriceMinor = random.getInteger(39, 1299);
    const grossMinor = quantity * unitPriceMinor;
    const discountMinor = random.getBoolean(0.15)
      ? random.getInteger(5, 35)
      : 0;
    rows.push(`${name}|${format(grossMinor)} A => ${grossMinor}`);
    if (quantity > 1) {
      rows.push(`   ${quantity} x ${format(unitPriceMinor)}`);
    }
    if (discountMinor > 0) {
      rows.push(`  ${discount}|-${format(discountMinor)} => ${-discountMinor}`);
    }
    return {
      id: String(index),
      kind: 'item' as const,
      name,
      amountMinor: grossMinor - discountMinor,
      unitCount: quantity,
      savedMinor: discountMinor,
      groupKeys: [],
    };
  });
  const totalMinor = charges.reduce((sum, item) => sum + item.amountMinor, 0);
  const cashMinor = Math.ceil((totalMinor + 1) / 1000) * 1000;
  rows.push(
    `${total}|${format(totalMinor)} => total ${totalMinor}`,
    `${cash}|${format(cashMinor)}`,
    `${change}|${format(cashMinor - totalMinor)}`,
  );
  const receipt = createReceipt(rows.join('\n'), syntax);
  const lines = photographRows(receipt.rows, {
    seed,
    skewDegrees: random.getInteger(-6, 6),
    curlRows: random.getInteger(-6, 6) / 10,
    hasNoise: true,
    hasCornerPoints: random.getBoolean(0.8),
  });
  return { ...receipt, charges, lines };
}
