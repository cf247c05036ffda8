import { millisecondsInDay } from "date-fns/constants";
import { formatInTimeZone } from "date-fns-tz/formatInTimeZone";
import { fromZonedTime } from "date-fns-tz/fromZonedTime";

/** A calendar day with no time zone, as `YYYY-MM-DD`. */
export type LocalDate = string;

/** A time of day with no time zone, as `HH:mm`. */
export type LocalTime = string;

export type Clock = { now: Date; timeZone: string };

export function getLocalDate(instant: Date, timeZone: string): LocalDate {
  return formatInTimeZone(instant, timeZone, "yyyy-MM-dd");
}

export function getLocalTime(instant: Date, timeZone: string): LocalTime {
  return formatInTimeZone(instant, timeZone, "HH:mm");
}

/** A time that daylight saving skips resolves to after the change. */
export function getInstant(date: LocalDate, time: LocalTime, timeZone: string): Date {
  const instant = fromZonedTime(`${date}T${time}`, timeZone);
  // For a skipped time, fromZonedTime may return an instant before the change, even on the previous day.
  const resolvedTime = formatInTimeZone(instant, timeZone, "yyyy-MM-dd'T'HH:mm");
  const skippedMs = Date.parse(`${date}T${time}Z`) - Date.parse(`${resolvedTime}Z`);
  return new Date(instant.getTime() + Math.max(0, skippedMs));
}

/** Counts in UTC, where every day has 24 hours. */
export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** Returns the last millisecond of `date`. */
export function getEndOfDay(date: LocalDate, timeZone: string): Date {
  return new Date(getInstant(addLocalDays(date, 1), "00:00", timeZone).getTime() - 1);
}

export function listLocalDates(firstDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addLocalDays(firstDate, index));
}

export function createLocalDateFormat(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): (date: LocalDate) => string {
  // `new Date` reads a date with no time as UTC.
  const format = new Intl.DateTimeFormat(locale, { ...options, timeZone: "UTC" });
  return (date) => format.format(new Date(date));
}
