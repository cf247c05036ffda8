import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Entry } from "@/src/lib/api/generated";
import { Button } from "@/src/lib/components/button";
import { SaveButton } from "@/src/lib/components/entry/save-button";
import { WordForms } from "@/src/lib/components/entry/word-forms";
import { PlayButton } from "@/src/lib/components/play-button";
import { Reading } from "@/src/lib/components/reading";
import { Separator } from "@/src/lib/components/separator";
import { Text } from "@/src/lib/components/text";
import { useLanguagePair } from "@/src/lib/hooks/use-profile";
import { useRecordLookup } from "@/src/lib/hooks/use-record-lookup";
import { getTranslationLanguage } from "@/src/lib/languages";
import { getHeadwordUtterance } from "@/src/lib/text-processing/utterance";

/** `query` is the word as the text writes it. */
type Props = { entry: Entry; query: string; onOpenEntry: () => void };

/** An entry in brief: its reading, and a line for each sense. */
export function EntryPreview({ entry, query, onOpenEntry }: Props) {
  const { t } = useTranslation();
  const pair = useLanguagePair();
  const translationLang = getTranslationLanguage(entry.lang, pair);
  const [firstSense] = entry.senses;
  useRecordLookup(entry.id, query);

  return (
    <View style={styles.preview}>
      <View style={styles.header}>
        <View style={styles.forms}>
          {entry.headword.toLowerCase() !== query.toLowerCase() && (
            <Text variant="title">{entry.headword}</Text>
          )}
          <WordForms entry={entry} sense={firstSense} />
        </View>
        <SaveButton entry={entry} sense={firstSense} />
        <PlayButton utterance={getHeadwordUtterance(entry, firstSense)} isProminent />
      </View>
      <Separator />
      {entry.senses.map((sense) => {
        const equivalents = sense.equivalents[translationLang].join(", ");
        return (
          <View key={sense.id}>
            <View style={styles.senseLine}>
              <Text color="secondaryText" style={styles.partOfSpeech}>
                {t(`partsOfSpeech.${sense.pos}`)}
              </Text>
              {sense.reading !== entry.reading && (
                <Reading reading={sense.reading} lang={entry.lang} />
              )}
              <Text isBold>{equivalents}</Text>
            </View>
            {(sense === firstSense || equivalents === "") && (
              <Text>{sense.definitions[pair.nativeLang]}</Text>
            )}
          </View>
        );
      })}
      <Button variant="secondary" label={t("read.openEntry")} onPress={onOpenEntry} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: 12, paddingHorizontal: 16, paddingBottom: 8 },
  header: { flexDirection: "row", alignItems: "flex-start", gap: 8 },
  forms: { flex: 1, gap: 2 },
  senseLine: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
  partOfSpeech: { fontStyle: "italic" },
});
