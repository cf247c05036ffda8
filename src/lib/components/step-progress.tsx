import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SCREEN_MARGIN } from "@/src/lib/themes";

import { ProgressBar } from "./progress-bar";
import { Text } from "./text";

type Props = { completedCount: number; totalCount: number };

/** Progress through a review queue or a practice round. */
export function StepProgress({ completedCount, totalCount }: Props) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("common.progress", { completedCount, totalCount })}
      style={styles.row}
    >
      <View style={styles.bar}>
        <ProgressBar fraction={completedCount / totalCount} />
      </View>
      <Text variant="caption" color="secondaryText" style={styles.count}>
        {completedCount} / {totalCount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN + 4,
  },
  bar: { flex: 1 },
  // With proportional digits, each step would resize the bar.
  count: { fontVariant: ["tabular-nums"] },
});
