import { CODE_FORMATS, type CodeFormat } from './types';

const FORMATS_BY_ALIAS: Partial<Record<string, CodeFormat>> = {
  upce: 'upc-e',
  'itf-14': 'itf',
  'gs1-data-bar-limited': 'gs1-data-bar',
  'gs1-data-bar-expanded': 'gs1-data-bar',
};

/** Converts the type name that the phone's scanner reports. */
export function findCodeFormat(type: string): CodeFormat | undefined {
  return CODE_FORMATS.find(format => format === type) ?? FORMATS_BY_ALIAS[type];
}
