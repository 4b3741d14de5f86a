import {
  collapseSpaces,
  foldText,
  normalizeCharacters,
} from '../text/foldText';
import { countCharacters, MAX_ITEM_NAME_LENGTH } from '../trips/limits';
import { toVisibleName } from '../trips/names';
import { readQuantity, splitQuantity } from './splitQuantity';
import type { EntryDraft } from './types';

const LINE_BREAK = /[\n\r\v\f\u0085\u2028\u2029]/;
/** "[08/01, 10:15] Anna: ", as chat apps copy several messages. */
const CHAT_PREFIX = /^\[\d[^\]]{3,30}\] [^:]{1,40}: /;
/** Bullets, check boxes and numbering, in any sequence. */
const LIST_MARKERS =
  /^(?:(?:[-+>·•‣⁃∙\u2190-\u21ff\u25a0-\u25ff☐-☒⚪⚫✅✓-✘❌❏-❒➔-➾⬛⬜\uf000-\uf0ff]|🔲|🔳|🔸|🔹)\ufe0f? ?|\*(?![^ ].{0,120}\*$) ?|\[[ x✓]?\] ?|\([ x]?\) |\(?\d{1,3}(?:\)|\.(?!\d)) ?)+/i;
const EMPHASIS = /^(~~|[*_~])(.+)\1$/;
const PUNCTUATION_ONLY = /^[!-/:-@[-`{-~… ]*$/;
/** Also a Markdown code fence, whose backticks have been normalized. */
const SECTION_HEADING = /^#+ |^'''|:$/;
/** "Dairy: " before entries, unlike "milk: 2". */
const INLINE_HEADING = /^[^\d:,;]+: (?=.+, ?\D)/;
/** Before the last entry of a sentence. */
const CONJUNCTION = /(?:^| )(?:and|und|et|y|e) /;
/** A list's title or a table's column name, which no punctuation marks. */
const TITLE =
  /^(?:(?:my |weekly )?(?:shopping|grocer(?:y|ies))(?: list)?|to (?:buy|get)|einkauf(?:en|sliste|szettel)?|(?:liste des? )?courses|(?:lista de (?:la )?)?compras?|items?|name|produ[ck]t[os]?|produ(?:it|to)|arti(?:kel|cle|culo)|qty|quanti(?:ty|te|dade)|menge|anzahl|cantidad)$/;
/** Cells and commas outside parentheses; "3,5" holds a decimal mark. */
const CELL_SEPARATOR = /[\t;|•、]/;
const COMMA = /(?:(?<!\d),|,(?!\d))(?![^(),]*(?:,[^(),]*){0,5}\))/;

function removeMarkup(text: string): string {
  return collapseSpaces(text.replaceAll('**', ''))
    .replace(CHAT_PREFIX, '')
    .replace(LIST_MARKERS, '')
    .replace(EMPHASIS, '$2')
    .replace(/^"([^"]*)"$/, '$1');
}

/** In a list of lines, one comma starts a remark: "tomatoes, chopped". */
function splitAtCommas(cell: string, isOnlyCell: boolean): string[] {
  const text = cell.replace(INLINE_HEADING, '');
  const parts = text.split(COMMA);
  const hasRemark =
    parts.length === 2 && text.includes(', ') && text === cell && !isOnlyCell;
  if (parts.length === 1 || hasRemark) {
    return [text];
  }
  const lastParts = parts.pop()?.replace(/[.!]$/, '').split(CONJUNCTION) ?? [];
  return [...parts, ...lastParts];
}

/** A cell that is only a quantity belongs to the name before it, or else to the one after it. */
function attachQuantities(cells: string[]): string[] {
  const texts: string[] = [];
  for (const cell of cells) {
    const previous = texts[texts.length - 1];
    if (
      previous !== undefined &&
      (readQuantity(previous) ?? readQuantity(cell))
    ) {
      texts[texts.length - 1] = `${previous}, ${cell}`;
    } else {
      texts.push(cell);
    }
  }
  return texts;
}

function isHeaderRow(line: string): boolean {
  return (
    line
      .split(/[\t;|,]/)
      .filter(cell => TITLE.test(foldText(removeMarkup(cell)))).length > 1
  );
}

function splitLine(line: string, isOnlyLine: boolean): string[] {
  const cells = line.split(CELL_SEPARATOR).map(removeMarkup).filter(Boolean);
  return attachQuantities(
    cells
      .filter(cell => !SECTION_HEADING.test(cell))
      .flatMap(cell => splitAtCommas(cell, isOnlyLine && cells.length === 1))
      .map(removeMarkup)
      .filter(
        text =>
          toVisibleName(text) !== null &&
          !PUNCTUATION_ONLY.test(text) &&
          (isOnlyLine || !TITLE.test(foldText(text))),
      ),
  );
}

/** Reads typed or pasted text as entries. Headings and separators give none. */
export function parseListText(text: string): EntryDraft[] {
  const lines = normalizeCharacters(text)
    .split(LINE_BREAK)
    .filter(line => line.trim() !== '' && !isHeaderRow(line));
  return lines
    .flatMap(line => splitLine(line, lines.length === 1))
    .map(splitQuantity);
}

export function findOverlongName(drafts: EntryDraft[]): string | undefined {
  return drafts.find(({ name }) => countCharacters(name) > MAX_ITEM_NAME_LENGTH)
    ?.name;
}
