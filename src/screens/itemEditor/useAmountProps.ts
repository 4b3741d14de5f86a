import {
  usePricingInput,
  type ItemForm,
  type TextFieldPath,
} from '../../hooks/items/useItemForm';
import { usePreferences } from '../../hooks/shared/usePreferences';
import { getTypedDecimals } from '../../modules/money/parseNumber';

/** The props of a `UnitTextField` for an amount. */
export function useAmountProps(form: ItemForm, name: TextFieldPath) {
  const format = usePreferences();
  return {
    input: usePricingInput(form, name, getTypedDecimals(format)),
    unit: format.currencySymbol,
    unitPosition: format.symbolPosition,
  };
}
