import { daysInYear, minutesInDay } from "date-fns/constants";

export type RoundedInterval = { unit: "minute" | "day" | "month" | "year"; count: number };

const DAYS_IN_MONTH = daysInYear / 12;

/** Expresses an interval in the unit that a learner would use for it. */
export function roundInterval(intervalDays: number): RoundedInterval {
  if (intervalDays < 1) {
    return { unit: "minute", count: Math.round(intervalDays * minutesInDay) };
  }
  if (intervalDays < 10) {
    return { unit: "day", count: roundToTenths(intervalDays) };
  }
  if (intervalDays < 60) {
    return { unit: "day", count: Math.round(intervalDays) };
  }
  if (intervalDays < daysInYear) {
    return { unit: "month", count: roundToTenths(intervalDays / DAYS_IN_MONTH) };
  }
  return { unit: "year", count: roundToTenths(intervalDays / daysInYear) };
}

function roundToTenths(value: number): number {
  return Math.round(value * 10) / 10;
}
