import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '@domain/system/system-ports';

/** AsyncStorage rejects an empty batch, so each method skips the call for one. */
export function createAsyncStorageKeyValueStore(): KeyValueStore {
  return {
    async getItems(keys) {
      if (keys.length === 0) return [];
      const valuesByKey = new Map(await AsyncStorage.multiGet(keys));
      return keys.map((key) => valuesByKey.get(key) ?? null);
    },
    async setItems(items) {
      if (items.length > 0) await AsyncStorage.multiSet(items);
    },
    async removeItems(keys) {
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
    listKeys: () => AsyncStorage.getAllKeys(),
  };
}
