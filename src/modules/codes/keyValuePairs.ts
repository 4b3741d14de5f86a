import type { Field } from './fields';
import { decodePercentEscapes, parseQuery } from './query';

const QUERY = /^\??\w+=[^\s;|&]*(?:&\w+=[^\s;|&]*)+$/;
/** "&" and "," also occur in values ("M&M", "3,49"), so a key must follow them. */
const PAIR_SEPARATOR =
  /[;|\r\n\t]|[&,](?= ?[^\d\s&,;|=:][^&,;|=:\n]{0,30}[=:])/;
const PAIR = /^([^=:：]+)[=:：](.*)$/;

function removeQuotes(text: string): string {
  return text.trim().replace(/^(["'])(.*)\1$/, '$2');
}

/** Splits "name=Tea price=4" but not "unit price=4". */
function splitAtSpaces(segment: string): string[] {
  return /^\w+=/.test(segment) ? segment.split(/ (?=\w+=)/) : [segment];
}

/** Returns the `key=value` and `key: value` pairs in `text`. */
export function parseKeyValuePairs(text: string): Field[] {
  if (QUERY.test(text)) {
    return parseQuery(text);
  }
  return text
    .split(PAIR_SEPARATOR)
    .flatMap(splitAtSpaces)
    .flatMap((segment): Field[] => {
      const [, name, value = ''] = PAIR.exec(segment) ?? [];
      return name === undefined
        ? []
        : [[removeQuotes(name), decodePercentEscapes(removeQuotes(value))]];
    });
}
