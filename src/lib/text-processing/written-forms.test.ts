import { ENTRIES } from "@/test/entries";
import { createEntry, createSearchKey } from "@/test/factories";

import { indexWrittenForms } from "./written-forms";

const LEAVE = createEntry("leave", {
  searchKeys: [createSearchKey("left", "spelling", { isWrittenForm: true })],
});
const INDEXED_ENTRIES = [
  ...ENTRIES,
  LEAVE,
  createEntry("left"),
  createEntry("May"),
  createEntry("may"),
];

it.each([
  ["銀行", "zh", "银行"],
  ["Banks", "en", "bank"],
  ["Left", "en", "left"],
  ["May", "en", "May"],
  ["duong", "vi", undefined],
  ["bank", "zh", undefined],
])("indexWrittenForms resolves %s in %s to %s", (text, lang, expectedHeadword) => {
  expect(indexWrittenForms(INDEXED_ENTRIES, lang)(text)?.headword).toBe(expectedHeadword);
});
