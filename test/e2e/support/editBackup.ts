import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

/** Returns a file to choose: the backup at `path` after each edit of a JSON entry. */
export function editBackup(path, editsByEntryName) {
  const entries = unzipSync(readFileSync(path));
  for (const [name, edit] of Object.entries(editsByEntryName)) {
    const json = JSON.parse(strFromU8(entries[name]));
    edit(json);
    entries[name] = strToU8(JSON.stringify(json));
  }
  const buffer = Buffer.from(zipSync(entries));
  return { name: 'backup.zip', mimeType: 'application/zip', buffer };
}
