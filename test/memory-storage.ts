import type { KeyValueStorage } from "@/src/lib/data/record-storage";

/** AsyncStorage in memory, with a capacity that a test can lower. */
export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  capacityBytes = Infinity;
  writtenByteCount = 0;

  get usedBytes() {
    return countBytes([...this.values]);
  }

  getAllKeys = async () => [...this.values.keys()];

  multiGet = async (keys) => keys.map((key) => [key, this.values.get(key) ?? null]);

  multiSet = async (pairs) => {
    const byteCount = countBytes(pairs);
    if (this.capacityBytes < Infinity && this.usedBytes + byteCount > this.capacityBytes) {
      throw new Error("database or disk is full");
    }
    this.writtenByteCount += byteCount;
    pairs.forEach(([key, value]) => this.values.set(key, value));
  };

  multiRemove = async (keys) => {
    keys.forEach((key) => this.values.delete(key));
  };

  /** Overwrites the record whose key ends with `keySuffix`. */
  corruptRecord(keySuffix: string, value = '{"trunca') {
    const key = [...this.values.keys()].find((candidate) => candidate.endsWith(keySuffix));
    if (key === undefined) {
      throw new Error(`No key ends with ${keySuffix}.`);
    }
    this.values.set(key, value);
  }
}

function countBytes(pairs: [string, string][]) {
  return pairs.reduce((total, [key, value]) => total + Buffer.byteLength(key + value), 0);
}
