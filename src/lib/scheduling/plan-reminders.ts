import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";

import type { ReminderSetting } from "@/src/lib/api/generated";

import {
  addLocalDays,
  type Clock,
  getInstant,
  getLocalDate,
  getLocalTime,
  listLocalDates,
} from "./local-date";

/** iOS keeps at most 64 pending notifications. */
export const MAX_REMINDER_COUNT = 60;

const MIN_SPACING_MS = 3 * millisecondsInHour;
/** While cards stay due and no other comes due, the reminder repeats this often. */
const REPEAT_INTERVAL_MS = millisecondsInDay;

type PlanInput = Clock & {
  setting: Omit<ReminderSetting, "pushToken">;
  /** Each card's due time, in milliseconds since the epoch. */
  dueTimes: number[];
  lastReminderTime: number | undefined;
};

/** Returns the times of the coming reminders, on the assumption that the app stays closed. */
export function planReminders(input: PlanInput): number[] {
  switch (input.setting.mode) {
    case "off":
      return [];
    case "daily":
      return planDailyReminders(input);
    case "due":
      return planDueReminders(input);
  }
}

function planDailyReminders(input: PlanInput): number[] {
  const { setting, now, timeZone } = input;
  // Quiet hours may have moved yesterday's reminder to later today.
  const yesterday = addLocalDays(getLocalDate(now, timeZone), -1);
  return listLocalDates(yesterday, MAX_REMINDER_COUNT)
    .map((date) =>
      deferPastQuietHours(getInstant(date, setting.dailyTime, timeZone).getTime(), input),
    )
    .filter((time) => time > now.getTime());
}

function planDueReminders(input: PlanInput): number[] {
  const now = input.now.getTime();
  const dueTimes = Float64Array.from(input.dueTimes).sort();
  const firstDueTime = dueTimes[0];
  if (firstDueTime === undefined) {
    return [];
  }

  // The app is open whenever a plan is made, so the learner has just seen the cards that are already due.
  const firstTime = firstDueTime > now ? firstDueTime : now + MIN_SPACING_MS;
  let nextTime = Math.max(firstTime, (input.lastReminderTime ?? 0) + MIN_SPACING_MS);

  const reminderTimes: number[] = [];
  while (reminderTimes.length < MAX_REMINDER_COUNT) {
    const time = deferPastQuietHours(nextTime, input);
    reminderTimes.push(time);
    const nextDueTime = dueTimes.find((dueTime) => dueTime > time) ?? Infinity;
    nextTime = Math.min(Math.max(nextDueTime, time + MIN_SPACING_MS), time + REPEAT_INTERVAL_MS);
  }
  return reminderTimes;
}

/** Moves a time inside quiet hours to their end. They include their start; equal bounds mean none. */
function deferPastQuietHours(time: number, { setting, timeZone }: PlanInput): number {
  const { quietStart, quietEnd } = setting;
  const localTime = getLocalTime(new Date(time), timeZone);
  const isAfterStart = localTime >= quietStart;
  const isBeforeEnd = localTime < quietEnd;
  const isQuiet =
    quietStart <= quietEnd ? isAfterStart && isBeforeEnd : isAfterStart || isBeforeEnd;
  if (!isQuiet) {
    return time;
  }
  const endDate = addLocalDays(getLocalDate(new Date(time), timeZone), isBeforeEnd ? 0 : 1);
  return getInstant(endDate, quietEnd, timeZone).getTime();
}
