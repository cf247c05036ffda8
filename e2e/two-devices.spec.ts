import { expect, test } from "@playwright/test";
import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import seedrandom from "seedrandom";

import { createDeleteChange, createSaveChange } from "@/src/lib/data/create-changes";
import { RATINGS } from "@/src/lib/scheduling/schedule-card";
import { rateWord } from "@/test/rate-word";

import { createAccount, fetchEntry, fetchServerState } from "./support/accounts";
import { listReviewLogs } from "./support/database";
import { SimulatedDevice } from "./support/simulated-device";

const HEADWORDS = ["银行", "旅行", "谢谢", "东西", "打"];
const STEP_COUNT = 300;

/** Runs random actions on `devices`, and returns the ids of the reviews that were made and not undone. */
async function simulateLearner(devices, entryIds, pickRandom) {
  const reviewsByDevice = new Map(devices.map((device) => [device, []]));

  async function reviewWord({ device, store, entryId, now }) {
    if (store.getSnapshot().savedWords.has(entryId)) {
      const clock = { now, timeZone: "Asia/Saigon" };
      reviewsByDevice.get(device).push(await rateWord(store, entryId, pickRandom(RATINGS), clock));
    } else {
      await store.enqueueChange(createSaveChange(store.getSnapshot(), entryId, null, now));
    }
  }

  async function undoReview({ device, store }) {
    const review = reviewsByDevice.get(device).pop();
    if (review) {
      await store.enqueueChange({ ...review, type: "undoReview" });
    }
  }

  async function deleteWord({ store, entryId, now }) {
    if (store.getSnapshot().savedWords.has(entryId)) {
      await store.enqueueChange(createDeleteChange(store.getSnapshot(), entryId, now));
    }
  }

  const actions = [
    ...Array(8).fill(reviewWord),
    ...Array(4).fill(({ device }) => device.trySynchronize()),
    undoReview,
    deleteWord,
    ({ device }) => device.restart(),
    ({ store }) =>
      store.enqueueChange({
        type: "updateProfile",
        fields: { uiLang: pickRandom(["en", "vi", "zh"]) },
      }),
  ];

  const startTime = Date.now() - 30 * millisecondsInDay;
  for (let step = 0; step < STEP_COUNT; step++) {
    const device = pickRandom(devices);
    const now = new Date(startTime + step * millisecondsInHour);
    await pickRandom(actions)({
      device,
      store: device.account.store,
      entryId: pickRandom(entryIds),
      now,
    });
  }
  return [...reviewsByDevice.values()].flat().map(({ review }) => review.id);
}

for (const seed of ["1", "2", "3"]) {
  test(`two devices converge through lost replies, repeats and restarts (seed ${seed})`, async () => {
    const random = seedrandom(seed);
    const pickRandom = (items) => items[Math.floor(random() * items.length)];
    const { api, profile, token } = await createAccount();
    const entries = await Promise.all(HEADWORDS.map((headword) => fetchEntry(api, headword)));
    const devices = [1, 2].map(() => new SimulatedDevice({ profile, token }, pickRandom));
    await Promise.all(devices.map((device) => device.restart()));

    const expectedReviewIds = await simulateLearner(
      devices,
      entries.map(({ id }) => id),
      pickRandom,
    );
    for (const device of [...devices, ...devices]) {
      device.isNetworkFaulty = false;
      await device.trySynchronize();
    }

    const logs = await listReviewLogs(profile.id);
    expect(logs.map((log) => log.id).sort()).toEqual(expectedReviewIds.sort());

    const serverState = await fetchServerState(api);
    for (const { account, faultCounts, rejectedCount } of devices) {
      const snapshot = account.store.getSnapshot();
      expect(Math.min(...Object.values(faultCounts))).toBeGreaterThan(0);
      expect(rejectedCount).toBe(0);
      expect(snapshot.profile).toEqual(serverState.profile);
      expect(new Set([...snapshot.savedWords.values(), ...snapshot.deletedWords.values()])).toEqual(
        new Set(serverState.savedWords),
      );
      expect(snapshot.reviewCounts).toEqual(
        Object.fromEntries(serverState.reviewDays.map((day) => [day.date, day.reviewCount])),
      );
      expect(Object.values(snapshot.reviewCounts).reduce((total, count) => total + count)).toBe(
        logs.length,
      );
    }
  });
}
