import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Entry, Example } from "@/src/lib/api/generated";
import { Badge } from "@/src/lib/components/badge";
import { PlayButton } from "@/src/lib/components/play-button";
import { Separator } from "@/src/lib/components/separator";
import { Text } from "@/src/lib/components/text";
import { useLanguagePair } from "@/src/lib/hooks/use-profile";
import { getTranslationLanguage } from "@/src/lib/languages";

type Props = { entry: Entry; examples: Example[] };

export function ExampleList({ entry, examples }: Props) {
  const { t } = useTranslation();
  const translationLang = getTranslationLanguage(entry.lang, useLanguagePair());

  return examples.map((example) => (
    <Fragment key={example.text}>
      <Separator />
      <View style={styles.example}>
        <View style={styles.lines}>
          <Text variant={entry.lang === "zh" ? "large" : "body"} selectable>
            {example.text}
          </Text>
          {example.reading !== null && <Text>{example.reading}</Text>}
          <Text color="secondaryText" selectable>
            {example.translations[translationLang]}
          </Text>
          {example.origin === "ai" && <Badge label={t("generation.tag")} tint="info" />}
        </View>
        <PlayButton utterance={{ text: example.text, lang: entry.lang }} />
      </View>
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  example: { flexDirection: "row", alignItems: "center", marginRight: -12 },
  lines: { flex: 1, alignItems: "flex-start", gap: 2, paddingRight: 8 },
});
