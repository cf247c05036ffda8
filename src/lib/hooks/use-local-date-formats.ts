import { useMemo } from "react";

import { createLocalDateFormat, type LocalDate } from "@/src/lib/scheduling/local-date";

import { useInterfaceLanguage } from "./use-interface-language";

type LocalDateFormats = Record<
  "formatMonth" | "formatWeekday" | "formatDate",
  (date: LocalDate) => string
>;

/** Formats calendar days in the interface language. */
export function useLocalDateFormats(): LocalDateFormats {
  const locale = useInterfaceLanguage();
  return useMemo(
    () => ({
      formatMonth: createLocalDateFormat(locale, { year: "numeric", month: "long" }),
      formatWeekday: createLocalDateFormat(locale, { weekday: "narrow" }),
      formatDate: createLocalDateFormat(locale, { month: "long", day: "numeric" }),
    }),
    [locale],
  );
}
