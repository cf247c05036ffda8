import type { SavedWord } from "@/src/lib/api/generated";

import { getEndOfDay, type LocalDate } from "./local-date";

/** An array or a map. Its `forEach` allocates nothing, which matters with 10,000 cards. */
type SavedWords = { forEach(visit: (word: SavedWord) => void): void };

type DueSummary = {
  dueCount: number;
  /** The word whose card has the earliest due time, whether or not it is due yet. */
  earliestWord: SavedWord | undefined;
  secondEarliestWord: SavedWord | undefined;
};

/** `dueCount` counts the cards that are due at or before `instant`. */
export function summarizeDueCards(savedWords: SavedWords, instant: Date): DueSummary {
  // Every `dueAt` has the format of `Date.toISOString`, so string order is time order.
  const limit = instant.toISOString();
  let dueCount = 0;
  let earliestWord: SavedWord | undefined;
  let secondEarliestWord: SavedWord | undefined;

  savedWords.forEach((word) => {
    if (word.card.dueAt <= limit) {
      dueCount += 1;
    }
    if (secondEarliestWord && word.card.dueAt >= secondEarliestWord.card.dueAt) {
      return;
    }
    if (earliestWord && word.card.dueAt >= earliestWord.card.dueAt) {
      secondEarliestWord = word;
    } else {
      secondEarliestWord = earliestWord;
      earliestWord = word;
    }
  });
  return { dueCount, earliestWord, secondEarliestWord };
}

/** Counts the cards that are due on each of the consecutive `dates`. Overdue cards count for the first. */
export function countDueCardsByDay(
  savedWords: SavedWords,
  dates: LocalDate[],
  timeZone: string,
): { date: LocalDate; dueCount: number }[] {
  let earlierCount = 0;
  return dates.map((date) => {
    const dueCount =
      summarizeDueCards(savedWords, getEndOfDay(date, timeZone)).dueCount - earlierCount;
    earlierCount += dueCount;
    return { date, dueCount };
  });
}
