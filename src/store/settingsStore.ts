import { createStore } from 'zustand/vanilla';
import type { SettingsRepository } from '../data/repositories';
import {
  createDateFormatter,
  type DateFormatter,
} from '../modules/dates/dateFormatter';
import { readDigitGrouping } from '../modules/money/digitGrouping';
import type { DigitGrouping } from '../modules/money/types';
import type { DeviceLocale, Settings } from '../modules/settings/types';
import type { Services } from '../services/services';
import { writeStartupFlags } from './startupFlags';

export interface SettingsState {
  settings: Settings;
  locale: DeviceLocale;
  digitGrouping: DigitGrouping;
  dateFormatter: DateFormatter;
  updateSettings(changes: Partial<Settings>): Promise<Settings>;
  reloadSettings(): Promise<Settings>;
  reloadLocale(): void;
}

export async function createSettingsStore(
  repository: SettingsRepository,
  {
    flagStorage,
    systemPreferences,
  }: Pick<Services, 'flagStorage' | 'systemPreferences'>,
) {
  const initialSettings = await repository.getSettings();
  writeStartupFlags(flagStorage, initialSettings);

  function readLocale() {
    const locale = systemPreferences.getLocale();
    return {
      locale,
      digitGrouping: readDigitGrouping(locale.languageTag),
      dateFormatter: createDateFormatter(locale),
    };
  }

  return createStore<SettingsState>(set => {
    function publishSettings(settings: Settings) {
      set({ settings });
      writeStartupFlags(flagStorage, settings);
      return settings;
    }
    return {
      settings: initialSettings,
      ...readLocale(),
      updateSettings: changes =>
        repository.updateSettings(changes).then(publishSettings),
      reloadSettings: () => repository.getSettings().then(publishSettings),
      reloadLocale: () => set(readLocale()),
    };
  });
}
