import { z } from 'zod';
import {
  productEditsSchema,
  type ProductEdit,
} from '../../modules/products/productEdits';
import type { SqlExecutor } from '../../services/sql';
import { selectProductEdits } from '../products/editRows';
import { readUnlessDamaged } from '../salvage/scanTable';
import { shoppingListSection } from '../shoppingList/listBackup';

/** The records that belong to no trip. */
export const sharedRecordsSchema = z.object({
  productEdits: productEditsSchema,
  shoppingList: z.array(shoppingListSection.recordSchema),
});

export type SharedRecords = z.infer<typeof sharedRecordsSchema>;

/** Version 1 had none. */
export const NO_SHARED_RECORDS: SharedRecords = {
  productEdits: [],
  shoppingList: [],
};

/** `selectProductEdits` also reads a derived table, whose damage must cost nothing. */
async function readProductEdits(sql: SqlExecutor): Promise<ProductEdit[]> {
  return (
    (await readUnlessDamaged(selectProductEdits(sql))) ??
    sql.execute('SELECT * FROM productEdits')
  );
}

/** Leaves out what is unreadable or invalid. */
export async function readSharedRecords(sql: SqlExecutor) {
  let hasLostRecords = false;

  async function keepValid<Row>(read: Promise<Row[]>, schema: z.ZodType<Row>) {
    const rows = await readUnlessDamaged(read);
    const records = (rows ?? []).filter(row => schema.safeParse(row).success);
    hasLostRecords ||= records.length !== rows?.length;
    return records;
  }

  const sharedRecords: SharedRecords = {
    productEdits: await keepValid(
      readProductEdits(sql),
      productEditsSchema.element,
    ),
    shoppingList: await keepValid(
      shoppingListSection.selectRecords(sql),
      shoppingListSection.recordSchema,
    ),
  };
  return { sharedRecords, hasLostRecords };
}
