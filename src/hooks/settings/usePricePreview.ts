import { formatAmount } from '../../modules/money/formatNumber';
import { usePreferences } from '../shared/usePreferences';

/** An example amount that shows every price setting. */
export function usePricePreview(): string {
  const settings = usePreferences();
  return formatAmount(
    settings.fractionDigits === 0 ? 123_400 : 123_450,
    settings,
  );
}
