import { addLocalDays, listLocalDates, type LocalDate } from "./local-date";

/** A calendar month with no time zone, as `YYYY-MM`. */
export type LocalMonth = string;

const DAYS_IN_WEEK = 7;

export function addLocalMonths(month: LocalMonth, monthCount: number): LocalMonth {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getLocalMonth(firstDay.toISOString());
}

export function getLocalMonth(date: LocalDate): LocalMonth {
  return date.slice(0, 7);
}

/** Returns the whole weeks, Monday to Sunday, that cover `month`. */
export function listMonthWeeks(month: LocalMonth): LocalDate[][] {
  const firstDate = `${month}-01`;
  const daysSinceMonday = (new Date(firstDate).getUTCDay() + 6) % DAYS_IN_WEEK;

  const weeks: LocalDate[][] = [];
  let monday = addLocalDays(firstDate, -daysSinceMonday);
  while (getLocalMonth(monday) <= month) {
    weeks.push(listLocalDates(monday, DAYS_IN_WEEK));
    monday = addLocalDays(monday, DAYS_IN_WEEK);
  }
  return weeks;
}
