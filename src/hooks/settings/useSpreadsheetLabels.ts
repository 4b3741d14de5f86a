import { useTranslation } from 'react-i18next';
import type { SpreadsheetLabels } from '../../modules/export/worksheet';
import { usePricingText } from '../items/usePricingText';
import { getItemTitle } from '../shared/descriptions';
import { usePreferences } from '../shared/usePreferences';

export function useSpreadsheetLabels(): SpreadsheetLabels {
  const { t } = useTranslation();
  return {
    currencySymbol: usePreferences().currencySymbol,
    describeOffer: usePricingText().describeOffer,
    sheets: { trips: t('spreadsheet.trips'), items: t('spreadsheet.items') },
    tripStates: {
      active: t('spreadsheet.active'),
      completed: t('spreadsheet.completed'),
    },
    each: t('spreadsheet.each'),
    getColumnTitle: column => t(`spreadsheet.columns.${column}`),
    getItemTitle: item => getItemTitle(t, item),
  };
}
