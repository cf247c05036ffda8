import type { Entry } from "@/src/lib/api/generated";

type KeyedEntry = Pick<Entry, "searchKeys">;

const KEY_SEPARATOR = "\n";

/** One string search for each entry is several times faster than one comparison for each key. */
const joinedKeysByEntry = new WeakMap<KeyedEntry, string>();

/** Returns a predicate that tells whether any key of an entry starts with any of `prefixes`. */
export function createKeyPrefixFilter(prefixes: string[]): (entry: KeyedEntry) => boolean {
  const patterns = prefixes.map((prefix) => KEY_SEPARATOR + prefix);
  return (entry) => {
    const joinedKeys = getJoinedKeys(entry);
    return patterns.some((pattern) => joinedKeys.includes(pattern));
  };
}

function getJoinedKeys(entry: KeyedEntry): string {
  let joinedKeys = joinedKeysByEntry.get(entry);
  if (joinedKeys === undefined) {
    joinedKeys = entry.searchKeys.map(({ key }) => KEY_SEPARATOR + key).join("");
    joinedKeysByEntry.set(entry, joinedKeys);
  }
  return joinedKeys;
}
