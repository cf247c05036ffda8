import { millisecondsInHour } from "date-fns/constants";

import { addLocalDays, getEndOfDay, getInstant, getLocalDate } from "./local-date";

const TIME_ZONES = [
  "Asia/Saigon",
  "America/Los_Angeles",
  "America/Santiago",
  "Australia/Lord_Howe",
];

describe("getEndOfDay", () => {
  it.each([
    ["2027-03-14", 23],
    ["2027-11-07", 25],
  ])("treats %s in Los Angeles as one day of %d hours", (date, expectedHours) => {
    const start = getInstant(date, "00:00", "America/Los_Angeles");

    expect(getEndOfDay(date, "America/Los_Angeles") - start + 1).toBe(
      expectedHours * millisecondsInHour,
    );
  });

  it.each(TIME_ZONES)("is the last millisecond of each day of a year in %s", (timeZone) => {
    for (let date = "2027-01-01"; date < "2028"; date = addLocalDays(date, 1)) {
      const endOfDay = getEndOfDay(date, timeZone);

      expect(getLocalDate(endOfDay, timeZone)).toBe(date);
      expect(getLocalDate(new Date(endOfDay.getTime() + 1), timeZone)).toBe(addLocalDays(date, 1));
    }
  });
});
