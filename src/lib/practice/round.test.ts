import seedrandom from "seedrandom";

import { createEntry, createSavedWord } from "@/test/factories";

import { countWordsToUnlock, selectRoundWords } from "./round";

function createCandidate(name, lang, lapses = 0) {
  const entry = createEntry(name, { lang });
  return { word: createSavedWord(entry, { lapses }), summary: entry };
}

it.each([
  ["tones", ["en", "en"], 1],
  ["tones", ["vi"], 0],
  ["typing", [], 1],
  ["cloze", ["zh", "zh", "zh", "en"], 1],
  ["matching", ["zh", "vi", "en", "en"], 0],
])("countWordsToUnlock for %s with words in %j is %d", (mode, languages, expectedCount) => {
  const candidates = languages.map((lang, index) => createCandidate(`word ${index}`, lang));

  expect(countWordsToUnlock(mode, candidates)).toBe(expectedCount);
});

it("selectRoundWords favors a word with more lapses", () => {
  const candidates = [createCandidate("easy", "en"), createCandidate("hard", "en", 4)];
  const random = seedrandom("round");

  const firstWords = Array.from(
    { length: 1000 },
    () => selectRoundWords("typing", candidates, random)[0],
  );

  expect(firstWords.filter(({ card }) => card.lapses > 0).length / 1000).toBeCloseTo(0.9, 1);
});
