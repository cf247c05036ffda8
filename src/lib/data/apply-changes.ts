import type { CardSchedule, SavedWord } from "@/src/lib/api/generated";
import type { LocalDate } from "@/src/lib/scheduling/local-date";
import { createNewSchedule, scheduleCard } from "@/src/lib/scheduling/schedule-card";

import { type AccountState, copyAccountState, findWord, putWord } from "./account-state";
import type { Change } from "./changes";
import { getRecordIds } from "./record-ids";

const MAX_LOOKUP_COUNT = 20;

/** Returns `state` as it will be once the server has applied `changes`. */
export function applyChanges(state: AccountState, changes: Change[]): AccountState {
  if (changes.length === 0) {
    return state;
  }
  // Only changes to words mutate the draft's collections, and copying those is the cost of a change.
  const draft = changes.some((change) => "entryId" in change)
    ? copyAccountState(state)
    : { ...state };
  changes.forEach((change) => applyChange(draft, change));
  return draft;
}

function applyChange(draft: AccountState, change: Change): void {
  switch (change.type) {
    case "saveWord": {
      const { entryId, senseId, changedAt } = change;
      const word = findWord(draft, entryId) ?? createWord(draft.profile.id, entryId, changedAt);
      putWord(draft, { ...word, senseId, changedAt, deletedAt: null });
      break;
    }
    case "deleteWord": {
      const word = findWord(draft, change.entryId);
      if (word) {
        putWord(draft, { ...word, changedAt: change.changedAt, deletedAt: change.changedAt });
      }
      break;
    }
    case "addReview": {
      const { previousCard, rating, reviewedAt, localDate } = change.review;
      updateCard(draft, change.entryId, scheduleCard(previousCard, new Date(reviewedAt))[rating]);
      addToReviewCount(draft, localDate, 1);
      break;
    }
    case "undoReview":
      updateCard(draft, change.entryId, change.review.previousCard);
      addToReviewCount(draft, change.review.localDate, -1);
      break;
    case "addLookup": {
      const otherLookups = draft.lookups.filter(({ entryId }) => entryId !== change.lookup.entryId);
      draft.lookups = [change.lookup, ...otherLookups].slice(0, MAX_LOOKUP_COUNT);
      break;
    }
    case "updateProfile":
      draft.profile = { ...draft.profile, ...change.fields };
      break;
    case "replaceReminderSetting":
      draft.reminderSetting = { ...draft.reminderSetting, ...change.setting };
      break;
    case "registerPushToken":
      draft.reminderSetting = { ...draft.reminderSetting, pushToken: change.pushToken };
      break;
  }
}

function createWord(userId: string, entryId: string, addedAt: string): SavedWord {
  const { savedWordId, cardId } = getRecordIds(userId, entryId);
  return {
    id: savedWordId,
    entryId,
    senseId: null,
    addedAt,
    changedAt: addedAt,
    deletedAt: null,
    card: { id: cardId, savedWordId, ...createNewSchedule(addedAt) },
  };
}

function updateCard(draft: AccountState, entryId: string, schedule: CardSchedule): void {
  const word = findWord(draft, entryId);
  if (word) {
    putWord(draft, { ...word, card: { ...word.card, ...schedule } });
  }
}

function addToReviewCount(draft: AccountState, date: LocalDate, difference: number): void {
  draft.reviewCounts[date] = Math.max(0, (draft.reviewCounts[date] ?? 0) + difference);
}
