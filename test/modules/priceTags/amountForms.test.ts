import { createLine, readAmounts, readTag } from './tagLines';

const readPrice = (symbol, text) =>
  readAmounts(symbol, `Product name | Brand | ${text}@60`);

describe('printed forms', () => {
  test.each([
    ['€', '3,49', 349],
    ['€', '€12.99', 1299],
    ['$', '12.99 $', 1299],
    ['$', '3,49', 349],
    ['€', '1€99', 199],
    ['€', '1€,99', 199],
    ['€', '1 € 99', 199],
    ['€', "2'49 €", 249],
    ['€', '1.99*', 199],
    ['€', '-.99', 99],
    ['€', '–,79*', 79],
    ['€', '25,-', 2500],
    ['€', '1200,- mit MwSt', 120000],
    ['€', '1.299,-', 129900],
    ['€', '1 299,00 €', 129900],
    ['€', '5 €', 500],
    ['€', 'EUR 7', 700],
    ['€', '79 ct', 79],
    ['£', '85p', 85],
    ['£', '£3', 300],
    ['£', '3', 300],
    ['£', '12', 1200],
    ['£', '£1·25', 125],
    ['$', '99¢', 99],
    ['$', '99c', 99],
    ['$', '$.89', 89],
    ['$', '$2 99', 299],
    ['$', '$2⁹⁹', 299],
    ['$', '$1,299.99', 129999],
    ['$', '$4.50 ea', 450],
    ['kr', '29:90', 2990],
    ['kr', '25:-', 2500],
    ['kr', 'kr.25', 2500],
    ['kr', '19:90/st', 1990],
    ['CHF', 'Fr. 3.–', 300],
    ['CHF', 'CHF 1’250.50', 125050],
    ['zł', '4 99 zł', 499],
    ['Kč', '24,90 Kč', 2490],
    ['Kč', '12 990 Kč', 1299000],
    ['₽', '129-90', 12990],
    ['₽', '129999', 129999],
    ['₽', '85p.', 8500],
    ['₽', '59 py6.', 5900],
    ['R', 'R25', 2500],
    ['₹', 'Rs.45/-', 4500],
    ['₹', '₹ ९९', 9900],
    ['¥', '￥250', 25000],
    ['¥', '１，９８０円', 198000],
    ['¥', '1.980', 198000],
    ['₩', '12,900원', 1290000],
    ['Rp', 'Rp 1.250.000', 125000000],
    ['Rp', 'Rp. 12.500,-', 1250000],
    ['Rp', '12500', 1250000],
    ['₫', '25.000đ', 2500000],
    ['Ft', '1 299 Ft', 129900],
    ['DT', '4.850 DT', 485],
    ['DT', '12,990', 1299],
    ['DT', '4850', 485],
    ['KD', 'KD 0.475', 48],
    ['BD', 'BD .650', 65],
    ['$', 'Family Size 4.99', 499],
  ])('%s: %s', (symbol, text, expectedMinor) => {
    expect(readPrice(symbol, text)).toEqual([expectedMinor]);
  });
});

describe('misread characters', () => {
  test.each([
    ['$', 'S.99', 599],
    ['$', 'S2.99', 299],
    ['€', 'S2,99', 5299],
    ['€', '#12,90', 1290],
    ['€', '1O,90', 1090],
    ['€', 'O,99', 99],
    ['$', '2.5O', 250],
    ['$', '3.OO', 300],
    ['$', '1.2S', 125],
    ['$', 'l.99', 199],
    ['$', 'B.49', 849],
    ['$', '2. 99', 299],
    ['R$', 'RS 6,90', 690],
    ['R$', 'RS6,90', 690],
    ['£', 'E2', 200],
    ['€', '1e99', 199],
    ['€', '2e49', 249],
    ['R$', 'R $6,90', 690],
    ['₩', 'W1,500', 150000],
    ['¥', '98月', 9800],
    ['€', 'E3', 300],
    ['$', '$1O', 1000],
    ['zł', 'C12 49', 1249],
  ])('%s: %s', (symbol, text, expectedMinor) => {
    expect(readPrice(symbol, text)).toEqual([expectedMinor]);
  });
});

describe('forms with two readings', () => {
  test.each([
    ['$', '$297', [297, 29700]],
    ['$ US', '$150', [150, 15000]],
    ['$ MX', '$150', [15000, 150]],
    ['$ MX', '$2490', [2490, 249000]],
    ['$ AR', '$2500', [250000, 2500]],
    ['元 CN', '219', [2190, 21900]],
    ['$', '99', [99, 9900]],
    ['$', '25', [2500, 25]],
    ['kr', '3440', [3440, 344000]],
    ['kr', '199', [19900, 199]],
    ['kr', '490', [490, 49000]],
    ['kr', '1299', [129900, 1299]],
    ['$', 'Bread 349', [349, 34900]],
    ['₹', '₹1299', [129900, 1299]],
    ['€', '499€ IVA incluido', [499, 49900]],
    ['€', '1,496', [149, 149600]],
    ['$', '$1,299', [129900, 129]],
  ])('%s: %s', (symbol, text, expectedMinor) => {
    expect(readPrice(symbol, text)).toEqual(expectedMinor);
  });
});

