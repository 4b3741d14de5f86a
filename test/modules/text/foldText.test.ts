import {
  foldText,
  normalizeCharacters,
} from '../../../src/modules/text/foldText';

test.each([
  ['Größe', 'grosse'],
  ['MASŁO Œuf İnce', 'maslo oeuf ince'],
  ['Feija\u0303o', 'feijao'],
  ['ＴＥＡ ５００㎖', 'tea 500ml'],
  ['ｸｰﾎﾟﾝ 할인', 'クーポン 할인'],
  ['Ben\u00ad’s 6×1', "ben's 6x1"],
])('foldText(%j) is %j', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test.each([
  ['Café 2⁹⁹', 'Café 2.99'],
  ['1½', '1 1/2'],
  ['\u200f١٬٢٣٤٫٥', '1,234.5'],
  ['Oreo™ ﷼', 'Oreo™ ﷼'],
])('normalizeCharacters(%j) is %j', (text, expected) => {
  expect(normalizeCharacters(text)).toBe(expected);
});
