import { z } from 'zod';
import { formatDecimal } from '../money/formatNumber';
import { TAX_RATE_DECIMALS } from '../money/limits';
import type { CurrencyFormat } from '../money/types';
import type { StorePreferences } from '../trips/types';
import { createPercentSchema } from './fieldSchemas';
import { toZodIssue } from './issues';

type TaxPreferences = Pick<StorePreferences, 'taxRates' | 'isTaxedByDefault'>;

export interface TaxFormValues {
  firstTaxRate: string;
  secondTaxRate: string;
  isTaxedByDefault: boolean;
}

/** Whether shelf prices in `region` (ISO 3166-1) exclude sales tax. */
export function isTaxAddedAtCheckout(region: string): boolean {
  return ['US', 'PR', 'CA'].includes(region);
}

/** A blank rate and a rate of 0 both mean no tax. */
export function createTaxFormSchema(
  format: CurrencyFormat,
): z.ZodType<TaxPreferences, TaxFormValues> {
  const rateSchema = z
    .string()
    .transform(text => text.trim() || '0')
    .pipe(createPercentSchema(format, 'percentRequired', TAX_RATE_DECIMALS));
  return z
    .object({
      firstTaxRate: rateSchema,
      secondTaxRate: rateSchema,
      isTaxedByDefault: z.boolean(),
    })
    .refine(
      // Items refer to a rate by its index, so the second cannot move up.
      values => values.firstTaxRate > 0 || values.secondTaxRate === 0,
      toZodIssue({ reason: 'percentRequired' }, ['firstTaxRate']),
    )
    .transform(({ firstTaxRate, secondTaxRate, isTaxedByDefault }) => ({
      taxRates: [firstTaxRate, secondTaxRate].filter(Boolean).map(String),
      isTaxedByDefault,
    }));
}

export function toTaxFormValues(
  preferences: TaxPreferences | null,
  { decimalDelimiter }: CurrencyFormat,
): TaxFormValues {
  const [firstTaxRate = '', secondTaxRate = ''] = (
    preferences?.taxRates ?? []
  ).map(rate => formatDecimal(rate, decimalDelimiter));
  return {
    firstTaxRate,
    secondTaxRate,
    isTaxedByDefault: !preferences?.taxRates[0] || preferences.isTaxedByDefault,
  };
}
