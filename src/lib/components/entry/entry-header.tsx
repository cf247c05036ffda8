import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Entry, Sense } from "@/src/lib/api/generated";
import { Badge } from "@/src/lib/components/badge";
import { PlayButton } from "@/src/lib/components/play-button";
import { Text } from "@/src/lib/components/text";
import { getHeadwordUtterance } from "@/src/lib/text-processing/utterance";

import { WordForms } from "./word-forms";

type Props = { entry: Entry; sense: Sense | undefined };

export function EntryHeader({ entry, sense }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.headline}>
        <Text role="heading" variant="headword" selectable>
          {entry.headword}
        </Text>
        <PlayButton utterance={getHeadwordUtterance(entry, sense)} isProminent />
      </View>
      <WordForms entry={entry} sense={sense} />
      {entry.source === "ai" && (
        <View style={styles.source}>
          <Badge label={t("generation.entryTag")} tint="info" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2, marginTop: -12, paddingHorizontal: 4 },
  source: { flexDirection: "row", marginTop: 4 },
  headline: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: 8 },
});
