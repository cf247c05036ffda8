import { millisecondsInDay } from "date-fns/constants";

import type { CardSchedule, CardState, Rating } from "@/src/lib/api/generated";

// The server has the same rules in kumquat/study/scheduler.py. Both pass test/cases/scheduler.json.
const INITIAL_EASE = 2.5;
const MIN_EASE = 1.3;
const AGAIN_EASE_PENALTY = 0.2;
const HARD_EASE_PENALTY = 0.15;
const HARD_INTERVAL_FACTOR = 1.2;
const AGAIN_INTERVAL_DAYS = 600 / 86_400;
const FIRST_INTERVAL_DAYS = 1;
const SECOND_INTERVAL_DAYS = 3;
const MAX_INTERVAL_DAYS = 36_500;

export const RATINGS: readonly Rating[] = ["again", "hard", "good"];

export const CARD_STATES: readonly CardState[] = ["new", "learning", "review", "relearning"];

export function createNewSchedule(dueAt: string): CardSchedule {
  return { state: "new", ease: INITIAL_EASE, intervalDays: 0, dueAt, reps: 0, lapses: 0 };
}

/** Returns the outcome of every rating, so a button's preview cannot differ from its result. */
export function scheduleCard(card: CardSchedule, reviewedAt: Date): Record<Rating, CardSchedule> {
  function createOutcome(fields: Omit<CardSchedule, "dueAt" | "reps">): CardSchedule {
    const intervalDays = Math.min(fields.intervalDays, MAX_INTERVAL_DAYS);
    const dueAt = new Date(reviewedAt.getTime() + Math.round(intervalDays * millisecondsInDay));
    return { ...fields, intervalDays, dueAt: dueAt.toISOString(), reps: card.reps + 1 };
  }

  const hardIntervalDays = Math.max(FIRST_INTERVAL_DAYS, card.intervalDays * HARD_INTERVAL_FACTOR);

  return {
    again: createOutcome({
      state: card.state === "new" || card.state === "learning" ? "learning" : "relearning",
      ease: reduceEase(card.ease, AGAIN_EASE_PENALTY),
      intervalDays: AGAIN_INTERVAL_DAYS,
      lapses: card.state === "review" ? card.lapses + 1 : card.lapses,
    }),
    hard: createOutcome({
      state: "review",
      ease: reduceEase(card.ease, HARD_EASE_PENALTY),
      intervalDays: hardIntervalDays,
      lapses: card.lapses,
    }),
    good: createOutcome({
      state: "review",
      ease: card.ease,
      intervalDays: Math.max(getGoodIntervalDays(card), hardIntervalDays),
      lapses: card.lapses,
    }),
  };
}

function getGoodIntervalDays(card: CardSchedule): number {
  if (card.state !== "review") {
    return FIRST_INTERVAL_DAYS;
  }
  return card.intervalDays === FIRST_INTERVAL_DAYS
    ? SECOND_INTERVAL_DAYS
    : card.intervalDays * card.ease;
}

/** Rounds to two decimals, so that floating-point error does not accumulate over reviews. */
function reduceEase(ease: number, penalty: number): number {
  return Math.max(MIN_EASE, Math.round((ease - penalty) * 100) / 100);
}
