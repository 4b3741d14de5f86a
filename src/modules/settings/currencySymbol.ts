import { z } from 'zod';
import { toZodIssue } from '../forms/issues';
import { normalizeCharacters } from '../text/foldText';
import { countCharacters } from '../trips/limits';
import { MAX_CURRENCY_SYMBOL_LENGTH } from './types';

/** Rejects symbols that would read as part of the amount beside them. */
export const currencySymbolSchema = z
  .string()
  .trim()
  .refine(
    symbol =>
      symbol !== '' && countCharacters(symbol) <= MAX_CURRENCY_SYMBOL_LENGTH,
    toZodIssue({
      reason: 'symbolLength',
      values: { maximum: MAX_CURRENCY_SYMBOL_LENGTH },
    }),
  )
  .refine(
    symbol => !/\d|^[-.,'\s]+$/.test(normalizeCharacters(symbol)),
    toZodIssue({ reason: 'symbolCharacters' }),
  );
