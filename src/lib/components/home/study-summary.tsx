import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/lib/components/button";
import { Statistic, StatisticRow } from "@/src/lib/components/statistic";
import { Surface } from "@/src/lib/components/surface";
import { Text } from "@/src/lib/components/text";
import { useAccountSnapshot } from "@/src/lib/hooks/use-account-snapshot";
import { useClock } from "@/src/lib/hooks/use-clock";
import { useDateFormatter } from "@/src/lib/hooks/use-date-formatter";
import { summarizeDueCards } from "@/src/lib/scheduling/due-cards";
import { getEndOfDay, getLocalDate } from "@/src/lib/scheduling/local-date";
import { getCurrentStreak } from "@/src/lib/scheduling/streak";

export function StudySummary() {
  const { t } = useTranslation();
  const { savedWords, reviewCounts } = useAccountSnapshot();
  const clock = useClock();
  const { formatDayAndTime } = useDateFormatter(clock);

  const today = getLocalDate(clock.now, clock.timeZone);
  const { dueCount, earliestWord } = summarizeDueCards(
    savedWords,
    getEndOfDay(today, clock.timeZone),
  );
  const nextDueTime = earliestWord && new Date(earliestWord.card.dueAt);
  const isCardDue = nextDueTime !== undefined && nextDueTime <= clock.now;

  return (
    <Surface>
      <StatisticRow>
        <Statistic icon="words" label={t("home.dueToday")} value={dueCount} />
        <Statistic
          icon="streak"
          label={t("home.streak")}
          value={getCurrentStreak(reviewCounts, today)}
        />
      </StatisticRow>
      <Button
        variant={isCardDue ? "primary" : "secondary"}
        label={t("review.title")}
        onPress={() => router.navigate("/review")}
      />
      {nextDueTime && !isCardDue && (
        <Text variant="caption" color="secondaryText" isCentered>
          {t("home.nextDue", { time: formatDayAndTime(nextDueTime) })}
        </Text>
      )}
    </Surface>
  );
}
