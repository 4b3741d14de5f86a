import {
  createSearchKey,
  createStoreKey,
  parseSearchText,
} from '../../../src/modules/text/textKeys';

test.each([
  ['MÜLLER', ' müller '],
  ['Müller', 'Mu\u0308ller'],
  ['Straße', 'STRASSE'],
  ['STRAẞE', 'strasse'],
  ['BİM', 'bim'],
  ['ÇARŞI', 'çarşı'],
  ['ΦΟΎΡΝΟΣ', 'φούρνος'],
  ['РЫНОК', 'рынок'],
  ['Corner\u00a0 Market\u200b', 'corner market'],
  ['Hattie’s', "hattie's"],
  ['ＡＢＣ　マート', 'abc マート'],
])('%j and %j are one store', (first, second) => {
  expect(createStoreKey(first)).toBe(createStoreKey(second));
});

test('accents distinguish stores', () => {
  expect(createStoreKey('Müller')).not.toBe(createStoreKey('Muller'));
});

test.each([
  ['feijao', 'Feijão', true],
  ['smor', 'SMØR', true],
  ['maslo', 'Masło', true],
  ['duong', 'Đường', true],
  ['oeufs', 'Œufs', true],
  ['weiss', 'Weißbrot', true],
  ['incir', 'İNCİR', true],
  ['ΚΡΑΣ', 'κρασί', true],
  ['мед', 'Мёд', true],
  ['خبز', 'خُبْز', true],
  ['ハン', 'パン', false],
  ['दल', 'दाल', false],
  ['oil', 'Toilet roll', false],
  ['milch', 'Vollmilch', true],
  ['cocacola', 'Coca Cola Zero', true],
  ['coca-cola', 'Coca Cola', true],
  ['coca col', 'Coca-Cola', true],
  ['pear', 'Pea risotto', false],
  ['hui', 'L’huile', true],
  ['3.5%', 'Milch 3,5%', true],
  ['35%', 'Milch 3,5%', false],
  ['50%', 'Rice 500 g', false],
  ['500g', 'Rice 500 g', true],
  ['salt & pepper', 'Salt and pepper', true],
  ['eggs,milk', 'Milk and eggs', true],
  ['-', 'Milk', false],
])('searching %j in %j gives %s', (searchText, name, expected) => {
  const isMatch = parseSearchText(searchText).every(({ substrings }) =>
    substrings.some(substring => createSearchKey(name).includes(substring)),
  );
  expect(isMatch).toBe(expected);
});
