import { customAlphabet } from 'nanoid';

/** One case only, because photo files are unzipped on case-insensitive disks too. */
export const createRandomId = customAlphabet(
  '0123456789abcdefghijklmnopqrstuvwxyz',
  12,
);

/** Ids sort by `time`, which keeps the index entries of recent rows on few pages. */
export function createId(time: Date, suffix = createRandomId()): string {
  return Math.max(0, time.getTime()).toString(36).padStart(9, '0') + suffix;
}
