import type { ReactNode } from "react";
import { type AccessibilityProps, StyleSheet, View } from "react-native";

import type { Language } from "@/src/lib/api/generated";
import { usePalette } from "@/src/lib/contexts/theme-context";

import { Reading } from "./reading";
import { Text } from "./text";
import { Touchable } from "./touchable";

type Props = AccessibilityProps & {
  word: { headword: string; lang: Language; reading: string | null; gloss: string };
  onPress: (() => void) | undefined;
  trailing?: ReactNode;
};

/** A word in a list: headword, reading and a one-line gloss. */
export function WordRow({ word, onPress, trailing, ...accessibilityProps }: Props) {
  const palette = usePalette();
  return (
    <Touchable
      {...accessibilityProps}
      onPress={onPress}
      style={[styles.row, { backgroundColor: palette.surface }]}
    >
      <View style={styles.text}>
        <View style={styles.headline}>
          <Text variant="large" isBold>
            {word.headword}
          </Text>
          <Reading reading={word.reading} lang={word.lang} />
        </View>
        <Text color="secondaryText" numberOfLines={1}>
          {word.gloss}
        </Text>
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  text: { flex: 1 },
  headline: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 10 },
});
