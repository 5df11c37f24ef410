import AsyncStorage from '@react-native-async-storage/async-storage';

import type { FlagStorage } from './Services';

export const flagStorage: FlagStorage = {
  getFlag: (key) => AsyncStorage.getItem(key),
  setFlag: (key, value) => AsyncStorage.setItem(key, value),
  clearFlags: () => AsyncStorage.clear(),
};
