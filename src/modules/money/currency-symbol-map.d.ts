declare module 'currency-symbol-map/map' {
  /** ISO 4217 code to symbol. */
  const currencySymbolMap: Record<string, string>;
  export default currencySymbolMap;
}
