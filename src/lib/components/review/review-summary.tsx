import { useTranslation } from "react-i18next";

import type { Rating } from "@/src/lib/api/generated";
import { Button } from "@/src/lib/components/button";
import { ScreenContent, ScreenFooter } from "@/src/lib/components/screen";
import { SectionTitle } from "@/src/lib/components/section-title";
import { Statistic, StatisticRow } from "@/src/lib/components/statistic";
import { StatusView } from "@/src/lib/components/status-view";
import { Surface } from "@/src/lib/components/surface";
import { useAccountSnapshot } from "@/src/lib/hooks/use-account-snapshot";
import { useClock } from "@/src/lib/hooks/use-clock";
import { useDateFormatter } from "@/src/lib/hooks/use-date-formatter";
import { navigateBack } from "@/src/lib/navigation";
import { summarizeDueCards } from "@/src/lib/scheduling/due-cards";
import { RATINGS } from "@/src/lib/scheduling/schedule-card";
import { RATING_TINTS } from "@/src/lib/themes";

type Props = { ratings: Rating[] };

export function ReviewSummary({ ratings }: Props) {
  const { t } = useTranslation();
  const clock = useClock();
  const { formatDayAndTime } = useDateFormatter(clock);
  const { earliestWord } = summarizeDueCards(useAccountSnapshot().savedWords, clock.now);
  const nextDueTime = earliestWord && new Date(earliestWord.card.dueAt);

  return (
    <>
      <ScreenContent>
        {nextDueTime ? (
          <StatusView title={t("review.allDone", { time: formatDayAndTime(nextDueTime) })} />
        ) : (
          <StatusView title={t("review.emptyTitle")} message={t("words.emptyMessage")} />
        )}
        {ratings.length > 0 && (
          <Surface>
            <SectionTitle>{t("review.reviewCount", { count: ratings.length })}</SectionTitle>
            <StatisticRow>
              {RATINGS.map((rating) => (
                <Statistic
                  key={rating}
                  label={t(`review.ratings.${rating}`)}
                  value={ratings.filter((givenRating) => givenRating === rating).length}
                  color={RATING_TINTS[rating]}
                />
              ))}
            </StatisticRow>
          </Surface>
        )}
      </ScreenContent>
      <ScreenFooter>
        <Button label={t("common.done")} onPress={navigateBack} />
      </ScreenFooter>
    </>
  );
}
