import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  quantitySchema,
  timestampSchema,
} from '../../modules/backup/valueSchemas';
import { SALE_UNITS } from '../../modules/checkout/types';
import type { EntryRecord } from '../../modules/shoppingList/types';
import { MAX_ITEM_NAME_LENGTH } from '../../modules/trips/limits';
import type { BackupSection } from '../backup/backupSection';
import { insertEntryRecords, selectEntryRecords } from './entryRows';

const getRecordKey = ({ productId, name }: EntryRecord) => productId ?? name;

export const shoppingListSection: BackupSection<EntryRecord> = {
  recordSchema: z.lazy(() =>
    z.object({
      id: idSchema,
      position: z.int32(),
      name: createTextSchema(MAX_ITEM_NAME_LENGTH).min(1),
      productId: z.string().nullable(),
      quantity: quantitySchema,
      saleUnit: z.enum(SALE_UNITS),
      createdAt: timestampSchema,
    }),
  ),
  selectRecords: selectEntryRecords,
  /** Two merged lists may exceed the entry limit, since a restore drops nothing. */
  async mergeRecords(tx, records) {
    const listedKeys = new Set(
      (await selectEntryRecords(tx)).map(getRecordKey),
    );
    await insertEntryRecords(
      tx,
      records.filter(record => !listedKeys.has(getRecordKey(record))),
    );
  },
  async deleteRecords(tx) {
    await tx.execute('DELETE FROM listEntries');
  },
};
