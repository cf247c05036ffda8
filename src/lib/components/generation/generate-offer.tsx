import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Language } from "@/src/lib/api/generated";
import { Button } from "@/src/lib/components/button";
import { SegmentedControl } from "@/src/lib/components/segmented-control";
import { Surface } from "@/src/lib/components/surface";
import { Text } from "@/src/lib/components/text";
import { LANGUAGES } from "@/src/lib/languages";

type Props = { text: string; defaultLang: Language; onGenerate: (lang: Language) => void };

export function GenerateOffer({ text, defaultLang, onGenerate }: Props) {
  const { t } = useTranslation();
  const [chosenLang, setChosenLang] = useState<Language>();
  const lang = chosenLang ?? defaultLang;

  return (
    <Surface>
      <Text role="heading" variant="heading">
        {t("generation.offer")}
      </Text>
      <Text color="secondaryText">{t("generation.offerMessage", { text })}</Text>
      <SegmentedControl
        label={t("generation.language")}
        options={LANGUAGES.map((value) => ({ value, label: t(`search.filter.${value}`) }))}
        value={lang}
        onChange={setChosenLang}
      />
      <Button icon="generate" label={t("generation.generate")} onPress={() => onGenerate(lang)} />
    </Surface>
  );
}
