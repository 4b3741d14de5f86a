import { createStore } from 'zustand/vanilla';
import type { SettingsRepository } from '../data/repositories';
import {
  createDateFormatter,
  type DateFormatter,
} from '../modules/dates/dateFormatter';
import { resolveLanguageTag } from '../modules/languages/languages';
import { readDigitGrouping } from '../modules/money/digitGrouping';
import type { DigitGrouping } from '../modules/money/types';
import type { DeviceLocale, Settings } from '../modules/settings/types';
import type { Services } from '../services/services';
import { writeStartupFlags } from './startupFlags';

export interface SettingsState {
  settings: Settings;
  locale: DeviceLocale;
  digitGrouping: DigitGrouping;
  /** Follows the interface language, whereas amounts follow `locale`. */
  dateFormatter: DateFormatter;
  updateSettings(changes: Partial<Settings>): Promise<Settings>;
  reloadSettings(): Promise<Settings>;
  reloadLocale(): void;
}

function deriveState(
  settings: Settings,
  { locale, digitGrouping }: Pick<SettingsState, 'locale' | 'digitGrouping'>,
) {
  const languageTag = resolveLanguageTag(settings.language, locale.languageTag);
  const dateFormatter = createDateFormatter({ ...locale, languageTag });
  return { settings, locale, digitGrouping, dateFormatter };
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
    return { locale, digitGrouping: readDigitGrouping(locale.languageTag) };
  }

  return createStore<SettingsState>((set, get) => {
    function publishSettings(settings: Settings) {
      set(deriveState(settings, get()));
      writeStartupFlags(flagStorage, settings);
      return settings;
    }
    return {
      ...deriveState(initialSettings, readLocale()),
      updateSettings: changes =>
        repository.updateSettings(changes).then(publishSettings),
      reloadSettings: () => repository.getSettings().then(publishSettings),
      reloadLocale: () => set(deriveState(get().settings, readLocale())),
    };
  });
}
