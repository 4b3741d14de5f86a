export const MAX_ITEMS_PER_TRIP = 500;
export const MAX_ADJUSTMENTS_PER_TRIP = 100;

/** Text limits count Unicode code points, as SQLite's length() does. */
export const MAX_ITEM_NAME_LENGTH = 120;
export const MAX_STORE_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 1000;
export const MAX_CODE_LENGTH = 8000;

export function countCharacters(text: string): number {
  return Array.from(text).length;
}
