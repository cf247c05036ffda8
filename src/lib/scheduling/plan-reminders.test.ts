import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import fc from "fast-check";

import { NOW, TIME_ZONE } from "@/test/factories";

import { getLocalTime } from "./local-date";
import { planReminders } from "./plan-reminders";

/** Parses "10 14:30" as that day of March and that time in `TIME_ZONE`. `NOW` is "10 10:00". */
function parseTime(dayAndTime) {
  return Date.parse(`2027-03-${dayAndTime.replace(" ", "T")}+07:00`);
}

function createPlan(settingFields, inputFields = {}) {
  const setting = { dailyTime: "19:00", quietStart: "22:00", quietEnd: "08:00", ...settingFields };
  return planReminders({ setting, now: NOW, timeZone: TIME_ZONE, dueTimes: [], ...inputFields });
}

describe("daily mode", () => {
  it.each([
    ["later today", { dailyTime: "19:00" }, "10 19:00"],
    ["tomorrow once today's time has passed", { dailyTime: "09:00" }, "11 09:00"],
    ["after quiet hours for a time before midnight", { dailyTime: "23:00" }, "11 08:00"],
    ["after quiet hours for a time after midnight", { dailyTime: "06:00" }, "11 08:00"],
    ["after quiet hours for their start", { dailyTime: "22:00" }, "11 08:00"],
    [
      "at the end of quiet hours, which they exclude",
      { dailyTime: "12:00", quietEnd: "12:00" },
      "10 12:00",
    ],
    [
      "after daytime quiet hours",
      { dailyTime: "13:00", quietStart: "12:00", quietEnd: "14:00" },
      "10 14:00",
    ],
    [
      "on time if quiet hours start and end together",
      { dailyTime: "22:00", quietEnd: "22:00" },
      "10 22:00",
    ],
    [
      "this morning for last night's postponed reminder",
      { dailyTime: "23:00", quietEnd: "11:00" },
      "10 11:00",
    ],
  ])("first fires %s", (_description, setting, expectedTime) => {
    expect(createPlan({ mode: "daily", ...setting })[0]).toBe(parseTime(expectedTime));
  });

  it("keeps its local time across a daylight-saving change", () => {
    const timeZone = "America/Los_Angeles";

    const times = createPlan({ mode: "daily" }, { timeZone });

    expect(new Set(times.map((time) => getLocalTime(new Date(time), timeZone)))).toEqual(
      new Set(["19:00"]),
    );
  });
});

describe("due mode", () => {
  it.each([
    ["when the first card comes due, then daily", ["10 12:00"], ["10 12:00", "11 12:00"]],
    [
      "three hours later for a card due soon after",
      ["10 12:30", "10 12:00"],
      ["10 12:00", "10 15:00"],
    ],
    ["once for cards due during the night", ["10 23:00", "11 04:00"], ["11 08:00", "12 08:00"]],
    ["in three hours for a card that is due already", ["09 12:00"], ["10 13:00", "11 13:00"]],
  ])("fires %s", (_description, dueTimes, expectedTimes) => {
    const times = createPlan({ mode: "due" }, { dueTimes: dueTimes.map(parseTime) });

    expect(times.slice(0, 2)).toEqual(expectedTimes.map(parseTime));
  });

  it("plans nothing without cards", () => {
    expect(createPlan({ mode: "due" })).toEqual([]);
  });

  describe("with any cards", () => {
    const plans = fc
      .array(fc.integer({ min: -48 * 60, max: 480 * 60 }), {
        minLength: 1,
        maxLength: 200,
        size: "max",
      })
      .map((minuteOffsets) => minuteOffsets.map((minutes) => NOW.getTime() + minutes * 60_000))
      .map((dueTimes) => createPlan({ mode: "due" }, { dueTimes }));

    it("leaves three hours between reminders", () => {
      fc.assert(
        fc.property(plans, (times) => {
          const gaps = times.slice(1).map((time, index) => time - times[index]);

          expect(Math.min(...gaps)).toBeGreaterThanOrEqual(3 * millisecondsInHour);
        }),
        { numRuns: 25 },
      );
    });

    it("never fires in quiet hours", () => {
      fc.assert(
        fc.property(plans, (times) => {
          const localTimes = times.map((time) => getLocalTime(new Date(time), TIME_ZONE));

          expect(localTimes.filter((time) => time >= "22:00" || time < "08:00")).toEqual([]);
        }),
        { numRuns: 25 },
      );
    });
  });
});

it("plans nothing when off", () => {
  expect(createPlan({ mode: "off" }, { dueTimes: [parseTime("10 12:00")] })).toEqual([]);
});

it.each(["daily", "due"])("plans %s reminders eight weeks ahead within the iOS limit", (mode) => {
  const times = createPlan({ mode }, { dueTimes: [parseTime("10 12:00")] });

  expect(times.length).toBeLessThan(64);
  expect(times.at(-1) - NOW).toBeGreaterThan(56 * millisecondsInDay);
});
