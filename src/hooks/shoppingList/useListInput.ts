import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { KnownProduct } from '../../modules/products/types';
import {
  findOverlongName,
  parseListText,
} from '../../modules/shoppingList/parseListText';
import { splitQuantity } from '../../modules/shoppingList/splitQuantity';
import type { EntryDraft } from '../../modules/shoppingList/types';
import { MAX_ITEM_NAME_LENGTH } from '../../modules/trips/limits';
import { useAddToList } from './useAddToList';

const EXCERPT_LENGTH = 24;

function countLines(text: string): number {
  return text.split('\n').length;
}

function describeRefusal(
  t: TFunction,
  drafts: EntryDraft[],
): string | undefined {
  const overlongName = findOverlongName(drafts);
  if (overlongName) {
    const start = Array.from(overlongName).slice(0, EXCERPT_LENGTH).join('');
    return t('shoppingList.nameTooLong', {
      start,
      maximum: MAX_ITEM_NAME_LENGTH,
    });
  }
  return drafts.length === 0 ? t('shoppingList.noEntries') : undefined;
}

/** The field is multiline, because a single-line one would join the lines of a pasted list. */
export function useListInput() {
  const { t } = useTranslation();
  const addToList = useAddToList({ isListVisible: true });
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const {
    name: searchText,
    quantity,
    saleUnit,
  } = splitQuantity(text.slice(0, MAX_ITEM_NAME_LENGTH).trim());

  /** The field is free for the next entry at once, and gets `sourceText` back after a failure. */
  async function submitDrafts(drafts: EntryDraft[], sourceText: string) {
    const refusal = describeRefusal(t, drafts);
    setError(refusal);
    setText(refusal ? sourceText : '');
    if (drafts.length > 1) {
      Keyboard.dismiss();
    }
    if (!refusal && !(await addToList(drafts))) {
      setText(laterText => `${sourceText}\n${laterText}`.trim());
    }
  }
  const submitText = (sourceText: string) =>
    sourceText.trim() === ''
      ? setText('')
      : submitDrafts(parseListText(sourceText), sourceText);

  return {
    text,
    error,
    searchText,
    submitInput: () => submitText(text),
    /** The Return key and a pasted list both submit. */
    changeText(editedText: string) {
      setError(undefined);
      if (countLines(editedText) <= countLines(text)) {
        setText(editedText);
      } else {
        const isReturnKey = !error && editedText.replace('\n', '') === text;
        submitText(isReturnKey ? text : editedText);
      }
    },
    selectProduct: ({ productId, name }: KnownProduct) =>
      submitDrafts(
        [{ productId, name: name ?? searchText, quantity, saleUnit }],
        text,
      ),
  };
}
