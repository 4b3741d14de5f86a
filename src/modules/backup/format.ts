import dayjs from 'dayjs';
import { z } from 'zod';
import { LANGUAGE_PREFERENCES } from '../languages/languages';
import { DECIMAL_DELIMITERS, SYMBOL_POSITIONS } from '../money/types';
import {
  MAX_CURRENCY_SYMBOL_LENGTH,
  THEME_PREFERENCES,
} from '../settings/types';
import { toStorableText } from '../text/storableText';
import { INDICATOR_STYLES } from '../trips/types';
import {
  amountSchema,
  counterSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from './valueSchemas';

export const BACKUP_HEADER = { format: 'tagtally-backup', version: 2 } as const;
export const MANIFEST_ENTRY_NAME = 'manifest.json';
export const SHARED_RECORDS_ENTRY_NAME = 'products.json';

/** The part of the manifest that every version shares. */
export const headerSchema = z.object({
  format: z.literal(BACKUP_HEADER.format),
  version: z.int().positive(),
});

/** The optional fields are absent in version 1. */
export const preferencesSchema = z.object({
  theme: z.enum(THEME_PREFERENCES),
  currencySymbol: createTextSchema(MAX_CURRENCY_SYMBOL_LENGTH).refine(
    symbol => toStorableText(symbol) === symbol,
  ),
  symbolPosition: z.enum(SYMBOL_POSITIONS),
  decimalDelimiter: z.enum(DECIMAL_DELIMITERS),
  fractionDigits: z.literal([0, 2]),
  defaultIndicator: z.enum(INDICATOR_STYLES),
  language: z.enum(LANGUAGE_PREFERENCES).optional(),
  isLiveReadingOn: z.boolean().optional(),
  monthlyBudgetMinor: amountSchema.positive().nullable().optional(),
});

export const manifestSchema = headerSchema.extend({
  createdAt: timestampSchema,
  /** The database that saved the backup, and which of its backups this is. */
  origin: z
    .object({ sourceId: idSchema, backupNumber: counterSchema })
    .optional(),
  tripFileCount: z.int().nonnegative(),
  settings: preferencesSchema,
});

export type BackupManifest = z.infer<typeof manifestSchema>;

/** `fileNumber` starts at 1. */
export function getTripEntryName(fileNumber: number): string {
  return `trips/${fileNumber}.json`;
}

export function getPhotoEntryName(photoFileName: string): string {
  return `photos/${photoFileName}`;
}

export function getBackupFileName(time: Date): string {
  return dayjs(time).format('[TagTally-backup-]YYYY-MM-DD[.zip]');
}
