import { getCalendars, getLocales } from "expo-localization";

import type { LocaleProvider } from "./types";

export const nativeLocaleProvider: LocaleProvider = {
  listLanguageCodes: () => getLocales().map((locale) => locale.languageCode),
  getTimeZone: () => getCalendars()[0].timeZone ?? "UTC",
};
