import type { AmountSyntax } from '../money/types';
import {
  AMOUNT_FIELDS,
  CONTAINER_FIELDS,
  NAME_FIELDS,
} from '../vocabulary/codes/fieldNames';
import {
  isPriceField,
  normalizeFieldName,
  readFields,
  type Field,
} from './fields';
import type { ProductDetails } from './productDetails';

const MAX_DEPTH = 10;

function collectFields(name: string, value: unknown, depth: number): Field[] {
  if (typeof value === 'string' || typeof value === 'number') {
    return [[name, value]];
  }
  if (typeof value !== 'object' || value === null || depth > MAX_DEPTH) {
    return [];
  }
  if (Array.isArray(value)) {
    // Several elements are several products or offers; none of them is chosen.
    return value.length === 1 ? collectFields(name, value[0], depth + 1) : [];
  }
  const members = Object.entries(value).flatMap(([memberName, member]) =>
    collectFields(normalizeFieldName(memberName), member, depth + 1),
  );
  if (isPriceField(name)) {
    return members
      .filter(([memberName]) => !NAME_FIELDS.has(memberName))
      .map(([memberName, member]) => [
        AMOUNT_FIELDS.has(memberName) ? name : memberName,
        member,
      ]);
  }
  return name === '' || CONTAINER_FIELDS.has(name) ? members : [];
}

function parseJson(payload: string): unknown {
  try {
    return JSON.parse(payload);
  } catch {
    // Truncated JSON must not be read as key-value pairs: "price":2 may be 2.99.
    return /^[[\s]*\{\s*"/.test(payload) ? {} : null;
  }
}

/** Returns null unless `payload` is a JSON object or array. */
export function readJsonPayload(
  payload: string,
  syntax: AmountSyntax,
): ProductDetails | null {
  const root = /^[{[]/.test(payload) ? parseJson(payload) : null;
  return root === null ? null : readFields(collectFields('', root, 0), syntax);
}
