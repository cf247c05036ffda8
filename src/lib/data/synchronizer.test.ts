import { BANK_EN, BANK_ZH } from "@/test/entries";
import { createSavedWord, createSyncPage, NOW, PROFILE, TODAY } from "@/test/factories";
import { createErrorReply, FakeServer, readBody } from "@/test/fake-server";
import { MemoryStorage } from "@/test/memory-storage";
import { rateWord } from "@/test/rate-word";

import { createSaveChange } from "./create-changes";
import { openAccount } from "./open-account";

const onChangesRejected = jest.fn();

let server;
let store;
let synchronizer;

beforeEach(async () => {
  server = new FakeServer({ savedWords: [createSavedWord(BANK_ZH)] });
  ({ store, synchronizer } = await openAccount({
    services: { server: server.connection, storage: new MemoryStorage() },
    profile: PROFILE,
    token: "token",
    onUnauthorized() {},
    onChangesRejected,
  }));
  await store.applySyncPage(server.createFullPage());
});

function saveEnglishWord() {
  return store.enqueueChange(createSaveChange(store.getSnapshot(), BANK_EN.id, null, NOW));
}

it("sends changes in order, then pulls", async () => {
  await rateWord(store, BANK_ZH.id, "good");
  await saveEnglishWord();
  await rateWord(store, BANK_EN.id, "good");

  await synchronizer.synchronize();

  expect(server.listRequests()).toEqual([
    "POST /reviews/batch",
    `PUT /saved-words/${BANK_EN.id}`,
    "POST /reviews/batch",
    "GET /sync?cursor=cursor",
  ]);
});

it("splits a long queue into batches of 500 reviews", async () => {
  for (let index = 0; index < 501; index++) {
    await rateWord(store, BANK_ZH.id, "again");
  }

  await synchronizer.synchronize();

  expect(server.http.history.post.map((request) => readBody(request).length)).toEqual([500, 1]);
});

it("counts a review once after it has synced", async () => {
  await rateWord(store, BANK_ZH.id, "good");

  await synchronizer.synchronize();

  expect(store.getSnapshot().reviewCounts).toEqual({ [TODAY]: 1 });
  expect(store.queue.listChanges()).toEqual([]);
});

it.each([
  ["a timeout", (handler) => handler.timeout()],
  ["a 500", (handler) => handler.reply(...createErrorReply(500, "internal_error"))],
  ["a 429", (handler) => handler.reply(429)],
  ["a 401", (handler) => handler.reply(...createErrorReply(401, "unauthorized"))],
  ["a proxy's 404", (handler) => handler.reply(404, "<h1>Not Found</h1>")],
])("keeps the queue after %s", async (_description, setReply) => {
  await rateWord(store, BANK_ZH.id, "good");
  setReply(server.http.onPost(/reviews/));

  await expect(synchronizer.synchronize()).rejects.toThrow();

  expect(store.queue.unsentCount).toBe(1);
});

it("still shows a sent change when the pull fails", async () => {
  await saveEnglishWord();
  server.http.onGet(/sync/).networkError();

  await expect(synchronizer.synchronize()).rejects.toThrow();

  expect(store.getSnapshot().savedWords.has(BANK_EN.id)).toBe(true);
});

it("drops and reports a change that the server rejects permanently", async () => {
  await saveEnglishWord();
  server.http.onPut(/saved-words/).reply(...createErrorReply(404, "not_found"));

  await synchronizer.synchronize();

  expect(store.getSnapshot().savedWords.has(BANK_EN.id)).toBe(false);
  expect(onChangesRejected.mock.calls).toEqual([[1]]);
});

it("drops only the malformed review of a refused batch", async () => {
  for (const rating of ["good", "hard", "good"]) {
    await rateWord(store, BANK_ZH.id, rating);
  }
  server.http.onPost(/reviews/).reply((request) => {
    const hasMalformedRow = readBody(request).some((review) => review.rating === "hard");
    return hasMalformedRow ? createErrorReply(422, "invalid_request") : [200, { results: [] }];
  });

  await synchronizer.synchronize();

  expect(onChangesRejected.mock.calls).toEqual([[1]]);
});

it("pulls until the last page", async () => {
  const pages = [
    createSyncPage({ cursor: "second", hasMore: true }),
    createSyncPage({ cursor: "third" }),
  ];
  server.http.onGet(/sync/).reply(() => [200, pages.shift()]);

  await synchronizer.synchronize();

  expect(server.listRequests()).toEqual(["GET /sync?cursor=cursor", "GET /sync?cursor=second"]);
});

it("pulls everything when the server refuses the cursor", async () => {
  const replies = [createErrorReply(422, "invalid_request"), [200, createSyncPage()]];
  server.http.onGet(/sync/).reply(() => replies.shift());

  await synchronizer.synchronize();

  expect(server.listRequests()).toEqual(["GET /sync?cursor=cursor", "GET /sync"]);
});

it("fetches the missing entry of a saved word", async () => {
  server.http.onGet(/sync/).reply(200, createSyncPage({ savedWords: [createSavedWord(BANK_EN)] }));

  await synchronizer.synchronize();

  expect(await store.readEntries([BANK_EN.id])).toEqual([BANK_EN]);
});
