/** Maps each dotted key of `catalog` to its message. */
export function flattenCatalog(
  catalog: object,
  prefix = '',
): Record<string, string> {
  return Object.assign(
    {},
    ...Object.entries(catalog).map(([key, value]) =>
      typeof value === 'string'
        ? { [prefix + key]: value }
        : flattenCatalog(value, `${prefix}${key}.`),
    ),
  );
}
