import { useTranslation } from "react-i18next";

import { useEnqueueChange } from "@/src/lib/hooks/use-enqueue-change";
import { useLanguagePair } from "@/src/lib/hooks/use-profile";
import { type LanguagePair, LANGUAGES } from "@/src/lib/languages";

import { Dropdown } from "./dropdown";

const LANGUAGE_PAIRS: LanguagePair[] = LANGUAGES.flatMap((nativeLang) =>
  LANGUAGES.filter((lang) => lang !== nativeLang).map((targetLang) => ({ nativeLang, targetLang })),
);

function getPairKey({ nativeLang, targetLang }: LanguagePair): string {
  return `${nativeLang}-${targetLang}`;
}

export function LanguagePairDropdown() {
  const { t } = useTranslation();
  const currentPair = useLanguagePair();
  const enqueueChange = useEnqueueChange();

  function selectPair(pairKey: string): void {
    const pair = LANGUAGE_PAIRS.find((candidate) => getPairKey(candidate) === pairKey);
    enqueueChange({ type: "updateProfile", fields: { ...pair } });
  }

  return (
    <Dropdown
      label={t("languages.pair")}
      textVariant="heading"
      options={LANGUAGE_PAIRS.map((pair) => ({
        value: getPairKey(pair),
        label: `${t(`languages.${pair.nativeLang}`)} → ${t(`languages.${pair.targetLang}`)}`,
      }))}
      value={getPairKey(currentPair)}
      onChange={selectPair}
    />
  );
}
