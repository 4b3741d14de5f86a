import type { z } from 'zod';

/** Substitutes its entry in `fallbacks` for each field that `shape` rejects. */
export function replaceInvalidFields<Fallbacks extends object>(
  fields: object,
  shape: Record<keyof NoInfer<Fallbacks>, z.ZodType>,
  fallbacks: Fallbacks,
): Fallbacks {
  const result: Fallbacks = { ...fallbacks, ...fields };
  for (const name of Object.keys(fallbacks) as (keyof Fallbacks)[]) {
    if (!shape[name].safeParse(result[name]).success) {
      result[name] = fallbacks[name];
    }
  }
  return result;
}
