import AsyncStorage from '@react-native-async-storage/async-storage';

import type { FlagStorage } from './Services';

export const flagStorage: FlagStorage = {
  getFlag: (key) => AsyncStorage.getItem(key),
  setFlag: (key, value) => AsyncStorage.setItem(key, value),

  // `AsyncStorage.clear` is unsuitable: on iOS it rejects when nothing has been stored yet.
  async clearFlags() {
    const keys = await AsyncStorage.getAllKeys();
    await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
  },
};
