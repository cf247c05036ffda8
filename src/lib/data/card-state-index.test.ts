import { createEntry, createSavedWord, createSearchKey } from "@/test/factories";

import { EMPTY_CARD_STATE_INDEX, findCardState, updateCardStateIndex } from "./card-state-index";

const LEAVE = createEntry("leave", {
  searchKeys: [createSearchKey("left", "spelling", { isWrittenForm: true })],
});
const LEFT = createEntry("left");
const OTHER_ENTRIES = Array.from({ length: 300 }, (_, index) => createEntry(`word${index}`));
const LEFT_IN_TEXT = { text: "Left", key: "left", lang: "en" };

/** Every card is new but that of `LEFT`, which is in review. */
function createSnapshot(savedEntries, cachedEntries = savedEntries) {
  const words = [...OTHER_ENTRIES, ...savedEntries].map((entry) =>
    createSavedWord(entry, { state: entry === LEFT ? "review" : "new" }),
  );
  return {
    savedWords: new Map(words.map((word) => [word.entryId, word])),
    entrySummaries: new Map([...OTHER_ENTRIES, ...cachedEntries].map((entry) => [entry.id, entry])),
  };
}

function buildIndex(...snapshots) {
  return snapshots.reduce(updateCardStateIndex, EMPTY_CARD_STATE_INDEX);
}

it("is kept when an unsaved entry is cached", () => {
  const snapshot = createSnapshot([LEAVE]);
  const index = buildIndex(snapshot);
  const entrySummaries = new Map(snapshot.entrySummaries).set(LEFT.id, LEFT);

  expect(updateCardStateIndex(index, { ...snapshot, entrySummaries })).toBe(index);
});

it("adds a saved word without rebuilding its base", () => {
  const index = buildIndex(createSnapshot([]));

  const updatedIndex = updateCardStateIndex(index, createSnapshot([LEAVE]));

  expect(findCardState(updatedIndex, LEFT_IN_TEXT)).toBe("new");
  expect(updatedIndex.base).toBe(index.base);
});

it("omits a deleted word", () => {
  const index = buildIndex(createSnapshot([LEAVE]), createSnapshot([], [LEAVE]));

  expect(findCardState(index, LEFT_IN_TEXT)).toBeUndefined();
});

it("finds a saved word whose entry arrives later", () => {
  const index = buildIndex(createSnapshot([LEAVE], []), createSnapshot([LEAVE]));

  expect(findCardState(index, LEFT_IN_TEXT)).toBe("new");
});

it.each([LEAVE, LEFT])("prefers a headword to a form if $headword was saved first", (entry) => {
  const index = buildIndex(createSnapshot([entry]), createSnapshot([LEAVE, LEFT]));

  expect(findCardState(index, LEFT_IN_TEXT)).toBe("review");
});
