import type { KeyValueStorage } from '@/services/storage';
import type { TokenStorage } from '@/services/tokenStorage';

/** A plain object, or the browser's `localStorage`. */
export type TextRecord = Record<string, string>;

export function createFakeStorage(record: TextRecord): KeyValueStorage {
  const listKeys = (keyPrefix: string): string[] =>
    Object.keys(record).filter((key) => key.startsWith(keyPrefix));
  const readValue = <Value>(key: string): Value => JSON.parse(record[key] ?? 'null');

  async function removeValues(keys: string[]): Promise<void> {
    for (const key of keys) delete record[key];
  }

  return {
    getValue: async (key) => readValue(key),
    listValues: async <Value>(keyPrefix: string) => listKeys(keyPrefix).map(readValue<Value>),
    async setValues(valuesByKey) {
      for (const [key, value] of Object.entries(valuesByKey)) record[key] = JSON.stringify(value);
    },
    removeValues,
    removeValuesByPrefix: (keyPrefix) => removeValues(listKeys(keyPrefix)),
  };
}

export function createFakeTokenStorage(record: TextRecord): TokenStorage {
  return {
    getToken: async () => record.keychainToken ?? null,
    async setToken(token) {
      record.keychainToken = token;
    },
    async deleteToken() {
      delete record.keychainToken;
    },
  };
}
