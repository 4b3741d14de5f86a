import { z } from 'zod';
import { createTextSchema } from '../backup/valueSchemas';
import { MAX_ITEM_NAME_LENGTH } from '../trips/limits';

/**
 * The result of a rename or a merge for each identity that it covered. Identities
 * with the same `revision` are one product; a null `name` withdraws earlier edits.
 */
export const productEditsSchema = z.array(
  z.object({
    identityKey: z.string().regex(/^[cns]:/),
    name: createTextSchema(MAX_ITEM_NAME_LENGTH).trim().min(1).nullable(),
    revision: z.int().nonnegative(),
  }),
);

export type ProductEdit = z.infer<typeof productEditsSchema>[number];
