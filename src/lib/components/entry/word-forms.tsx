import { useTranslation } from "react-i18next";

import type { Entry, Sense } from "@/src/lib/api/generated";
import { Reading } from "@/src/lib/components/reading";
import { useLanguagePair } from "@/src/lib/hooks/use-profile";
import { includesVietnamese } from "@/src/lib/languages";

import { LabeledValue } from "./labeled-value";
import { VietnameseTones } from "./vietnamese-tones";

type Props = { entry: Entry; sense: Sense | undefined };

/** The reading, tones and other written forms of a headword, as they are in `sense`. */
export function WordForms({ entry, sense }: Props) {
  const { t } = useTranslation();
  const pair = useLanguagePair();
  const traditional = sense?.traditional ?? entry.traditional;
  const sinoVietnamese = sense?.sinoVietnamese ?? entry.sinoVietnamese;

  if (entry.lang === "vi") {
    return <VietnameseTones word={entry.headword} />;
  }
  return (
    <>
      <Reading reading={sense?.reading ?? entry.reading} lang={entry.lang} variant="large" />
      {traditional !== null && traditional !== entry.headword && (
        <LabeledValue label={t("entry.traditional")} value={traditional} />
      )}
      {sinoVietnamese !== null && includesVietnamese(pair) && (
        <LabeledValue label={t("entry.sinoVietnamese")} value={sinoVietnamese} />
      )}
    </>
  );
}
