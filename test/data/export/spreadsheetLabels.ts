import { createCsvLabels } from '../../../src/modules/export/csvLabels';
import type { SpreadsheetLabels } from '../../../src/modules/export/worksheet';
import { DOLLAR } from '../../modules/money/fixtures';

/** Titles each column with its id. */
export const SPREADSHEET_LABELS: SpreadsheetLabels = {
  ...createCsvLabels(DOLLAR),
  sheets: { trips: 'Trips', items: 'Items' },
  getColumnTitle: column => column,
};
