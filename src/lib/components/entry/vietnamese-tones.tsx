import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/src/lib/components/text";
import { ToneContour } from "@/src/lib/components/tone-contour";
import { parseVietnameseSyllables } from "@/src/lib/text-processing/tones";

type Props = { word: string };

export function VietnameseTones({ word }: Props) {
  const { t } = useTranslation();
  return (
    <View>
      {parseVietnameseSyllables(word).map(({ text, tone }, index) => (
        <View key={index} style={styles.syllable}>
          <ToneContour tone={tone} />
          <Text>{text}</Text>
          <Text variant="caption" color="secondaryText">
            {tone} · {t(`tones.${tone}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  syllable: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
    paddingVertical: 2,
  },
});
