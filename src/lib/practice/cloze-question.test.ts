import seedrandom from "seedrandom";

import { ANIMALS_EN, BANK_ZH, createExample } from "@/test/entries";
import { createEntry, createSearchKey, createSense, createTestStudyWord } from "@/test/factories";

import { createClozeQuestion } from "./cloze-question";

const [CAT, ...OTHER_ANIMALS] = ANIMALS_EN;

function createQuestion(entry, otherEntries) {
  const pool = [entry, ...otherEntries].map((poolEntry) => createTestStudyWord(poolEntry));
  return createClozeQuestion(pool[0], pool, seedrandom("cloze"));
}

it.each([
  ["art", "Art is no party.", "_ is no party."],
  ["go", "She went home, so I go too.", "She _ home, so I _ too."],
  ["e-mail", "Send an e-mail.", "Send an _."],
  ["can", "I can't swim.", undefined],
  ["give up", "He gave it up.", undefined],
])("blanks %s in %j", (headword, text, expectedText) => {
  const entry = createEntry(headword, {
    senses: [createSense(headword, { examples: [createExample(text, {})] })],
    searchKeys: ["went", "e mail"].map((key) =>
      createSearchKey(key, "spelling", { isWrittenForm: true }),
    ),
  });

  expect(createQuestion(entry, ANIMALS_EN)?.textParts.join("_")).toBe(expectedText);
});

it.each([
  [
    "a word that lists it as a synonym",
    createEntry("kitty", { relations: [{ kind: "synonym", text: "cat" }] }),
  ],
  ["a word with the same translation", createEntry("feline", { senses: CAT.senses })],
  ["a word of another language", BANK_ZH],
])("does not take %s as a distractor", (_description, unsuitableEntry) => {
  expect(createQuestion(CAT, [unsuitableEntry, ...OTHER_ANIMALS.slice(1)])).toBeUndefined();
});

it("offers the word among three distractors", () => {
  const { options } = createQuestion(CAT, OTHER_ANIMALS);

  expect(options.map(({ entry }) => entry.headword).sort()).toEqual(["bird", "cat", "dog", "fish"]);
});
