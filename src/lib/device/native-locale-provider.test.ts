import { nativeLocaleProvider } from "./native-locale-provider";

jest.mock("expo-localization", () => ({
  getLocales: () => [
    { languageTag: "zh-Hans-CN", languageCode: "zh" },
    { languageTag: "en-US", languageCode: "en" },
  ],
  getCalendars: () => [{ timeZone: "Asia/Saigon" }],
}));

it("lists language codes without script or region", () => {
  expect(nativeLocaleProvider.listLanguageCodes()).toEqual(["zh", "en"]);
});

it("returns the calendar's time zone", () => {
  expect(nativeLocaleProvider.getTimeZone()).toBe("Asia/Saigon");
});
