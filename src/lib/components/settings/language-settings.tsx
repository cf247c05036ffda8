import { useTranslation } from "react-i18next";

import type { Language } from "@/src/lib/api/generated";
import {
  INTERFACE_LANGUAGE_OPTIONS,
  useLanguageOptions,
} from "@/src/lib/components/language-controls";
import { RowGroup } from "@/src/lib/components/row-group";
import { useEnqueueChange } from "@/src/lib/hooks/use-enqueue-change";
import { useLanguagePair, useProfile } from "@/src/lib/hooks/use-profile";
import { changePairLanguage, type LanguagePair } from "@/src/lib/languages";

import { ChoiceRow } from "./choice-row";

export function LanguageSettings() {
  const { t } = useTranslation();
  const { uiLang } = useProfile();
  const pair = useLanguagePair();
  const languageOptions = useLanguageOptions();
  const enqueueChange = useEnqueueChange();

  function setPairLanguage(side: keyof LanguagePair, lang: Language): void {
    enqueueChange({ type: "updateProfile", fields: changePairLanguage(pair, side, lang) });
  }

  return (
    <RowGroup title={t("settings.languages")}>
      <ChoiceRow
        icon="interfaceLanguage"
        label={t("languages.interface")}
        options={INTERFACE_LANGUAGE_OPTIONS}
        value={uiLang}
        onChange={(lang) => enqueueChange({ type: "updateProfile", fields: { uiLang: lang } })}
      />
      <ChoiceRow
        icon="nativeLanguage"
        label={t("languages.native")}
        options={languageOptions}
        value={pair.nativeLang}
        onChange={(lang) => setPairLanguage("nativeLang", lang)}
      />
      <ChoiceRow
        icon="targetLanguage"
        label={t("languages.target")}
        options={languageOptions}
        value={pair.targetLang}
        onChange={(lang) => setPairLanguage("targetLang", lang)}
      />
    </RowGroup>
  );
}
