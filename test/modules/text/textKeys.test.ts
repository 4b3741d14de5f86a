import {
  createSearchKey,
  createStoreKey,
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
])('searching %j in %j gives %s', (searchText, name, expected) => {
  expect(createSearchKey(name).includes(createSearchKey(searchText))).toBe(
    expected,
  );
});
