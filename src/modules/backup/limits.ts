/** A heavy user's ten years are about 6,000 entries and 1.5 GB. */
export const MAX_BACKUP_ENTRY_COUNT = 200_000;
export const MAX_BACKUP_UNPACKED_BYTES = 20 * 2 ** 30;

/** One entry is read whole. The largest valid trip takes 52 MB as JSON. */
export const MAX_BACKUP_ENTRY_BYTES = 64 * 2 ** 20;
