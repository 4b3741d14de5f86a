import { createMMKV } from 'react-native-mmkv';
import type { FlagStorage } from '../device';

export function createNativeFlagStorage(): FlagStorage {
  const storage = createMMKV();
  return {
    getString: key => storage.getString(key),
    setString: (key, value) => storage.set(key, value),
  };
}
