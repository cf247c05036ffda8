import { addLocalDays, type LocalDate } from "./local-date";

export type ReviewCounts = Readonly<Record<LocalDate, number>>;

/** Counts consecutive days with a review, ending today, or yesterday if today has none yet. */
export function getCurrentStreak(reviewCounts: ReviewCounts, today: LocalDate): number {
  const lastDate = reviewCounts[today] ? today : addLocalDays(today, -1);
  return getStreakEndingOn(reviewCounts, lastDate);
}

export function getLongestStreak(reviewCounts: ReviewCounts): number {
  const lastDates = Object.keys(reviewCounts).filter(
    (date) => !reviewCounts[addLocalDays(date, 1)],
  );
  return Math.max(0, ...lastDates.map((date) => getStreakEndingOn(reviewCounts, date)));
}

function getStreakEndingOn(reviewCounts: ReviewCounts, lastDate: LocalDate): number {
  let dayCount = 0;
  while (reviewCounts[addLocalDays(lastDate, -dayCount)]) {
    dayCount += 1;
  }
  return dayCount;
}
