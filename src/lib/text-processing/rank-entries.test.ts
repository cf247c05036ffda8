import { createEntry, createSearchKey } from "@/test/factories";

import { rankEntries } from "./rank-entries";

const ENTRIES = [
  createEntry("banker"),
  createEntry("银行", { lang: "zh", searchKeys: [createSearchKey("bank", "equivalent")] }),
  createEntry("bank"),
  createEntry("bán", {
    lang: "vi",
    searchKeys: [createSearchKey("ban", "spelling", { score: 1 })],
  }),
  createEntry("bàn", {
    lang: "vi",
    searchKeys: [createSearchKey("ban", "spelling", { score: 2 })],
  }),
  createEntry("半", { lang: "zh", searchKeys: [createSearchKey("ban"), createSearchKey("ban4")] }),
];

it.each([
  ["a headword, then an equivalent, then a prefix", "bank", ["bank", "银行", "banker"]],
  ["the typed diacritics first", "bán", ["bán", "bàn", "半"]],
  ["the target language, then the more common word", "ban", ["半", "bàn", "bán"]],
  ["nothing for punctuation", "%", []],
])("rankEntries lists %s", (_description, query, expectedHeadwords) => {
  const headwords = rankEntries(ENTRIES, query, "zh").map((entry) => entry.headword);

  expect(headwords.slice(0, 3)).toEqual(expectedHeadwords);
});
