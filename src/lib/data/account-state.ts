import type { Profile, LookupSummary, ReminderSetting, SavedWord } from "@/src/lib/api/generated";
import type { LocalDate } from "@/src/lib/scheduling/local-date";

/** A learner's data. A published state is never mutated; changes go to a `copyAccountState` copy. */
export type AccountState = {
  profile: Profile;
  reminderSetting: ReminderSetting;
  /** By entry id. */
  savedWords: Map<string, SavedWord>;
  /** By entry id. Kept because saving a deleted word again restores its card. */
  deletedWords: Map<string, SavedWord>;
  reviewCounts: Record<LocalDate, number>;
  /** Latest first. */
  lookups: LookupSummary[];
};

export function copyAccountState(state: AccountState): AccountState {
  return {
    ...state,
    savedWords: new Map(state.savedWords),
    deletedWords: new Map(state.deletedWords),
    reviewCounts: { ...state.reviewCounts },
  };
}

/** Returns the entry's word, whether it is saved or deleted. */
export function findWord(state: AccountState, entryId: string): SavedWord | undefined {
  return state.savedWords.get(entryId) ?? state.deletedWords.get(entryId);
}

/** Stores `word` in `savedWords` or `deletedWords`, according to its `deletedAt`. */
export function putWord(draft: AccountState, word: SavedWord): void {
  if (word.deletedAt === null) {
    draft.savedWords.set(word.entryId, word);
    draft.deletedWords.delete(word.entryId);
  } else {
    draft.deletedWords.set(word.entryId, word);
    draft.savedWords.delete(word.entryId);
  }
}
