import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { SavedWord } from "@/src/lib/api/generated";
import { ProgressBar } from "@/src/lib/components/progress-bar";
import { SectionTitle } from "@/src/lib/components/section-title";
import { Surface } from "@/src/lib/components/surface";
import { Text } from "@/src/lib/components/text";
import { CARD_STATES } from "@/src/lib/scheduling/schedule-card";
import { CARD_STATE_TINTS } from "@/src/lib/themes";

type Props = { savedWords: SavedWord[] };

export const CardStateChart = memo(function CardStateChart({ savedWords }: Props) {
  const { t } = useTranslation();
  return (
    <Surface>
      <SectionTitle>{t("progress.cardStates")}</SectionTitle>
      {CARD_STATES.map((state) => {
        const label = t(`cardStates.${state}`);
        const cardCount = savedWords.filter(({ card }) => card.state === state).length;
        return (
          <View
            key={state}
            accessible
            role="img"
            aria-label={`${label}: ${cardCount}`}
            style={styles.state}
          >
            <View style={styles.labels}>
              <Text>{label}</Text>
              <Text isBold>{cardCount}</Text>
            </View>
            <ProgressBar
              fraction={cardCount / Math.max(1, savedWords.length)}
              color={CARD_STATE_TINTS[state]}
            />
          </View>
        );
      })}
    </Surface>
  );
});

const styles = StyleSheet.create({
  state: { gap: 4 },
  labels: { flexDirection: "row", justifyContent: "space-between" },
});
