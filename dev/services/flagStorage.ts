import type { FlagStorage } from '../../src/services/device';
import { readStartupFlags } from '../../src/store/startupFlags';

const KEY_PREFIX = 'flag:';

/** Also applies the app's theme flag to the frame and the panel. */
export function createFlagStorage(): FlagStorage {
  const flagStorage: FlagStorage = {
    getString: key => localStorage.getItem(KEY_PREFIX + key) ?? undefined,
    setString(key, value) {
      localStorage.setItem(KEY_PREFIX + key, value);
      applyTheme();
    },
  };

  function applyTheme() {
    document.documentElement.dataset.theme =
      readStartupFlags(flagStorage).theme;
  }

  applyTheme();
  return flagStorage;
}
