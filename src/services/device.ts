import type { DeviceLocale } from '../modules/settings/types';

/** Synchronous storage for the flags that are needed before SQLite is open. */
export interface FlagStorage {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
}

export type HapticEffect = 'selection' | 'success' | 'warning' | 'error';

export interface Haptics {
  triggerEffect(effect: HapticEffect): void;
}

export interface SystemPreferences {
  getLocale(): DeviceLocale;
  /** A React hook: the system text size as a multiple of the default. */
  useFontScale(): number;
}
