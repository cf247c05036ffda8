import { useMemo, useRef, useState } from "react";

import type { Rating, SavedWord } from "@/src/lib/api/generated";
import { useAccount } from "@/src/lib/contexts/account-context";
import { useServices } from "@/src/lib/contexts/services-context";
import type { AccountSnapshot } from "@/src/lib/data/account-store";
import type { Change, ReviewChange } from "@/src/lib/data/changes";
import { createReviewChange } from "@/src/lib/data/create-changes";
import { summarizeDueCards } from "@/src/lib/scheduling/due-cards";

import { useAccountSnapshot } from "./use-account-snapshot";
import { readClock, useClock } from "./use-clock";
import { useShowError } from "./use-error-message";

type ReviewSession = {
  /** Undefined when no card is due. */
  currentWord: SavedWord | undefined;
  /** The word whose card is due after that of `currentWord`. */
  nextWord: SavedWord | undefined;
  dueCount: number;
  /** The ratings given since the screen opened, oldest first. */
  ratings: Rating[];
  rateWord: (word: SavedWord, rating: Rating) => void;
  undoLastRating: () => void;
};

export function useReviewSession(): ReviewSession {
  const { store } = useAccount();
  const { createUuid, hapticFeedback, localeProvider } = useServices();
  const showError = useShowError();
  const snapshot = useAccountSnapshot();
  const { now } = useClock();
  const [reviews, setReviews] = useState<ReviewChange[]>([]);
  const isWritingRef = useRef(false);

  /** Ignores a second tap that arrives while the first is being stored. */
  function commitChange(change: Change, newReviews: ReviewChange[]): void {
    if (isWritingRef.current) {
      return;
    }
    isWritingRef.current = true;
    store
      .enqueueChange(change, () => setReviews(newReviews))
      .catch(showError)
      .finally(() => {
        isWritingRef.current = false;
      });
  }

  function rateWord(word: SavedWord, rating: Rating): void {
    const change = createReviewChange(createUuid(), word, rating, readClock(localeProvider));
    hapticFeedback.playRatingFeedback(rating);
    commitChange(change, [...reviews, change]);
  }

  function undoLastRating(): void {
    const lastReview = reviews.at(-1);
    if (lastReview) {
      commitChange({ ...lastReview, type: "undoReview" }, reviews.slice(0, -1));
    }
  }

  const queue = useMemo(() => describeQueue(snapshot, now), [snapshot, now]);
  return {
    ...queue,
    ratings: reviews.map(({ review }) => review.rating),
    rateWord,
    undoLastRating,
  };
}

function describeQueue(
  { savedWords, entrySummaries }: Pick<AccountSnapshot, "savedWords" | "entrySummaries">,
  now: Date,
): Pick<ReviewSession, "currentWord" | "nextWord" | "dueCount"> {
  const { dueCount, earliestWord, secondEarliestWord } = summarizeDueCards(savedWords, now);
  if (earliestWord && !entrySummaries.has(earliestWord.entryId)) {
    // A card whose entry is unreadable waits until a sync restores it, and blocks no other card.
    const readableWords = new Map(
      [...savedWords].filter(([entryId]) => entrySummaries.has(entryId)),
    );
    return describeQueue({ savedWords: readableWords, entrySummaries }, now);
  }
  return {
    currentWord: dueCount > 0 ? earliestWord : undefined,
    nextWord: secondEarliestWord,
    dueCount,
  };
}
