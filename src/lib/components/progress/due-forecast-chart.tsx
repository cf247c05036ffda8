import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { SavedWord } from "@/src/lib/api/generated";
import { SectionTitle } from "@/src/lib/components/section-title";
import { Surface } from "@/src/lib/components/surface";
import { LimitedTextScale, Text } from "@/src/lib/components/text";
import { usePalette } from "@/src/lib/contexts/theme-context";
import { useLocalDateFormats } from "@/src/lib/hooks/use-local-date-formats";
import { countDueCardsByDay } from "@/src/lib/scheduling/due-cards";
import { listLocalDates, type LocalDate } from "@/src/lib/scheduling/local-date";

const DAY_COUNT = 7;
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_HEIGHT = 80;

type Props = { savedWords: SavedWord[]; today: LocalDate; timeZone: string };

export const DueForecastChart = memo(function DueForecastChart({
  savedWords,
  today,
  timeZone,
}: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatWeekday, formatDate } = useLocalDateFormats();
  const days = countDueCardsByDay(savedWords, listLocalDates(today, DAY_COUNT), timeZone);
  const maxDueCount = Math.max(1, ...days.map(({ dueCount }) => dueCount));

  return (
    <Surface>
      <SectionTitle>{t("progress.forecast")}</SectionTitle>
      <LimitedTextScale>
        <View style={styles.columns}>
          {days.map(({ date, dueCount }) => (
            <View
              key={date}
              accessible
              role="img"
              aria-label={t("progress.dueOnDay", { day: formatDate(date), dueCount })}
              style={styles.column}
            >
              <Text variant="caption" isCentered maxFontSizeMultiplier={1.2}>
                {dueCount}
              </Text>
              <View
                style={[
                  styles.bar,
                  {
                    height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * dueCount) / maxDueCount),
                    backgroundColor: dueCount > 0 ? palette.accent : palette.separator,
                  },
                ]}
              />
              <Text variant="caption" color="secondaryText" isBold={date === today} isCentered>
                {formatWeekday(date)}
              </Text>
            </View>
          ))}
        </View>
      </LimitedTextScale>
    </Surface>
  );
});

const styles = StyleSheet.create({
  columns: { flexDirection: "row", alignItems: "flex-end" },
  column: { flex: 1, gap: 2 },
  bar: { marginHorizontal: 6, borderTopLeftRadius: 4, borderTopRightRadius: 4 },
});
