import { createLine, readAmounts, readTag } from './tagLines';

const readConfidence = (currency, layout) =>
  readTag(currency, layout).candidates[0].confidence;

describe('other numbers on the tag', () => {
  test.each([
    ['€', 'Rice 500 g | 2.99@60 | 5.98/kg', 299],
    ['€', 'Müsli 300 g | 1,46@60 | 4,867/kg', 146],
    ['€', 'Spray 0,125 l | 926@60 | 7408@30', 926],
    ['£', 'Soup 400g | £1.99@60 | 49.8p per 100g', 199],
    ['£', 'Bar 50G | £2.85@60 | £57 per kg', 285],
    ['$', 'Granola 11 oz | 4.99@60 | 45.36', 499],
    ['$', 'Butter 250 g | 549@60 | 2.1960/100G', 549],
    ['kr', 'Kaffe 500 g | 390@60 | 780,00/kg', 39000],
    ['$', 'Soap | 19.99 | -4.00 | 15.99@60', 1599],
    ['€', 'Tee | -33% | 2.99 | 1.99@60', 199],
    ['RM', 'Mask | 4010@120 | RM 41.40@60 | NP: RM69.00', 4140],
    ['¥', '¥298@60 | 税込¥327', 32700],
  ])('%s: confirm "%s"', (currency, layout, amountMinor) => {
    expect(readTag(currency, layout)).toMatchObject({
      isConfirmed: true,
      candidates: { 0: { amountMinor } },
    });
  });

  test.each([
    ['a lost integer', '62@60'],
    ['lost cents', '1@60'],
    ['a misread digit', '7.62@60'],
    ['an added digit', '1062@60'],
    ['a missing price', 'Pasta'],
  ])('repair %s', (_, text) => {
    expect(readTag('€', `Penne 0.500 kg | 3.24€/kg | ${text}`)).toMatchObject({
      isConfirmed: false,
      saleUnit: 'each',
      candidates: { 0: { amountMinor: 162 } },
    });
  });

  test.each([
    'Penne 1 kg | 1.62@60 | 7.62/kg',
    'Penne 500 g | 1.62@60 | 5.24/kg',
  ])(
    'leave the price of "%s", whose unit price may be the misreading',
    layout => {
      expect(readAmounts('€', layout)).toEqual([162]);
    },
  );

  test('an unlabelled unit price restores a lost integer', () => {
    expect(readAmounts('€', '47@90 | 1470@30 | Chocolat | 0.1 kg')[0]).toBe(
      147,
    );
  });

  test.each([
    ['£', 'Rice | 10.50@60 | 12.60 (inc. VAT)', [1260, 1050]],
    ['£', 'Rice | £10.50 ex VAT@60 | £12.60 | inc VAT', [1260, 1050]],
    ['£', 'Rice | 10.50@60 | 1260 (nc VAT)', [1260, 1050]],
    ['€', 'Riz | 10,50 € HT@60 | 11,08 € TTC', [1108, 1050]],
    ['€', 'Reis | netto | 10,50@60 | inkl. MwSt. 11,24', [1124, 1050]],
    ['€', 'Arroz | 10,50 €@60 | sin IVA | 11,55 € con IVA', [1155, 1050]],
    ['€', 'Rijst | 10,50@60 | 11,45 incl. btw', [1145, 1050]],
    ['€', 'Reis | 4,99@60 | 5,99 | inkl. MwSt.', [499, 599]],
    ['€', 'Reis | 4,99@60 | statt 5,99 inkl. MwSt.', [499, 599]],
    ['€', 'Riz | 5,99 € TTC | 4,99 €@60 | TTC', [499, 599]],
    ['€', 'Reis | Netto | 4,99@60 | 5,99', [499, 599]],
    ['$', 'Rice | $4.99 plus tax@60 | $5.99', [499, 599]],
    ['£', 'Rice | £4.99 ex VAT@60 | £5.99 ex VAT', [499, 599]],
  ])('%s: tax wording orders "%s"', (currency, layout, expectedAmounts) => {
    expect(readAmounts(currency, layout)).toEqual(expectedAmounts);
  });

  test.each([
    ['Saft | 24@60 | 49.80', 2490],
    ['Saft | 24@60 | 99.60/l', 2490],
    ['Saft | 24@60 | 48.00', 2400],
    ['Saft | 24@60 | 61.30', 2400],
    ['Saft | kr 24@60 | 49.80', 2400],
  ])('without a size, "%s" costs %i', (layout, amountMinor) => {
    expect(readAmounts('kr', layout)[0]).toBe(amountMinor);
  });

  test('a unit price that lost its mark does not multiply the price by 100', () => {
    expect(readAmounts('$', 'Butter 250 g | 549@60 | 21960/100G')[0]).toBe(549);
  });

  test('a former price decides whether digits end in cents', () => {
    expect(readAmounts('$', 'TV | $499@60 | Was $799.99')[0]).toBe(49900);
    expect(readAmounts('$', 'Tea | $499@60 | Was $7.99')[0]).toBe(499);
  });
});

