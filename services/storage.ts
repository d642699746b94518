import AsyncStorage from '@react-native-async-storage/async-storage';

/** Stores JSON values. Android cannot read back a value above 2 MB, so keep each one small. */
export interface KeyValueStorage {
  getValue<Value>(key: string): Promise<Value | null>;
  /** Returns the values of every key that starts with `keyPrefix`, in no particular order. */
  listValues<Value>(keyPrefix: string): Promise<Value[]>;
  setValues(valuesByKey: Record<string, unknown>): Promise<void>;
  removeValues(keys: string[]): Promise<void>;
  removeValuesByPrefix(keyPrefix: string): Promise<void>;
}

export const deviceStorage: KeyValueStorage = {
  getValue: async (key) => JSON.parse((await AsyncStorage.getItem(key)) ?? 'null'),
  async listValues(keyPrefix) {
    // AsyncStorage.multiGet merges concurrent calls, so one unreadable value would fail them all.
    const texts = await Promise.all(
      (await listKeys(keyPrefix)).map((key) => AsyncStorage.getItem(key)),
    );
    return texts.filter((text) => text !== null).map((text) => JSON.parse(text));
  },
  async setValues(valuesByKey) {
    const entries = Object.entries(valuesByKey);
    if (entries.length === 0) return;
    await AsyncStorage.multiSet(entries.map(([key, value]) => [key, JSON.stringify(value)]));
  },
  removeValues,
  removeValuesByPrefix: async (keyPrefix) => removeValues(await listKeys(keyPrefix)),
};

async function removeValues(keys: string[]): Promise<void> {
  // AsyncStorage rejects an empty list on Android.
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

async function listKeys(keyPrefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
}
