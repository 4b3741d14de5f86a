import { createLazyValue } from '../../createLazyValue';
import { expandTerms } from '../../vocabulary/phrases';
import { readNumberWord } from '../../vocabulary/readNumberWord';

const COUNT_WORD = '\\b(?:{two}|{three}|{four}|{five}|{six})';
const AMOUNT_START = '(?:r?\\$|[£€\\d])';
const MULTI_BUY_CONTEXT = `(?= ?(?:{item} )?{multiBuy} ?${AMOUNT_START})`;
const CONDITION_CONTEXT = `(?= ${AMOUNT_START}| {orMore}|$)(?<=\\b(?:{buy}|any) [a-z]+)`;

const getCountWordPattern = createLazyValue(
  () =>
    new RegExp(
      expandTerms(`${COUNT_WORD}(?:${MULTI_BUY_CONTEXT}|${CONDITION_CONTEXT})`),
    ),
);

/** Writes the count of "three for £5" and "mix six" as a digit, unlike that of "three cheese pizza". */
export function rewriteCountWords(foldedText: string): string {
  return foldedText.replace(getCountWordPattern(), word =>
    String(readNumberWord(word)),
  );
}
