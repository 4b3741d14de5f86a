import type { TFunction } from 'i18next';
import type { ProductCode } from '../../modules/codes/types';

export function getFallbackName(
  t: TFunction,
  { fallbackName }: ProductCode,
): string {
  return fallbackName.kind === 'code'
    ? t('item.fallbackName', { numberOrCode: fallbackName.value })
    : fallbackName.value;
}
