import { getFSInfo } from 'react-native-fs';

/** Exceeds any resized photo, and leaves room for the database's journal. */
const MIN_FREE_BYTES = 10 * 1024 * 1024;

export async function getFreeBytes(): Promise<number> {
  return (await getFSInfo()).freeSpace;
}

export async function assertFreeSpace(): Promise<void> {
  const freeBytes = await getFreeBytes();
  if (freeBytes < MIN_FREE_BYTES) {
    throw new Error(
      `ENOSPC: No space left on device: freeBytes must be at least ${MIN_FREE_BYTES}, received ${freeBytes}`,
    );
  }
}