describe('numbers that are no price', () => {
  test.each([
    '500 g',
    '0,75 l',
    '1.5l',
    '2.50 kg',
    '16.90 FL OZ',
    '6 x 0,33',
    '24 pk',
    '6 Stück',
    '-30%',
    '3,50 %',
    '12.05.2027',
    '03/05/27',
    'Gültig bis 12.05.',
    '12.05. - 18.05.',
    'Valid until 14.03',
    '15:32:08',
    '4006381333931',
    '4 006381 333931',
    '902.191.79',
    'Art.-Nr. 123.45',
    'PLU 4011',
    'XBOX 360',
    '3 for 2',
    '1/2',
    '3/14',
    'Leve 3 pague 2',
    '0.00',
    '100000.00',
  ])('%s', text => {
    expect(readPrice('€', text)).toEqual([]);
  });

  test('bare digits in ordinary print', () => {
    expect(readAmounts('$', 'Rolled oats | 4210 | Aisle four')).toEqual([]);
  });

  test('the scan range without cents ends at 9,999,999', () => {
    expect(readPrice('Rp', 'Rp 9.999.999')).toEqual([999999900]);
    expect(readPrice('Rp', 'Rp 10.000.000')).toEqual([]);
  });
});

describe('amounts split into lines', () => {
  const integer = createLine('2', 100, 100);

  test.each([
    ['raised', createLine('09', 50, 155)],
    ['on the baseline', createLine('.09', 50, 155, 50)],
    ['with a marker', createLine('€09', 50, 155)],
  ])('joins cents that are %s', (_, cents) => {
    expect(readAmounts('€', [cents, integer])).toEqual([209]);
  });

  test('outlines both parts', () => {
    const [chip] = readTag('$', [
      integer,
      createLine('09', 50, 155),
    ]).candidates;
    expect(chip.frame).toEqual({ left: 100, top: 0, width: 105, height: 100 });
  });

  test.each([
    ['on the left', createLine('09', 50, 40)],
    ['below', createLine('09', 50, 155, 110)],
    ['far away', createLine('09', 50, 400)],
    ['a marked amount of equal size', createLine('$09', 100, 155)],
    ['a percentage', createLine('09%', 50, 155)],
  ])('does not join digits that are %s', (_, digits) => {
    expect(readAmounts('$', [integer, digits])).not.toContain(209);
  });

  test('joins consecutive lines that have no frames', () => {
    const lines = [
      { text: '2', height: 100 },
      { text: '09', height: 45 },
    ];
    expect(readAmounts('$', lines)).toEqual([209]);
  });

  test('drops a raised digit that was also read with the integer', () => {
    const lines = [createLine('149', 100), createLine('95', 50, 105)];
    expect(readAmounts('$', lines)).toEqual([1495]);
  });

  test('keeps an overlapped digit that the cents do not repeat', () => {
    const lines = [createLine('147', 100), createLine('95', 50, 105)];
    expect(readAmounts('$', lines)).toEqual([14795]);
  });

  test('joins raised thousands in a currency without cents', () => {
    const lines = [createLine('45.', 100), createLine('900', 50, 150)];
    expect(readAmounts('₫', lines)).toEqual([4590000]);
  });

  test.each([
    ['$', [7900]],
    ['¢', [79]],
    ['%', []],
  ])('applies a separate "%s"', (sign, expectedMinor) => {
    const lines = [createLine('79', 100), createLine(sign, 40, 105)];
    expect(readAmounts('$', lines)).toEqual(expectedMinor);
  });
});

test('a former price does not take the integer of the price beside it as its cents', () => {
  const lines = [
    createLine('48', 66),
    createLine('38', 60, 105),
    createLine('49', 30, 166),
  ];
  expect(readAmounts('€', lines)[0]).toBe(3849);
  expect(readAmounts('€', lines.slice(0, 2))).not.toContain(4838);
});

test('a count that took the "$" of its total is no price', () => {
  const lines = [
    createLine('Cola', 20),
    createLine('10', 100, 65, 30),
    createLine('3$', 60, 0, 35),
    createLine('for', 36, 0, 98),
  ];
  expect(readTag('$', lines).candidates[0]).toMatchObject({
    amountMinor: 1000,
    quantity: 3,
  });
});

test('a single price leaves one reading of its multi-buy', () => {
  expect(
    readTag('$', 'Iced tea | 2/$350@60 | $1.99 each').candidates,
  ).toMatchObject([{ amountMinor: 199, offer: { count: 2, totalMinor: 350 } }]);
});
