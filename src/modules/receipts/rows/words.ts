import { createLazyValue } from '../../createLazyValue';
import { foldText } from '../../text/foldText';
import { expandTerms } from '../../vocabulary/phrases';

/** Letters of any script; the gaps in the ranges are punctuation and symbols. */
const WORD = /[a-z\u00df-\u1fff\u3040-\ud7ff]+/g;
const IDEOGRAPHS = /[\u3040-\ud7ff]{2}/;

const getQuantityWord = createLazyValue(
  () =>
    new RegExp(
      expandTerms(
        '^(?:{kilogram}|{pound}|{each}|{currency}|{multiBuy}|stk|stuck|szt|und?|{price}|reduced|was|now|you|saved|item|tare|qty|net|at|or|x){1,3}$',
      ),
    ),
);

/** The runs of letters in `foldText` output. */
export function listWords(foldedText: string): string[] {
  return foldedText.match(WORD) ?? [];
}

/** False for codes, flags and quantities: "0.5 kg x 2,99 EUR/kg". */
export function hasName(text: string): boolean {
  return listWords(foldText(text)).some(
    word =>
      (word.length >= 3 && !getQuantityWord().test(word)) ||
      IDEOGRAPHS.test(word),
  );
}

/** Equal for rows that differ only in case, accents, spacing and punctuation. */
export function createTextKey(text: string): string {
  return foldText(text).replace(/[ -/:-@[-`{-~]/g, '');
}
