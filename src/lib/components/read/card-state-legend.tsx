import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { CardState } from "@/src/lib/api/generated";
import { Text } from "@/src/lib/components/text";
import { CARD_STATES } from "@/src/lib/scheduling/schedule-card";
import { CARD_STATE_TINTS } from "@/src/lib/themes";

/** Follows a saved word in a text, so that color is not the only signal of its state. */
export const CARD_STATE_SYMBOLS: Record<CardState, string> = {
  new: "★",
  learning: "◆",
  review: "✓",
  relearning: "↻",
};

export function CardStateLegend() {
  const { t } = useTranslation();
  return (
    <View style={styles.legend}>
      {CARD_STATES.map((state) => (
        <Text key={state} variant="caption" color={CARD_STATE_TINTS[state]}>
          {CARD_STATE_SYMBOLS[state]} {t(`cardStates.${state}`)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flex: 1, flexDirection: "row", flexWrap: "wrap", columnGap: 10 },
});
