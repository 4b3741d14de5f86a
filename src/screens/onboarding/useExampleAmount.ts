import { usePreferences } from '../../hooks/shared/usePreferences';
import { formatAmount } from '../../modules/money/formatNumber';

/** Returns a function that formats digits=499 as 4.99, or as 499 in a currency without cents. */
export function useExampleAmount() {
  const settings = usePreferences();
  return (digits: number) =>
    formatAmount(
      settings.fractionDigits === 0 ? digits * 100 : digits,
      settings,
    );
}
