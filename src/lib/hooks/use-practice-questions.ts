import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useAccount } from "@/src/lib/contexts/account-context";
import { listSavedWords } from "@/src/lib/data/list-saved-words";
import { readStudyWords } from "@/src/lib/data/read-study-words";
import {
  createQuestions,
  type PracticeMode,
  type Question,
  selectRoundWords,
} from "@/src/lib/practice/round";
import { DEVICE_QUERY_OPTIONS } from "@/src/lib/query-client";

import { useLanguagePair } from "./use-profile";

/** Draws a round from the saved words on the device. Each `roundNumber` is a new draw. */
export function usePracticeQuestions(
  mode: PracticeMode,
  roundNumber: number,
): UseQueryResult<Question[]> {
  const { store } = useAccount();
  const pair = useLanguagePair();
  return useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: ["practiceQuestions", mode, roundNumber],
    queryFn: async () => {
      const savedWords = selectRoundWords(mode, listSavedWords(store.getSnapshot()), Math.random);
      return createQuestions(mode, await readStudyWords(store, savedWords, pair), Math.random);
    },
    gcTime: 0,
  });
}
