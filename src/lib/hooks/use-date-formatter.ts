import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import {
  addLocalDays,
  type Clock,
  getInstant,
  getLocalDate,
} from "@/src/lib/scheduling/local-date";

export type DateFormatter = {
  /** "today", "tomorrow" or "Mar 5". */
  formatDay: (instant: Date) => string;
  /** "9:30 AM today", "9:30 AM tomorrow" or "9:30 AM, Mar 5". */
  formatDayAndTime: (instant: Date) => string;
};

/** Formats future instants in the interface language, relative to the clock's day. */
export function useDateFormatter({ now, timeZone }: Clock): DateFormatter {
  const { t, i18n } = useTranslation();
  const today = getLocalDate(now, timeZone);

  return useMemo(() => {
    const createFormat = (options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(i18n.language, { timeZone, ...options });
    const timeFormat = createFormat({ hour: "numeric", minute: "2-digit" });
    const dayFormat = createFormat({ month: "short", day: "numeric" });
    const yearFormat = createFormat({ year: "numeric", month: "short", day: "numeric" });

    const getStartOfDay = (dayOffset: number) =>
      getInstant(addLocalDays(today, dayOffset), "00:00", timeZone);
    const endOfToday = getStartOfDay(1);
    const endOfTomorrow = getStartOfDay(2);
    const halfYearLater = getStartOfDay(183);

    function formatDay(instant: Date): string {
      if (instant < endOfTomorrow) {
        return t(instant < endOfToday ? "dates.today" : "dates.tomorrow");
      }
      return (instant < halfYearLater ? dayFormat : yearFormat).format(instant);
    }

    function formatDayAndTime(instant: Date): string {
      const key = instant < endOfTomorrow ? "dates.timeOnRelativeDay" : "dates.timeOnDate";
      return t(key, { time: timeFormat.format(instant), day: formatDay(instant) });
    }

    return { formatDay, formatDayAndTime };
  }, [t, i18n.language, today, timeZone]);
}
