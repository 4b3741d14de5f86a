import { appendCheckDigit, EAN_13, GTIN, parseProduct } from './parsePayload';

const GS = '\u001d';

describe('element strings', () => {
  test.each(['', GS, ']C1', ']d2', ']Q3', ']e0', `]d2${GS}`, `${GS}]C1`])(
    'accept the prefix %j',
    prefix => {
      expect(parseProduct(`${prefix}01${GTIN}3922615`)).toMatchObject({
        gtin: GTIN,
        priceMinor: 615,
      });
    },
  );

  test.each([
    [0, '6', 600],
    [1, '61', 610],
    [2, '5', 5],
    [3, '1005', 101],
    [4, '61549', 615],
    [5, '615500', 616],
    [6, '50000', 5],
    [7, '61500000', 615],
    [8, '615000000', 615],
    [9, '6150000000', 615],
  ])('%i decimals scale %s to %i', (decimals, digits, expected) => {
    expect(parseProduct(`01${GTIN}392${decimals}${digits}`).priceMinor).toBe(
      expected,
    );
    expect(parseProduct(`01${GTIN}393${decimals}840${digits}`).priceMinor).toBe(
      expected,
    );
  });

  test.each([
    [`01${GTIN}10LOT7${GS}3922615${GS}15280131`, 615],
    [`1528013101${GTIN}3922615`, 615],
    [`3922615${GS}01${GTIN}`, 615],
    [`01${GTIN}3922615${GS}55unknown`, 615],
    [`(01) ${GTIN} (10) A7 (3922) 615`, 615],
    [`01${GTIN}3932840615`, 615],
    [`01${GTIN}10LOT3922615`, null],
    [`01${GTIN}21$4.99`, null],
    [`01${GTIN}3922000`, null],
    [`01${GTIN}39234`, null],
    [`01${GTIN}3922`, null],
    [`01${GTIN}3932840`, null],
    [`01${GTIN}392261A`, null],
    [`01${GTIN}39201000000000`, null],
    [`01${GTIN}3902615`, null],
    [`01${GTIN}3952000615`, null],
    [`01${GTIN}310300`, null],
  ])('%j has price %s', (value, priceMinor) => {
    expect(parseProduct(value)).toMatchObject({ gtin: GTIN, priceMinor });
  });

  test.each([
    ['3922615', null],
    [']C03922615', null],
    [']C13922615', 615],
    ['(3922)615', 615],
    ['(01)00012345000066(3922)615', null],
  ])('%s has no GTIN and price %s', (value, priceMinor) => {
    expect(parseProduct(value, { format: 'code-128' })).toMatchObject({
      gtin: null,
      priceMinor,
    });
  });

  test.each([
    [`01${GTIN}3103000840`, true],
    [`01${GTIN}8005001290`, true],
    [`https://id.example/01/${GTIN}?3202=000185`, true],
    [`01${GTIN}31030008403922615`, false],
    [`01${GTIN}17280131`, false],
  ])('%s has isWeighedGoods=%s', (value, expected) => {
    expect(parseProduct(value).isWeighedGoods).toBe(expected);
  });
});

describe('Digital Link', () => {
  test.each([
    [`https://id.example/01/${EAN_13}`, null],
    [`HTTPS://ID.EXAMPLE/01/${GTIN}/`, null],
    [
      `https://id.example/en/01/shop/01/${GTIN}/22/2A/10/L%2F7/21/9?3922=615`,
      615,
    ],
    [
      `http://id.example:8080/gtin/${GTIN}/lot/7?17=280131&3932=840615#top`,
      615,
    ],
    [`id.example/01/${GTIN}?3921=61`, 610],
    [`https://id.example/01/${GTIN}?price=6.15`, 615],
    [`https://id.example/01/${GTIN}/10/3922?8005=000615&3902=615`, null],
    [`https://id.example/01/${GTIN}?3922=6.15`, null],
    [`https://id.example/01/${GTIN}?3922=615&3922=715`, null],
  ])('%s has price %s', (value, priceMinor) => {
    expect(parseProduct(value)).toMatchObject({
      productKey: GTIN,
      fallbackName: { kind: 'code', value: EAN_13 },
      priceMinor,
    });
  });

  test.each(['9526007', '07860000019'])('pads the GTIN %s', digits => {
    const gtin = appendCheckDigit(digits);
    expect(parseProduct(`https://id.example/01/${gtin}`).gtin).toBe(
      gtin.padStart(14, '0'),
    );
  });

  test.each([
    'https://id.example/01/00012345000066?3922=615',
    'https://id.example/item?3922=615',
    `https://id.example/414/${EAN_13}`,
    `https://id.example/?next=/01/${GTIN}`,
  ])('%s is an ordinary URL', value => {
    expect(parseProduct(value)).toMatchObject({
      productKey: value,
      gtin: null,
      priceMinor: null,
    });
  });
});
