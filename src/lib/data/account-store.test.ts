import { BANK_EN, BANK_ZH } from "@/test/entries";
import {
  createEntry,
  createId,
  createSavedWord,
  createSyncPage,
  getInstantAfter,
  NOW,
  PROFILE,
  TODAY,
} from "@/test/factories";
import { MemoryStorage } from "@/test/memory-storage";
import { rateWord } from "@/test/rate-word";

import { AccountStore, MAX_UNPINNED_ENTRY_COUNT } from "./account-store";
import { createDeleteChange, createSaveChange } from "./create-changes";
import { StorageWriteError } from "./record-storage";

const SAVED_WORD = createSavedWord(BANK_ZH, { state: "review", intervalDays: 10 });
const FIRST_PAGE = createSyncPage({ savedWords: [SAVED_WORD], entries: [BANK_ZH] });

let storage;
let store;

function reloadStore() {
  return AccountStore.load(storage, PROFILE);
}

function getCard(accountStore) {
  return accountStore.getSnapshot().savedWords.get(BANK_ZH.id)?.card;
}

async function cacheEntries(entryCount) {
  for (let index = 0; index < entryCount; index++) {
    jest.advanceTimersByTime(1);
    await store.cacheEntry(createEntry(`word ${index}`));
  }
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  storage = new MemoryStorage();
  store = await reloadStore();
  await store.applySyncPage(FIRST_PAGE);
});

describe("queued changes", () => {
  it("survive a restart in order", async () => {
    for (let index = 0; index < 12; index++) {
      await rateWord(store, BANK_ZH.id, "hard");
    }
    storage.getAllKeys = async () => [...storage.values.keys()].sort();

    expect((await reloadStore()).getSnapshot()).toEqual(store.getSnapshot());
  });

  it("are all stored when made at the same time", async () => {
    await Promise.all([
      rateWord(store, BANK_ZH.id, "good"),
      store.enqueueChange(createSaveChange(store.getSnapshot(), BANK_EN.id, null, NOW)),
    ]);

    expect((await reloadStore()).queue.unsentCount).toBe(2);
  });

  it("are not overwritten by a pull", async () => {
    await rateWord(store, BANK_ZH.id, "again");

    await store.applySyncPage(FIRST_PAGE);

    expect(getCard(store).state).toBe("relearning");
  });

  it("are not shown if they cannot be stored", async () => {
    storage.capacityBytes = 0;

    await expect(rateWord(store, BANK_ZH.id, "good")).rejects.toThrow(StorageWriteError);

    expect(getCard(store)).toEqual(SAVED_WORD.card);
  });

  it("are stored at the expense of a full cache", async () => {
    await cacheEntries(5);
    storage.capacityBytes = storage.usedBytes;

    await rateWord(store, BANK_ZH.id, "good");

    expect(store.queue.unsentCount).toBe(1);
    expect([...store.getSnapshot().entrySummaries.keys()]).toEqual([BANK_ZH.id]);
  });

  it("restore the card when a deleted word is saved again", async () => {
    await store.enqueueChange(createDeleteChange(store.getSnapshot(), BANK_ZH.id, NOW));

    await store.enqueueChange(createSaveChange(store.getSnapshot(), BANK_ZH.id, null, NOW));

    expect(getCard(store)).toEqual(SAVED_WORD.card);
  });

  it("are not dated before the change that they replace", () => {
    const slowClockTime = new Date(getInstantAfter({ days: -1 }));

    const change = createDeleteChange(store.getSnapshot(), BANK_ZH.id, slowClockTime);

    expect(change.changedAt).toBe(SAVED_WORD.changedAt);
  });

  it("keep a review on its day after a flight from Hanoi to Los Angeles", async () => {
    await rateWord(store, BANK_ZH.id, "good", { now: NOW, timeZone: "Asia/Ho_Chi_Minh" });

    const now = new Date(getInstantAfter({ days: 2 }));
    await rateWord(store, BANK_ZH.id, "good", { now, timeZone: "America/Los_Angeles" });

    expect(store.getSnapshot().reviewCounts).toEqual({ [TODAY]: 1, "2027-03-11": 1 });
  });
});

describe("the entry cache", () => {
  it("evicts the oldest entry past its limit", async () => {
    await cacheEntries(MAX_UNPINNED_ENTRY_COUNT + 1);

    const entries = await store.readEntries([createEntry("word 0").id, createEntry("word 1").id]);

    expect(entries.map((entry) => entry.headword)).toEqual(["word 1"]);
  });

  it("never evicts the entry of a saved word", async () => {
    await cacheEntries(MAX_UNPINNED_ENTRY_COUNT + 1);

    expect(await store.readEntries([BANK_ZH.id])).toEqual([BANK_ZH]);
  });
});

describe("stored records", () => {
  it.each([
    ["words/0", '{"trunca'],
    ["words/0", '{"index":0,"items":[{}]}'],
    ["summaries/0", "null"],
    ["cursor", ""],
  ])("lose no queued change when %s is corrupt (%s)", async (keySuffix, value) => {
    await rateWord(store, BANK_ZH.id, "good");
    storage.corruptRecord(keySuffix, value);

    expect((await reloadStore()).queue.listChanges()).toEqual(store.queue.listChanges());
  });

  it("cause a full pull after a card is corrupt", async () => {
    storage.corruptRecord("words/0");

    expect((await reloadStore()).syncCursor).toBeUndefined();
  });

  it("keep the old cursor when a page cannot be stored", async () => {
    storage.capacityBytes = storage.usedBytes + 100;
    const page = createSyncPage({ savedWords: [createSavedWord(BANK_EN)], cursor: "next" });

    await expect(store.applySyncPage(page)).rejects.toThrow(StorageWriteError);

    expect((await reloadStore()).syncCursor).toBe(FIRST_PAGE.cursor);
  });

  it("stay far below Android's 2 MB row limit with 10,000 cards", async () => {
    const entries = Array.from({ length: 10_000 }, (_, index) => createEntry(`word ${index}`));

    await store.applySyncPage(
      createSyncPage({ entries, savedWords: entries.map((entry) => createSavedWord(entry)) }),
    );

    expect(Math.max(...Array.from(storage.values.values(), (value) => value.length))).toBeLessThan(
      10_000,
    );
  });

  it("are invisible to another account", async () => {
    const otherStore = await AccountStore.load(storage, {
      ...PROFILE,
      id: createId("other learner"),
    });

    expect(otherStore.getSnapshot()).toMatchObject({
      savedWords: new Map(),
      entrySummaries: new Map(),
    });
  });

  it("stay removed when a reply arrives after sign-out", async () => {
    await store.destroy();

    await store.applySyncPage(FIRST_PAGE);

    expect(storage.values.size).toBe(0);
  });
});
