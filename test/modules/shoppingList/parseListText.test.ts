import fc from 'fast-check';
import {
  findOverlongName,
  parseListText,
} from '../../../src/modules/shoppingList/parseListText';

const parseEntries = text =>
  parseListText(text).map(({ name, quantity = 1, saleUnit = 'each' }) => [
    name,
    quantity,
    saleUnit,
  ]);

test.each([
  ['lines', '2 milk\neggs\nrye bread'],
  [
    'Windows lines with gaps',
    '\ufeff2x milk \r\n\r\n\u00a0eggs\r\n rye  bread\r\n',
  ],
  ['bullets', '• 2× milk\n– eggs\n* rye bread'],
  ['word processor bullets', '\uf0b7\t2 x milk\n·\teggs\n\t◦\trye bread'],
  ['check boxes', '- [ ] milk x2\n[x] eggs\n☑️ rye bread'],
  ['numbering', '1. milk (2)\n2) eggs\n3.\trye bread'],
  [
    'headings',
    'Shopping list\n=====\n## Dairy\nmilk 2x\neggs\n**Bakery:**\nrye bread',
  ],
  ['Markdown', '```text\n- 2 **milk**\n- ~~eggs~~\n- _rye bread_\n```'],
  [
    'a header with further columns',
    'Item, Quantity, Remarks\nmilk, 2\neggs, 1\nrye bread, 1',
  ],
  ['one line', '2 milk, eggs, rye bread'],
  ['a sentence', '2 milk, eggs and rye bread.'],
  ['a heading before commas', 'Dairy: 2 milk, eggs\nrye bread'],
  ['trailing commas', 'milk - 2,\neggs,\nrye bread'],
  ['a table', 'Item\tQty\nmilk\t2\neggs\t1\nrye bread\t'],
  ['a table with the count first', '2;milk\n1;eggs\n1;rye bread'],
  ['quoted cells', '"milk","2"\n"eggs","1"\n"rye bread",""'],
  [
    'chat messages',
    '[08/01, 10:15] Anna: 2x milk\n[08/01, 10:16] Anna: *eggs*\nrye bread',
  ],
])('reads %s', (_, text) => {
  expect(parseEntries(text)).toEqual([
    ['milk', 2, 'each'],
    ['eggs', 1, 'each'],
    ['rye bread', 1, 'each'],
  ]);
});

test.each([
  ['500 g mince', 'mince', 5, '100g'],
  ['1,5kg Kartoffeln', 'Kartoffeln', 1.5, 'kg'],
  ['½ lb of ham', 'ham', 0.5, 'lb'],
  ['2 kg d’oranges', 'oranges', 2, 'kg'],
  ['cream: 250 ml', 'cream', 0.25, 'l'],
  ['3 packs of pasta', 'pasta', 3, 'each'],
  ['2 Stück Butter', 'Butter', 2, 'each'],
  ['2 large onions', 'large onions', 2, 'each'],
  ['6 x 1.5 L water', '1.5 L water', 6, 'each'],
  ['２ｘ牛乳', '牛乳', 2, 'each'],
])('splits the quantity from %j', (text, ...expected) => {
  expect(parseEntries(text)).toEqual([expected]);
});

test.each([
  'Milch 3,5%',
  '2% milk',
  'Whole milk 1 L',
  'Omega 3',
  '7up',
  'Salt and pepper',
  'Tomatoes, chopped',
  'Cheese (cheddar, gouda, brie)',
  'Weetabix 24',
  '🍌',
])('keeps %j whole', text => {
  expect(parseEntries(`${text}\nbread`)[0]).toEqual([text, 1, 'each']);
});

test('finds a name above the length limit', () => {
  expect(
    findOverlongName(parseListText(`milk\n${'🍎'.repeat(120)}`)),
  ).toBeUndefined();
  expect(
    findOverlongName(parseListText(`milk\n${'a'.repeat(121)}`)),
  ).toHaveLength(121);
});

test('any text gives entries that can be stored', () => {
  const unit = fc.constantFrom(...'ax019 ,.;:-*/()[]"\n\t', 'kg', ' of ');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 24 }), text =>
      parseEntries(text).every(
        ([name, quantity]) =>
          name.trim() !== '' && quantity >= 0.001 && quantity <= 9999,
      ),
    ),
    { seed: 16, numRuns: 2000 },
  );
});
