import fc from 'fast-check';
import { basketArbitrary } from '../../modules/checkout/baskets';
import type { Case, OperationName } from '../operations';
import { codeParameters } from './codes';
import { sampleCases } from './sampleCases';
import { tagParameters } from './tags';
import {
  addNoise,
  amountTemplate,
  chooseFrom,
  currencyFormat,
  fillDigits,
  fillSymbol,
} from './texts';

const typedNumber = addNoise(
  fillDigits(
    chooseFrom(
      '9 | 9# | 0.### | 9,# | 9/9 | 9 ½ | 9## g | 9x | 9# % | ９ | 9,###',
    ),
  ),
);

/** The case count and the parameters of each operation. */
const INPUTS: Record<OperationName, [number, fc.Arbitrary<unknown[]>]> = {
  parsePriceTag: [4000, tagParameters],
  parseCode: [4000, codeParameters],
  parseAmount: [
    3000,
    fc
      .tuple(addNoise(fillDigits(amountTemplate)), currencyFormat)
      .map(([text, format]) => [fillSymbol(text, format), format]),
  ],
  parseQuantity: [1000, fc.tuple(typedNumber)],
  parsePercent: [500, fc.tuple(typedNumber)],
  formatAmount: [
    1000,
    fc.tuple(fc.oneof(fc.nat(99_999), fc.nat()), currencyFormat),
  ],
  calculateBasket: [2000, fc.tuple(basketArbitrary)],
};

export function createCases(): Case[] {
  return Object.entries(INPUTS).flatMap(([name, [caseCount, parameters]]) =>
    sampleCases(name as OperationName, caseCount, parameters),
  );
}
