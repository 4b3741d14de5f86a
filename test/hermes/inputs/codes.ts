import fc from 'fast-check';
import { CODE_FORMATS } from '../../../src/modules/codes/types';
import {
  addNoise,
  chooseFrom,
  currencyFormat,
  fillAmount,
  fillDigits,
  fillSymbol,
  productName,
} from './texts';

const GTIN = '04006381333931';

/** `~` is a product name and `^` a GTIN. */
const payload = chooseFrom(`~ § | ~, was §, now § | Save § on ~ | § | ~ 9## g
  name=~;price=§ | Preis: § | {"name":"~","price":"§","gtin":"^"} | {"data":{"amount":9.##}}
  https://shop.example/p?name=Caf%C3%A8+~&price=§ | https://id.example/01/^?3922=9##
  ]C101^39229## | (01)^(3103)000###(3922)9## | \u001d01^10AB#\u001d39329789##
  WIFI:S:~;P:####;; | BEGIN:VCARD ~ | tel:+######## | upi://pay?pa=a@b&am=9.##`);

const textCode = fc.record({
  format: fc.constantFrom(...CODE_FORMATS),
  value: addNoise(
    fc
      .tuple(payload, fillAmount(fc.constant('§')), productName, fc.nat(9))
      .map(([template, amount, name, digit]) =>
        template.replace(
          /[§~^#]/g,
          placeholder =>
            ({ '§': amount, '~': name, '^': GTIN })[placeholder] ??
            String(digit),
        ),
      ),
  ),
});

/** One in ten has a valid check digit. */
const retailCode = fc.oneof(
  ...Object.entries({
    'ean-13': '4############ | 2############ | 02###########',
    'upc-a': '0########### | 2###########',
    'upc-e': '0#######',
    'ean-8': '########',
    itf: '1#############',
    'gs1-data-bar': '010#############',
  }).map(([format, templates]) =>
    fillDigits(chooseFrom(templates)).map(value => ({ format, value })),
  ),
);

export const codeParameters = fc
  .tuple(fc.oneof(textCode, retailCode), currencyFormat)
  .map(([{ format, value }, syntax]) => [
    { format, value: fillSymbol(value, syntax) },
    syntax,
  ]);
