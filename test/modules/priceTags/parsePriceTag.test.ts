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

  test('measures tilted text by its corners', () => {
    const cornerPoints = [
      { x: 0, y: 60 },
      { x: 200, y: 0 },
      { x: 206, y: 20 },
      { x: 6, y: 80 },
    ];
    const tilted = { ...createLine('7.77', 80), cornerPoints };
    expect(readAmounts('$', [tilted, createLine('2.99', 50, 0, 90)])).toEqual([
      299, 777,
    ]);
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

  test('a price outside is doubtful', () => {
    const [price] = parsePriceTag([outside], { syntax, framingBox }).candidates;
    expect(price.confidence).toBeLessThan(0.6);
  });

  test('a price outside is still read', () => {
    expect(readFramed([outside])).toEqual([749]);
  });
});
