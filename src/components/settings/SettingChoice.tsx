import { useUpdatePreferences } from '../../hooks/settings/useUpdatePreferences';
import { usePreferences } from '../../hooks/shared/usePreferences';
import type { Settings } from '../../modules/settings/types';
import { FormField } from '../ui/fields/FormField';
import { ChoiceGroup } from '../ui/primitives/ChoiceGroup';

type ChoiceSetting =
  | 'theme'
  | 'defaultIndicator'
  | 'symbolPosition'
  | 'decimalDelimiter'
  | 'fractionDigits';

interface SettingChoiceProps<Setting extends ChoiceSetting> {
  setting: Setting;
  label: string;
  options: readonly Settings[Setting][];
  getOptionLabel(option: Settings[Setting]): string;
  isInline?: boolean;
}

/** A labelled choice that saves its setting at once. */
export function SettingChoice<Setting extends ChoiceSetting>({
  setting,
  label,
  options,
  getOptionLabel,
  isInline,
}: SettingChoiceProps<Setting>) {
  const settings = usePreferences();
  const updatePreferences = useUpdatePreferences();
  return (
    <FormField label={label} isInline={isInline}>
      <ChoiceGroup
        label={label}
        options={options}
        value={settings[setting]}
        getOptionLabel={getOptionLabel}
        onChange={option => updatePreferences({ [setting]: option })}
      />
    </FormField>
  );
}
