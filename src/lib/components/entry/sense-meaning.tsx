import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Entry, Sense } from "@/src/lib/api/generated";
import { Chip, ChipGroup } from "@/src/lib/components/chip";
import { Text } from "@/src/lib/components/text";
import { useLanguagePair } from "@/src/lib/hooks/use-profile";
import { getTranslationLanguage, LANGUAGES } from "@/src/lib/languages";
import { openWordLink } from "@/src/lib/navigation";

import { LabeledValue } from "./labeled-value";

type Props = { entry: Entry; sense: Sense };

/** A sense's part of speech, its equivalents with the learner's own first, and its definition. */
export function SenseMeaning({ entry, sense }: Props) {
  const { t } = useTranslation();
  const pair = useLanguagePair();
  const translationLang = getTranslationLanguage(entry.lang, pair);
  const equivalents = [
    translationLang,
    ...LANGUAGES.filter((lang) => lang !== translationLang),
  ].flatMap((lang) => sense.equivalents[lang].map((text) => ({ text, lang })));

  return (
    <View style={styles.meaning}>
      <View style={styles.grammar}>
        <Text color="secondaryText" style={styles.partOfSpeech}>
          {t(`partsOfSpeech.${sense.pos}`)}
        </Text>
        {sense.classifier !== null && (
          <LabeledValue label={t("entry.classifier")} value={sense.classifier} />
        )}
      </View>
      <ChipGroup>
        {equivalents.map(({ text, lang }) => (
          <Chip
            key={`${lang}-${text}`}
            label={text}
            tint={lang === translationLang ? "accent" : undefined}
            isBold={lang === translationLang}
            onPress={() => openWordLink({ text, lang })}
          />
        ))}
      </ChipGroup>
      <Text selectable>{sense.definitions[pair.nativeLang]}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  meaning: { gap: 8 },
  grammar: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 16 },
  partOfSpeech: { fontStyle: "italic" },
});
