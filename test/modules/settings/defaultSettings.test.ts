import { formatAmount } from '../../../src/modules/money/formatNumber';
import { currencySymbolSchema } from '../../../src/modules/settings/currencySymbol';
import { createDefaultSettings } from '../../../src/modules/settings/defaultSettings';

test.each([
  ['en-GB', 'GBP', '.', '£1,980.00'],
  ['fr-FR', 'EUR', ',', '1.980,00\u00a0€'],
  ['pt-BR', 'BRL', ',', 'R$1.980,00'],
  ['ja-JP', 'JPY', '.', '¥1,980'],
  ['vi-VN', 'VND', ',', '1.980\u00a0₫'],
  ['en-US', 'ZZZ', '.', 'ZZZ\u00a01,980.00'],
])(
  '%s with %s',
  (languageTag, currencyCode, decimalSeparator, expectedText) => {
    const settings = createDefaultSettings({
      languageTag,
      currencyCode,
      decimalSeparator,
    });
    expect(formatAmount(198000, settings)).toBe(expectedText);
  },
);

test.each([
  [' kr ', 'kr'],
  ['руб.', 'руб.'],
  ['', undefined],
  ['euros', undefined],
  ['1', undefined],
  ['.', undefined],
])('symbol %j gives %j', (text, expectedSymbol) => {
  expect(currencySymbolSchema.safeParse(text).data).toBe(expectedSymbol);
});
