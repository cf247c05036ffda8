import type { AsyncStorageStatic } from "@react-native-async-storage/async-storage";
import * as v from "valibot";

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  "getAllKeys" | "multiGet" | "multiSet" | "multiRemove"
>;

/** A release that changes the shape of a record raises this and migrates the earlier keys. */
const FORMAT_VERSION = 1;

/** AsyncStorage's `multiGet` deduplicates its keys in quadratic time. */
const READ_BATCH_SIZE = 200;

export class StorageWriteError extends Error {}

/** Validated JSON records under one key namespace. */
export class RecordStorage {
  /** Whether a read has skipped a record that was not valid JSON or did not match its schema. */
  hasCorruptRecord = false;

  private readonly prefix: string;
  private isDestroyed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    namespace: string,
  ) {
    this.prefix = `v${FORMAT_VERSION}/${namespace}/`;
  }

  async readRecord<Value>(
    key: string,
    schema: v.GenericSchema<unknown, Value>,
  ): Promise<Value | undefined> {
    const [record] = await this.readRecords([key], schema);
    return record;
  }

  /** Returns the records of `keys`, without those that are missing or corrupt. */
  async readRecords<Value>(
    keys: string[],
    schema: v.GenericSchema<unknown, Value>,
  ): Promise<Value[]> {
    const jsonSchema = v.pipe(v.string(), v.parseJson(), schema);
    const records: Value[] = [];
    for (let index = 0; index < keys.length; index += READ_BATCH_SIZE) {
      for (const json of await this.readValues(keys.slice(index, index + READ_BATCH_SIZE))) {
        const result = v.safeParse(jsonSchema, json);
        if (result.success) {
          records.push(result.output);
        } else {
          this.hasCorruptRecord = true;
        }
      }
    }
    return records;
  }

  async listKeys(keyPrefix = ""): Promise<string[]> {
    const storageKeys = await this.storage.getAllKeys();
    return storageKeys
      .filter((storageKey) => storageKey.startsWith(this.prefix + keyPrefix))
      .map((storageKey) => storageKey.slice(this.prefix.length));
  }

  /** Each record is written atomically, but on iOS the whole list is not. */
  async writeRecords(records: [key: string, value: unknown][]): Promise<void> {
    if (records.length === 0 || this.isDestroyed) {
      return;
    }
    try {
      await this.storage.multiSet(
        records.map(([key, value]) => [this.prefix + key, JSON.stringify(value)]),
      );
    } catch (cause) {
      throw new StorageWriteError(
        `Writing ${records.length} records under ${this.prefix} failed.`,
        { cause },
      );
    }
  }

  async removeRecords(keys: string[]): Promise<void> {
    if (keys.length > 0) {
      await this.storage.multiRemove(keys.map((key) => this.prefix + key));
    }
  }

  /** Removes every record and ignores later writes, such as those of a request still in flight. */
  async destroy(): Promise<void> {
    this.isDestroyed = true;
    await this.removeRecords(await this.listKeys());
  }

  private async readValues(keys: string[]): Promise<string[]> {
    const pairs = await this.storage.multiGet(keys.map((key) => this.prefix + key));
    return pairs.flatMap(([, value]) => value ?? []);
  }
}
