import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Bar } from "react-native-progress";

import { usePalette } from "@/src/lib/contexts/theme-context";
import { SCREEN_MARGIN } from "@/src/lib/themes";

import { Text } from "./text";

type Props = { completedCount: number; totalCount: number };

/** Progress through a review queue or a practice round. */
export function StepProgress({ completedCount, totalCount }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("common.progress", { completedCount, totalCount })}
      style={styles.row}
    >
      <Bar
        progress={completedCount / totalCount}
        width={null}
        borderWidth={0}
        color={palette.accent}
        unfilledColor={palette.separator}
        animated={false}
        style={styles.bar}
      />
      <Text variant="caption" color="secondaryText">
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
});
