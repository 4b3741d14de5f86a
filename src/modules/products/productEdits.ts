import { z } from 'zod';
import { countCharacters, MAX_ITEM_NAME_LENGTH } from '../trips/limits';

/**
 * The result of a rename or a merge for each identity that it covered. Identities
 * with the same `revision` are one product; a null `name` withdraws earlier edits.
 */
export const productEditsSchema = z.array(
  z.object({
    identityKey: z.string().regex(/^[cns]:./s),
    name: z
      .string()
      .trim()
      .min(1)
      .refine(name => countCharacters(name) <= MAX_ITEM_NAME_LENGTH)
      .nullable(),
    revision: z.int().nonnegative(),
  }),
);

export type ProductEdit = z.infer<typeof productEditsSchema>[number];
