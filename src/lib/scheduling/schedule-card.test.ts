import fc from "fast-check";

import cases from "@/test/cases/scheduler.json";
import { NOW } from "@/test/factories";

import { createNewSchedule, RATINGS, scheduleCard } from "./schedule-card";

const reviewedCards = fc
  .array(fc.constantFrom(...RATINGS), { maxLength: 60, size: "max" })
  .map((ratings) =>
    ratings.reduce(
      (card, rating) => scheduleCard(card, NOW)[rating],
      createNewSchedule(NOW.toISOString()),
    ),
  );

describe("scheduleCard", () => {
  it.each(cases)("$name", ({ card, rating, reviewedAt, expected }) => {
    expect(scheduleCard(card, new Date(reviewedAt))[rating]).toEqual(expected);
  });

  it("orders the intervals Again < Hard ≤ Good after any history", () => {
    fc.assert(
      fc.property(reviewedCards, (card) => {
        const { again, hard, good } = scheduleCard(card, NOW);

        expect(again.intervalDays).toBeLessThan(hard.intervalDays);
        expect(hard.intervalDays).toBeLessThanOrEqual(good.intervalDays);
      }),
    );
  });

  it("keeps the ease and the interval within their limits after any history", () => {
    fc.assert(
      fc.property(reviewedCards, (card) => {
        expect(card.ease).toBeGreaterThanOrEqual(1.3);
        expect(card.intervalDays).toBeLessThanOrEqual(36_500);
      }),
    );
  });
});
