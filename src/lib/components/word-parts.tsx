import { useTranslation } from "react-i18next";

import type { Language } from "@/src/lib/api/generated";
import { getWordLanguage, listWordParts } from "@/src/lib/text-processing/text-words";

import { Chip, ChipGroup } from "./chip";
import { SectionTitle } from "./section-title";
import { Surface } from "./surface";

type Props = { text: string; lang: Language; onSelect: (part: string, lang: Language) => void };

/** The shorter words inside a word that has no entry. Renders nothing if there are none. */
export function WordParts({ text, lang, onSelect }: Props) {
  const { t } = useTranslation();
  const parts = listWordParts(text, lang);
  if (parts.length === 0) {
    return null;
  }
  return (
    <Surface role="group" aria-label={t("read.parts")}>
      <SectionTitle>{t("read.parts")}</SectionTitle>
      <ChipGroup>
        {parts.map((part) => (
          <Chip
            key={part}
            label={part}
            tint="accent"
            isBold
            onPress={() => onSelect(part, getWordLanguage(part, lang))}
          />
        ))}
      </ChipGroup>
    </Surface>
  );
}
