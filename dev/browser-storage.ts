import type { KeyValueStorage } from "@/src/lib/data/record-storage";
import { delMany, getMany, keys as listKeys, setMany } from "idb-keyval";

/** AsyncStorage on IndexedDB. Its own web build uses localStorage, which holds only 5 MB. */
export const browserStorage: KeyValueStorage = {
  getAllKeys: () => listKeys<string>(),
  multiSet: (pairs) => setMany(pairs.map(([key, value]) => [key, value])),
  multiRemove: (keys) => delMany([...keys]),

  async multiGet(keys) {
    const values = await getMany<string>([...keys]);
    return keys.map((key, index) => [key, values[index] ?? null]);
  },
};
