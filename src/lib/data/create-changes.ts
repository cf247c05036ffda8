import type { Rating, SavedWord } from "@/src/lib/api/generated";
import { type Clock, getLocalDate } from "@/src/lib/scheduling/local-date";

import { type AccountState, findWord } from "./account-state";
import type { Change, ReviewChange } from "./changes";

export function createSaveChange(
  state: AccountState,
  entryId: string,
  senseId: string | null,
  now: Date,
): Change {
  return { type: "saveWord", entryId, senseId, changedAt: getChangedAt(state, entryId, now) };
}

export function createDeleteChange(state: AccountState, entryId: string, now: Date): Change {
  return { type: "deleteWord", entryId, changedAt: getChangedAt(state, entryId, now) };
}

export function createReviewChange(
  reviewId: string,
  { entryId, card }: SavedWord,
  rating: Rating,
  { now, timeZone }: Clock,
): ReviewChange {
  const { state, ease, intervalDays, dueAt, reps, lapses } = card;
  return {
    type: "addReview",
    entryId,
    review: {
      id: reviewId,
      cardId: card.id,
      rating,
      reviewedAt: now.toISOString(),
      localDate: getLocalDate(now, timeZone),
      previousCard: { state, ease, intervalDays, dueAt, reps, lapses },
    },
  };
}

/**
 * The later `changedAt` wins on the server. A change is therefore never dated before the one that
 * it replaces, even if this device's clock is behind the clock of the device that made that one.
 */
function getChangedAt(state: AccountState, entryId: string, now: Date): string {
  const previousChangedAt = findWord(state, entryId)?.changedAt ?? "";
  const changedAt = now.toISOString();
  return changedAt > previousChangedAt ? changedAt : previousChangedAt;
}
