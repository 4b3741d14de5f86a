import { customAlphabet } from 'nanoid';

/** One case only, because photo files are unzipped on case-insensitive disks too. */
const createRandomSuffix = customAlphabet(
  '0123456789abcdefghijklmnopqrstuvwxyz',
  12,
);

/** Ids sort by `time`, which keeps the index entries of recent rows on few pages. */
export function createId(time: Date, suffix = createRandomSuffix()): string {
  return Math.max(0, time.getTime()).toString(36).padStart(9, '0') + suffix;
}
