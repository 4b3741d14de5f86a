import type { Settings } from '../../modules/settings/types';
import { useRuntime } from '../shared/contexts';
import { useWriteRunner } from '../shared/useWriteRunner';

export function useUpdatePreferences() {
  const { updateSettings } = useRuntime().settingsStore.getState();
  const runWrite = useWriteRunner();
  return (changes: Partial<Settings>) => runWrite(updateSettings(changes));
}
