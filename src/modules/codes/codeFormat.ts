import { CODE_FORMATS, type CodeFormat } from './types';

/** Converts a scanner's type name. iOS spells UPC-E `upce`. */
export function findCodeFormat(type: string): CodeFormat | undefined {
  return CODE_FORMATS.find(format => format === type.replace('upce', 'upc-e'));
}