describe('confidence', () => {
  test.each([
    'Milk | Dairy | 2.99@60',
    'Milk | Dairy | $299@60',
    'Milk | 3 for $5@60 | $1.89 each',
    'Milk | 2.50@60 | with card | Regular price 3.00',
    'Apples | Loose | $1.99/lb@60',
    'Milk | $1.49@60 | Was 51.89',
    'Milk | $249@60 | Was $319',
    'Lemon soda 0.33@28 | Glass | Cold | 1.49@30',
  ])('is high for "%s"', layout => {
    expect(readConfidence('$', layout)).toBeGreaterThan(0.9);
  });

  test.each([
    ['a possible fragment', 'Milk | Dairy | 99@60'],
    ['small print', 'Milk@40 | Dairy@40 | 2.99@12'],
    ['an equally large price', 'Milk | Dairy | Fresh | 2.99@60 | 3.49@60'],
    ['taller unread digits', 'Milk | Dairy | 10@70 | 23.70@45'],
    ['an implausible reduction', 'Milk | Was 21.90 | 6.90@60'],
    ['a missing regular price', 'Milk | 2.50@60 | when you buy 3'],
    ['a small unit price', 'Milk | Dairy | 5.98/kg'],
    ['cents that a percentage suggests', '40% | Was $69.00 | $41@60'],
  ])('is low with %s', (_, layout) => {
    expect(readConfidence('$', layout)).toBeLessThan(0.6);
  });

  test.each([
    ['¥', 'Tea | Green | 98@60', true],
    ['kr', 'Egg | Large | 4590@60', true],
    ['$ MX', 'Jabón | Neutro | 2400@60', true],
    ['kr', 'Egg | Large | 459@60', false],
    ['$ MX', 'Jabón | Neutro | 850@60', false],
  ])(
    '%s: the run of digits in "%s" is likely complete: %s',
    (currency, layout, isLikely) => {
      expect(readConfidence(currency, layout) > 0.8).toBe(isLikely);
      expect(readConfidence(currency, layout) < 0.5).toBe(!isLikely);
    },
  );

  test.each([
    ['a small number before the price', createLine('6', 20, 90, 50), true],
    ['a number after its cents', createLine('12', 20, 218, 50), true],
    ['a digit of equal height before it', createLine('1', 60, 72, 50), false],
  ])('depends on whether %s could belong to it', (_, line, isHigh) => {
    const lines = [createLine('Milk', 20), createLine('2.99', 60, 100, 50)];
    const [{ confidence }] = readTag('$', [...lines, line]).candidates;
    expect(confidence > 0.9).toBe(isHigh);
  });

  test('rises when the unit price agrees and falls when it does not', () => {
    const [agreeing, unchecked, disagreeing] = [
      '5.98/kg',
      'Long grain',
      '8.10/kg',
    ].map(text => readConfidence('€', `Rice 500 g | 2.99@60 | ${text}`));
    expect(agreeing).toBeGreaterThan(unchecked);
    expect(disagreeing).toBeLessThan(unchecked);
  });
});

test('the size on a neighbouring tag confirms nothing', () => {
  const lines = [
    createLine('2.99', 60),
    createLine('5.98/kg', 20, 0, 64),
    createLine('Rice 500 g', 20, 600),
  ];
  expect(readTag('€', lines)).toMatchObject({
    isConfirmed: false,
    packageSize: null,
  });
});
