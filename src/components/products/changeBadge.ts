import type { TFunction } from 'i18next';
import { formatPercentage } from '../../modules/analytics/report';
import type { BadgeProps } from '../ui/primitives/Badge';

/** "↑ 6%" or "↓ 9%"; undefined for an unchanged price. */
export function createChangeBadge(
  t: TFunction,
  changeRatio: number | null,
): BadgeProps | undefined {
  if (!changeRatio) {
    return undefined;
  }
  const percent = formatPercentage(Math.abs(changeRatio));
  return changeRatio > 0
    ? { label: t('products.rise', { percent }), tone: 'warning' }
    : { label: t('products.fall', { percent }), tone: 'success' };
}
