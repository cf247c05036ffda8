import { StyleSheet, View } from "react-native";

import { Text } from "@/src/lib/components/text";
import { usePalette } from "@/src/lib/contexts/theme-context";
import type { LocalDate } from "@/src/lib/scheduling/local-date";
import type { ColorName } from "@/src/lib/themes";

const SHADES: { minReviewCount: number; background: ColorName; foreground: ColorName }[] = [
  { minReviewCount: 30, background: "accent", foreground: "onAccent" },
  { minReviewCount: 10, background: "mediumActivity", foreground: "text" },
  { minReviewCount: 1, background: "lowActivity", foreground: "text" },
];

type Props = { date: LocalDate; label: string; reviewCount: number; isToday: boolean };

/** A day's number, shaded by its review count, with that count below it. */
export function CalendarDay({ date, label, reviewCount, isToday }: Props) {
  const palette = usePalette();
  const shade = SHADES.find(({ minReviewCount }) => reviewCount >= minReviewCount);
  const color = shade?.foreground ?? "secondaryText";

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[
        styles.day,
        shade && { backgroundColor: palette[shade.background] },
        isToday && { borderWidth: 2, borderColor: palette.text },
      ]}
    >
      <Text variant="caption" color={color} isBold={shade !== undefined}>
        {new Date(date).getUTCDate()}
      </Text>
      {shade && (
        <Text color={color} style={styles.count}>
          ×{reviewCount}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { minHeight: 40, alignItems: "center", justifyContent: "center", borderRadius: 6 },
  count: { fontSize: 10, lineHeight: 12 },
});
