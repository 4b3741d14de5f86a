import { z } from 'zod';
import { toZodIssue } from '../forms/issues';
import { itemNameSchema } from '../forms/itemForm';
import { createNameKey } from './identity';

export function createProductFormSchema() {
  return z.object({
    name: itemNameSchema
      .transform(name => name ?? '')
      .refine(createNameKey, toZodIssue({ reason: 'nameRequired' })),
  });
}
