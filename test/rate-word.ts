import { randomUUID } from "node:crypto";

import type { Rating } from "@/src/lib/api/generated";
import type { AccountStore } from "@/src/lib/data/account-store";
import { createReviewChange } from "@/src/lib/data/create-changes";

import { NOW, TIME_ZONE } from "./factories";

/** Queues a review as the Review screen does, and returns the change. */
export async function rateWord(
  store: AccountStore,
  entryId: string,
  rating: Rating,
  clock = { now: NOW, timeZone: TIME_ZONE },
) {
  const change = createReviewChange(
    randomUUID(),
    store.getSnapshot().savedWords.get(entryId),
    rating,
    clock,
  );
  await store.enqueueChange(change);
  return change;
}
