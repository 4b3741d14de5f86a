declare module 'gs1-barcode-parser-mod' {
  /** Throws a string for an unknown application identifier or a truncated element. */
  export function parseBarcode(elementString: string): {
    parsedCodeItems: { ai: string; raw: string }[];
  };
}
