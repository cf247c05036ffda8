import { AccountStore } from "@/src/lib/data/account-store";

import storedRecords from "./cases/device-format-1.json";
import { BANK_ZH } from "./entries";
import { PROFILE } from "./factories";
import { MemoryStorage } from "./memory-storage";

// The fixture is what release 1.0 wrote. If a test here fails, add a migration; never edit the fixture.
describe("data stored in format 1", () => {
  let store;

  beforeEach(async () => {
    const storage = new MemoryStorage();
    await storage.multiSet(
      Object.entries(storedRecords).map(([key, value]) => [key, JSON.stringify(value)]),
    );
    store = await AccountStore.load(storage, PROFILE);
  });

  it("keeps every kind of queued change", () => {
    expect(store.queue.listChanges().map(({ type }) => type)).toEqual([
      "saveWord",
      "deleteWord",
      "addReview",
      "undoReview",
      "addLookup",
      "updateProfile",
      "replaceReminderSetting",
      "registerPushToken",
    ]);
  });

  it("keeps the replica without a full pull", () => {
    expect(store.syncCursor).toBe("cursor");
    expect([...store.getSnapshot().savedWords.keys()]).toEqual([BANK_ZH.id]);
  });

  it("keeps the cached entries", async () => {
    expect(await store.readEntries([BANK_ZH.id])).toMatchObject([{ headword: "银行" }]);
  });
});
