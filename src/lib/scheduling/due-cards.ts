import type { SavedWord } from "@/src/lib/api/generated";

import { getEndOfDay, type LocalDate } from "./local-date";

// Every `dueAt` has the format of `Date.toISOString`, so string order is time order.

/** Returns the word whose card has the earliest due time, whether or not it is due yet. */
export function findEarliestDueWord(savedWords: Iterable<SavedWord>): SavedWord | undefined {
  let earliestWord: SavedWord | undefined;
  for (const savedWord of savedWords) {
    if (earliestWord === undefined || savedWord.card.dueAt < earliestWord.card.dueAt) {
      earliestWord = savedWord;
    }
  }
  return earliestWord;
}

export function getEarliestDueTime(savedWords: Iterable<SavedWord>): Date | undefined {
  const earliestWord = findEarliestDueWord(savedWords);
  return earliestWord && new Date(earliestWord.card.dueAt);
}

/** Returns the words whose cards are due at or before `instant`. */
export function listDueWords(savedWords: Iterable<SavedWord>, instant: Date): SavedWord[] {
  const limit = instant.toISOString();
  return Array.from(savedWords).filter(({ card }) => card.dueAt <= limit);
}

/** Counts the cards that are due on each of the consecutive `dates`. Overdue cards count for the first. */
export function countDueCardsByDay(
  savedWords: SavedWord[],
  dates: LocalDate[],
  timeZone: string,
): { date: LocalDate; dueCount: number }[] {
  let earlierCount = 0;
  return dates.map((date) => {
    const dueCount = listDueWords(savedWords, getEndOfDay(date, timeZone)).length - earlierCount;
    earlierCount += dueCount;
    return { date, dueCount };
  });
}
