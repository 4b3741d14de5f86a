import { z } from 'zod';
import { createOptionalTextSchema } from '../forms/fieldSchemas';
import { toZodIssue } from '../forms/issues';
import { MAX_ITEM_NAME_LENGTH } from '../trips/limits';
import { createNameKey } from './identity';

export function createProductFormSchema() {
  return z.object({
    name: createOptionalTextSchema(MAX_ITEM_NAME_LENGTH)
      .transform(name => name ?? '')
      .refine(createNameKey, toZodIssue({ reason: 'nameRequired' })),
  });
}
