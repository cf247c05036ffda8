import { useTranslation } from "react-i18next";

import type { Language } from "@/src/lib/api/generated";
import { useInterfaceLanguage } from "@/src/lib/hooks/use-interface-language";
import { LANGUAGE_AUTONYMS, LANGUAGES } from "@/src/lib/languages";

import type { ChoiceOption, ChoiceProps } from "./choice";
import { SegmentedControl } from "./segmented-control";

export const INTERFACE_LANGUAGE_OPTIONS: ChoiceOption<Language>[] = LANGUAGES.map((lang) => ({
  value: lang,
  label: LANGUAGE_AUTONYMS[lang],
}));

export function useLanguageOptions(): ChoiceOption<Language>[] {
  const { t } = useTranslation();
  return LANGUAGES.map((lang) => ({ value: lang, label: t(`languages.${lang}`) }));
}

export function LanguageControl(props: Omit<ChoiceProps<Language>, "options">) {
  return <SegmentedControl {...props} options={useLanguageOptions()} />;
}

export function InterfaceLanguageControl({ onChange }: Pick<ChoiceProps<Language>, "onChange">) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t("languages.interface")}
      options={INTERFACE_LANGUAGE_OPTIONS}
      value={useInterfaceLanguage()}
      onChange={onChange}
    />
  );
}
