import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AnnouncedText } from "@/src/lib/components/announced-text";
import { IconButton } from "@/src/lib/components/icon-button";
import { Surface } from "@/src/lib/components/surface";
import { LimitedTextScale, Text } from "@/src/lib/components/text";
import { useLocalDateFormats } from "@/src/lib/hooks/use-local-date-formats";
import { addLocalMonths, getLocalMonth, listMonthWeeks } from "@/src/lib/scheduling/calendar-month";
import type { LocalDate } from "@/src/lib/scheduling/local-date";
import type { ReviewCounts } from "@/src/lib/scheduling/streak";

import { CalendarDay } from "./calendar-day";

type Props = { reviewCounts: ReviewCounts; today: LocalDate };

export const StudyCalendar = memo(function StudyCalendar({ reviewCounts, today }: Props) {
  const { t } = useTranslation();
  const { formatMonth, formatWeekday, formatDate } = useLocalDateFormats();
  const [monthOffset, setMonthOffset] = useState(0);
  const month = addLocalMonths(getLocalMonth(today), monthOffset);
  const weeks = listMonthWeeks(month);

  function renderDay(date: LocalDate) {
    const count = reviewCounts[date] ?? 0;
    const label = `${formatDate(date)}: ${t("review.reviewCount", { count })}`;
    return <CalendarDay date={date} label={label} reviewCount={count} isToday={date === today} />;
  }

  return (
    <Surface style={styles.calendar}>
      <View style={styles.header}>
        <IconButton
          icon="previous"
          label={t("progress.previousMonth")}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <AnnouncedText role="heading" variant="heading" isCentered style={styles.cell}>
          {formatMonth(`${month}-01`)}
        </AnnouncedText>
        <IconButton
          icon="next"
          label={t("progress.nextMonth")}
          onPress={monthOffset < 0 ? () => setMonthOffset(monthOffset + 1) : undefined}
        />
      </View>
      <LimitedTextScale>
        <View aria-hidden style={styles.week}>
          {weeks[0]?.map((date, dayIndex) => (
            <Text
              key={dayIndex}
              variant="caption"
              color="secondaryText"
              isCentered

              style={styles.cell}
            >
              {formatWeekday(date)}
            </Text>
          ))}
        </View>
        {weeks.map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((date, dayIndex) => (
              <View key={dayIndex} style={styles.cell}>
                {getLocalMonth(date) === month && renderDay(date)}
              </View>
            ))}
          </View>
        ))}
      </LimitedTextScale>
    </Surface>
  );
});

const styles = StyleSheet.create({
  calendar: { gap: 4, padding: 12, paddingTop: 4 },
  header: { flexDirection: "row", alignItems: "center" },
  week: { flexDirection: "row", gap: 4 },
  cell: { flex: 1 },
});
