import { mergePasses } from '../../../src/modules/priceTags/mergePasses';
import { createLine } from './tagLines';

test.each([
  ['2.99', '2.99', '2.99'],
  ['299', '2.99', '2.99'],
  ['29', '2950', '2950'],
  ['79', '799', '79'],
  ['2.99', '29', '2.99'],
])(
  '"%s" read again as "%s" gives "%s"',
  (firstText, secondText, expectedText) => {
    const { frame } = createLine('0.00', 60);
    const lines = mergePasses(
      [{ text: firstText, height: 60, frame }],
      [{ text: secondText, height: 60, frame }],
      1,
    );
    expect(lines.map(line => line.text)).toEqual([expectedText]);
  },
);

test('adds a new line in the coordinates of the first pass', () => {
  const name = createLine('Milk', 20);
  const price = createLine('2.99', 30, 10, 50);
  const scaledPrice = createLine('2.99', 60, 20, 100);
  expect(mergePasses([name], [{ ...price, elements: [price] }], 2)).toEqual([
    name,
    { ...scaledPrice, elements: [{ text: '2.99', frame: scaledPrice.frame }] },
  ]);
});
