import { useTranslation } from "react-i18next";

import { IconButton } from "@/src/lib/components/icon-button";
import { ReviewCard } from "@/src/lib/components/review/review-card";
import { ReviewSummary } from "@/src/lib/components/review/review-summary";
import { Screen } from "@/src/lib/components/screen";
import { StepProgress } from "@/src/lib/components/step-progress";
import { TopBar } from "@/src/lib/components/top-bar";
import { useReviewSession } from "@/src/lib/hooks/use-review-session";

export default function ReviewRoute() {
  const { t } = useTranslation();
  const { currentWord, nextWord, dueCount, ratings, rateWord, undoLastRating } = useReviewSession();

  return (
    <Screen>
      <TopBar title={t("review.title")}>
        {ratings.length > 0 && (
          <IconButton icon="undo" color="text" label={t("review.undo")} onPress={undoLastRating} />
        )}
      </TopBar>
      {currentWord ? (
        <>
          <StepProgress completedCount={ratings.length} totalCount={ratings.length + dueCount} />
          <ReviewCard
            word={currentWord}
            nextWord={nextWord}
            onRate={(rating) => rateWord(currentWord, rating)}
          />
        </>
      ) : (
        <ReviewSummary ratings={ratings} />
      )}
    </Screen>
  );
}
