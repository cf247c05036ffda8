import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { CardStateChart } from "@/src/lib/components/progress/card-state-chart";
import { DueForecastChart } from "@/src/lib/components/progress/due-forecast-chart";
import { StudyCalendar } from "@/src/lib/components/progress/study-calendar";
import { ScreenContent } from "@/src/lib/components/screen";
import { Statistic, StatisticRow } from "@/src/lib/components/statistic";
import { Surface } from "@/src/lib/components/surface";
import { TabScreen } from "@/src/lib/components/tab-screen";
import { useAccountSnapshot } from "@/src/lib/hooks/use-account-snapshot";
import { useClock } from "@/src/lib/hooks/use-clock";
import { useSyncRefreshControl } from "@/src/lib/hooks/use-sync-refresh-control";
import { getLocalDate } from "@/src/lib/scheduling/local-date";
import { getCurrentStreak, getLongestStreak } from "@/src/lib/scheduling/streak";

export default function ProgressRoute() {
  const { t } = useTranslation();
  const refreshControl = useSyncRefreshControl();
  const { savedWords, reviewCounts } = useAccountSnapshot();
  const { now, timeZone } = useClock();
  const today = getLocalDate(now, timeZone);
  const words = useMemo(() => Array.from(savedWords.values()), [savedWords]);

  return (
    <TabScreen>
      <ScreenContent refreshControl={refreshControl} contentContainerStyle={styles.content}>
        <Surface>
          <StatisticRow>
            <Statistic
              icon="streak"
              label={t("progress.currentStreak")}
              value={getCurrentStreak(reviewCounts, today)}
            />
            <Statistic
              icon="longestStreak"
              label={t("progress.longestStreak")}
              value={getLongestStreak(reviewCounts)}
            />
            <Statistic icon="saved" label={t("progress.savedWords")} value={savedWords.size} />
          </StatisticRow>
        </Surface>
        <StudyCalendar reviewCounts={reviewCounts} today={today} />
        <DueForecastChart savedWords={words} today={today} timeZone={timeZone} />
        <CardStateChart savedWords={words} />
      </ScreenContent>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
});
