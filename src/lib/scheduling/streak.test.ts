import { TODAY } from "@/test/factories";

import { getCurrentStreak, getLongestStreak } from "./streak";

describe("getCurrentStreak", () => {
  it.each([
    ["no reviews", {}, 0],
    ["a review today", { "2027-03-10": 1 }, 1],
    ["reviews up to yesterday", { "2027-03-08": 2, "2027-03-09": 5 }, 2],
    ["a gap before today", { "2027-03-08": 2, "2027-03-10": 1 }, 1],
    ["a last review two days ago", { "2027-03-08": 2 }, 0],
    ["today's only review undone", { "2027-03-09": 1, "2027-03-10": 0 }, 1],
  ])("counts %s", (_description, reviewCounts, expectedStreak) => {
    expect(getCurrentStreak(reviewCounts, TODAY)).toBe(expectedStreak);
  });
});

describe("getLongestStreak", () => {
  it.each([
    ["no reviews", {}, 0],
    [
      "a run across a new year",
      { "2026-12-30": 1, "2026-12-31": 1, "2027-01-01": 1, "2027-02-01": 9 },
      3,
    ],
    ["a run split by an undone day", { "2027-03-01": 1, "2027-03-02": 0, "2027-03-03": 1 }, 1],
  ])("counts %s", (_description, reviewCounts, expectedStreak) => {
    expect(getLongestStreak(reviewCounts)).toBe(expectedStreak);
  });
});
