/** Defers `createValue` to the first use, so that it adds nothing to the launch time. */
export function createLazyValue<Value extends object | string>(
  createValue: () => Value,
): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}
