import fc from "fast-check";

import { createEntry } from "@/test/factories";

import { KeyPrefixIndex } from "./key-prefix-index";

const words = fc.string({
  unit: fc.constantFrom("a", "b", "ế", "银", "𠮷"),
  minLength: 1,
  maxLength: 4,
});

function findHeadwords(indexedEntries, cachedEntries, prefixes) {
  const index = new KeyPrefixIndex();
  indexedEntries.forEach((entry) => index.addEntry(entry));
  const summaries = new Map(cachedEntries.map((entry) => [entry.id, entry]));
  return index.findEntries(summaries, prefixes).map((entry) => entry.headword);
}

it("finds the same entries as a scan of every key", () => {
  fc.assert(
    fc.property(fc.uniqueArray(words), fc.array(words), (headwords, prefixes) => {
      const entries = headwords.map((headword) => createEntry(headword));
      const expectedHeadwords = headwords.filter((headword) =>
        prefixes.some((prefix) => headword.startsWith(prefix)),
      );

      expect(findHeadwords(entries, entries, prefixes).sort()).toEqual(expectedHeadwords.sort());
    }),
  );
});

it("omits an entry that has been evicted", () => {
  const [bank, banker] = [createEntry("bank"), createEntry("banker")];

  expect(findHeadwords([bank, banker], [banker], ["ban"])).toEqual(["banker"]);
});
