import { createLazyValue } from '../createLazyValue';
import { expandTerms } from './phrases';

/** `halfPrice` and `free` are percentages. */
const TERM_VALUES = {
  one: 1,
  two: 2,
  three: 3,
  four: 4,
  five: 5,
  six: 6,
  second: 2,
  third: 3,
  fourth: 4,
  halfPrice: 50,
  free: 100,
};

const getTermPatterns = createLazyValue(() =>
  Object.entries(TERM_VALUES).map(([term, value]) => ({
    pattern: new RegExp(expandTerms(`^{${term}}$`)),
    value,
  })),
);

/** The value of a folded word such as "drei", "second" or "gratis". */
export function readNumberWord(word: string): number | undefined {
  return getTermPatterns().find(({ pattern }) => pattern.test(word))?.value;
}
