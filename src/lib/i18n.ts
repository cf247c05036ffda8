// Hermes has no Intl.PluralRules, which i18next needs to select plural forms.
import "intl-pluralrules";

import { createInstance, type i18n as I18n } from "i18next";

import en from "@/locales/en.json";
import vi from "@/locales/vi.json";
import zh from "@/locales/zh.json";
import type { Language } from "@/src/lib/api/generated";

import { isLanguage } from "./languages";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Returns the first of the device's languages that the interface has, or English. */
function selectInterfaceLanguage(deviceLanguageCodes: (string | null)[]): Language {
  return deviceLanguageCodes.find(isLanguage) ?? "en";
}

export function createI18n(deviceLanguageCodes: (string | null)[]): I18n {
  const i18n = createInstance();
  void i18n.init({
    resources: { en: { translation: en }, vi: { translation: vi }, zh: { translation: zh } },
    lng: selectInterfaceLanguage(deviceLanguageCodes),
    fallbackLng: "en",
    initAsync: false,
    // React Native renders strings as text, so there is no markup to escape.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
