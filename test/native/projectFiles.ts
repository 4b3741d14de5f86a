import { XMLParser } from 'fast-xml-parser';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const PROJECT_ROOT = join(__dirname, '../..');

export function readBytes(path: string) {
  return readFileSync(join(PROJECT_ROOT, path));
}

export function readText(path: string) {
  return readBytes(path).toString();
}

/** Throws for malformed XML. Attribute names lose their namespace prefix. */
export function readXml(path: string) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: name => ['uses-permission', 'style', 'item'].includes(name),
  });
  return parser.parse(readText(path), {});
}
