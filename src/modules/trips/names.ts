/** Anything but spaces, controls, format characters, marks, and Hangul and Braille blanks. */
const VISIBLE_CHARACTER =
  /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u0300-\u036f\u2800]/u;

/** Returns null for a name that would display as nothing. */
export function toVisibleName(name: string | null): string | null {
  return name !== null && VISIBLE_CHARACTER.test(name) ? name : null;
}
