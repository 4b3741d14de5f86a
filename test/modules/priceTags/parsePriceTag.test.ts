import { parsePriceTag } from '../../../src/modules/priceTags/parsePriceTag';
import { createLine, createSyntax, readAmounts, readTag } from './tagLines';

const syntax = createSyntax('$');

describe('ranking', () => {
  test('orders lines of text and height tallest first', () => {
    const lines = [
      { text: '€12.99', height: 30 },
      { text: '3,49', height: 31 },
      { text: '7.25 $', height: 12 },
    ];
    expect(readAmounts('€', lines)).toEqual([349, 1299, 725]);
  });

  test('offers at most four distinct prices', () => {
    const layout = '1.10@60 | 1.10@55 | 2.20@50 | 3.30@40 | 4.40@30 | 5.50';
    expect(readAmounts('$', layout)).toEqual([110, 220, 330, 440]);
  });

  test('uses word frames where the engine has them', () => {
    const elements = [createLine('1.10', 20), createLine('2.20', 60, 100)];
    const line = { ...createLine('1.10 2.20', 60), elements };
    expect(readTag('$', [line]).candidates).toMatchObject([
      { amountMinor: 220, frame: elements[1].frame },
      { amountMinor: 110, frame: elements[0].frame },
    ]);
  });

  test('measures vertical text by its width', () => {
    const frame = { left: 300, top: 0, width: 20, height: 90 };
    const lines = [{ text: '7.77', height: 90, frame }, createLine('2.99', 50)];
    expect(readAmounts('$', lines)).toEqual([299, 777]);
  });

  test('prefers a price to a larger count on the packaging', () => {
    expect(readAmounts('$', '24@200 | Cola | Cans | 8.99@45')[0]).toBe(899);
  });
});

describe('framing box', () => {
  const framingBox = { left: 0, top: 0, width: 300, height: 200 };
  const inside = createLine('2.99', 50, 100, 70);
  const outside = createLine('7.49', 90, 400, 70);
  const readFramed = lines =>
    parsePriceTag(lines, { syntax, framingBox }).candidates.map(
      chip => chip.amountMinor,
    );

  test('a price inside beats a taller one on the neighbouring tag', () => {
    expect(readFramed([outside, inside])).toEqual([299, 749]);
  });

  test('a price outside is still read', () => {
    expect(readFramed([outside])).toEqual([749]);
  });
});

describe('confidence', () => {
  test.each([
    ['Milk | Dairy | 2.99@60', true],
    ['Milk | Dairy | $299@60', true],
    ['Milk | Dairy | 99@60', false],
    ['Milk@40 | Dairy@40 | 2.99@12', false],
    ['Milk | Dairy', false],
  ])('%s: %s', (layout, expected) => {
    expect(readTag('$', layout).candidates[0]?.confidence >= 0.75).toBe(
      expected,
    );
  });
});

describe('suggested name', () => {
  test.each([
    ['$', 'Whole Milk 1L | 2.99@60', 'Whole Milk 1L'],
    ['$', 'WEEKLY SALE@40 | Black Pepper | 2.99@60', 'Black Pepper'],
    ['$', 'Roasted Tomato | Soup 600g | 2.99@60', 'Roasted Tomato Soup 600g'],
    ['$', '2.99@60 | Paper towels 6 pack', 'Paper towels 6 pack'],
    ['$', 'Bananas $0.59/lb@40', 'Bananas'],
    ['€', 'ANGEBOT | Müsli Früchte | 2,99@60 | 1 kg = 5,98', 'Müsli Früchte'],
    ['€', 'Rioja 0,75 l | 6,99@60', 'Rioja 0,75 l'],
    ['€', 'Basmati Rice 1 kg | 2,99@60', 'Basmati Rice 1 kg'],
    ['₽', 'Сметана свежая | 74,50@60', 'Сметана свежая'],
    ['₽', 'Cmetaha cbexar | 74,50@60', null],
    ['$', 'Everyday Low Price | 2.99@60', null],
    ['$', 'Product of Mexico | 2.99@60 | EACH', null],
    ['$', 'ToMpTO | 2.99@60 | IIlllIIl', null],
    ['$', 'SKU 4006381333931 | 2.99@60', null],
    ['€', '25% korting | 2,99@60', null],
    ['$', 'Whole Milk', null],
  ])('%s: %s', (symbol, layout, expectedName) => {
    expect(readTag(symbol, layout).suggestedName).toBe(expectedName);
  });

  test('ignores text far from the price', () => {
    const lines = [
      createLine('Corn Flakes', 60),
      createLine('2.99', 50, 0, 600),
    ];
    expect(readTag('$', lines).suggestedName).toBeNull();
  });
});
