import fc from 'fast-check';
import { SALE_UNITS } from '../../../src/modules/checkout/types';
import { basketArbitrary } from '../../modules/checkout/baskets';
import type { Case, OperationName } from '../operations';
import { codeParameters } from './codes';
import { receiptCheckParameters, receiptParameters } from './receipts';
import { sampleCases } from './sampleCases';
import { frameParameters, offerTagParameters, tagParameters } from './tags';
import {
  addNoise,
  amountTemplate,
  chooseFrom,
  currencyFormat,
  fillDigits,
  fillSymbol,
  productName,
} from './texts';

const typedNumber = addNoise(
  fillDigits(
    chooseFrom(
      '9 | 9# | 0.### | 9,# | 9/9 | 9 ½ | 9## g | 9 lb 9 oz | 9,#kg | 9# cl | 9x | 9# % | ９ | 9,###',
    ),
  ),
);

/** `~` is a product name. */
const listLine = fc
  .tuple(
    chooseFrom('~ | - ~ | • ~ | * ~ | 3. ~ | [ ] ~ | - [x] ~ | ☐ ~ | ~: | \t~'),
    fillDigits(
      chooseFrom(
        '~ | 9x ~ | 9 ~ | ~ x9 | ~ (9) | 9## g ~ | 9,# kg de ~ | ½ lb ~',
      ),
    ),
    addNoise(productName),
  )
  .map(parts => parts.reduce((text, part) => text.split('~').join(part)));

/** The case count and the parameters of each operation. */
const INPUTS: Record<OperationName, [number, fc.Arbitrary<unknown[]>]> = {
  parsePriceTag: [3000, tagParameters],
  parseOfferTag: [2000, offerTagParameters],
  readFrames: [500, frameParameters],
  parseCode: [4000, codeParameters],
  parseAmount: [
    3000,
    fc
      .tuple(addNoise(fillDigits(amountTemplate)), currencyFormat)
      .map(([text, format]) => [fillSymbol(text, format), format]),
  ],
  parseSaleQuantity: [
    1500,
    fc.tuple(typedNumber, fc.constantFrom(...SALE_UNITS)),
  ],
  parsePercent: [500, fc.tuple(typedNumber)],
  formatAmount: [
    1000,
    fc.tuple(fc.oneof(fc.nat(99_999), fc.nat()), currencyFormat),
  ],
  calculateBasket: [2000, fc.tuple(basketArbitrary)],
  parseReceipt: [1000, receiptParameters],
  checkReceipt: [1000, receiptCheckParameters],
  createNameKeys: [2000, fc.tuple(addNoise(addNoise(productName)))],
  findMisreadName: [
    1000,
    fc.tuple(
      addNoise(addNoise(productName)),
      fc.array(fc.record({ name: productName }), { minLength: 12 }),
    ),
  ],
  parseListText: [
    1000,
    fc
      .tuple(fc.array(listLine), fc.constantFrom('\n', '\r\n', ', ', '; '))
      .map(([lines, separator]) => [lines.join(separator)]),
  ],
};

/** Empty `selectedNames` select every operation. */
export function createCases(selectedNames: string[]): Case[] {
  const names = selectedNames.length > 0 ? selectedNames : Object.keys(INPUTS);
  return (names as OperationName[]).flatMap(name => {
    if (!INPUTS[name]) {
      throw new RangeError(
        `name must be one of ${Object.keys(INPUTS).join(', ')}, received ${name}`,
      );
    }
    return sampleCases(name, ...INPUTS[name]);
  });
}
