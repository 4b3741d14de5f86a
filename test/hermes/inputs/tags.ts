import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { stackLines } from '../../modules/priceTags/tagLines';
import {
  addNoise,
  amountTemplate,
  chooseFrom,
  currencyFormat,
  fillAmount,
  fillDigits,
  fillSymbol,
  productName,
} from './texts';

const caption =
  chooseFrom(`§/kg | § per 100 g | 1 l = § | §/lb | soit § le litre
  Unit price § | Was § | statt § | de § por | Save § | -9#% | Clubcard Price § | mit App §
  3 for § | 2/§ | lot de 3 § | Buy 1 get 1 free | 3 for 2 | Leve 3 pague 2 | 1+1 gratis
  2ª unidad -50% | le 2ème à -9#% | a partir de 3 un § | ab 6 Stück § | § each | Meal deal §
  zzgl. § Pfand | +CRV § | statiegeld § | 税込 § | MRP § | Net wt 9## g | 6 x 0,9 l
  4006381333931 | 0 36000 29145 2 | Art.-Nr. ###### | Ends 0#/1#/27 | PRICE AT REGISTER`);

const smallLine = fc
  .tuple(addNoise(fillAmount(caption)), fc.integer({ min: 12, max: 40 }))
  .map(parts => parts.join('@'));

/** The parameters of `parsePriceTag`: a name, a large price and up to ten captions. */
export const tagParameters = fc
  .record({
    syntax: currencyFormat,
    name: addNoise(productName),
    linesAbove: fc.array(smallLine, { maxLength: 4 }),
    price: addNoise(fillDigits(amountTemplate)),
    linesBelow: fc.array(smallLine, { maxLength: 6 }),
    framingBox: fc.constantFrom(undefined, {
      left: 0,
      top: 0,
      width: 500,
      height: 250,
    }),
  })
  .map(({ syntax, name, linesAbove, price, linesBelow, framingBox }) => {
    const layout = [name, ...linesAbove, `${price}@90`, ...linesBelow].join(
      ' | ',
    );
    return [stackLines(fillSymbol(layout, syntax)), { syntax, framingBox }];
  });

const offerLayouts = readFileSync(
  'test/modules/priceTags/offerWordings.txt',
  'utf8',
)
  .split('\n')
  .flatMap(row => /^[A-Z]+ ; (.+) ; /.exec(row)?.[1] ?? []);

export const offerTagParameters = fc
  .tuple(addNoise(fc.constantFrom(...offerLayouts)), currencyFormat)
  .map(([layout, syntax]) => [stackLines(layout), { syntax }]);

/** Successive frames of one tag, some of them misread. */
export const frameParameters = fc
  .tuple(productName, fillDigits(amountTemplate), currencyFormat)
  .chain(([name, price, syntax]) => {
    const layout = fillSymbol(`${name} | ${price}@90`, syntax);
    const frame = addNoise(fc.constant(layout)).map(text => [
      stackLines(text),
      syntax,
    ]);
    return fc.array(frame, { minLength: 1, maxLength: 6 });
  });
