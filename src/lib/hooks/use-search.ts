import { keepPreviousData, skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useDeferredValue, useEffect, useMemo } from "react";

import type { Language } from "@/src/lib/api/generated";
import { useAccount } from "@/src/lib/contexts/account-context";
import { describeEntry, type EntryDescription } from "@/src/lib/data/entry-summary";
import { getQueryKeys, getQueryVariants } from "@/src/lib/text-processing/query-keys";
import { rankEntries } from "@/src/lib/text-processing/rank-entries";

import { useAccountSnapshot } from "./use-account-snapshot";
import { useDebouncedValue } from "./use-debounced-value";
import { createEntryQuery } from "./use-entry";
import { useIsOnline } from "./use-is-online";
import { useLanguagePair } from "./use-profile";

export const MAX_QUERY_LENGTH = 100;

const DEBOUNCE_MS = 300;
const MAX_RESULT_COUNT = 20;
/** The cached matches shown before the server answers: as many as fit above the keyboard. */
const MAX_INTERIM_MATCH_COUNT = 5;

type Search = {
  items: EntryDescription[];
  /** Whether the server has yet to answer the current query. */
  isLoading: boolean;
  /** Whether the server's latest reply found its query to be no known word. */
  canGenerate: boolean;
  error: Error | null;
  retry: () => void;
};

/** Searches the device's cache at once and the server after a debounce. `lang` filters the entries. */
export function useSearch(query: string, lang: Language | undefined): Search {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const pair = useLanguagePair();
  const cachedItems = useCachedMatches(query, lang);

  const debouncedQuery = useDebouncedValue(query, DEBOUNCE_MS);
  const { data, error, isPlaceholderData, refetch } = useQuery({
    // The server chooses each gloss by the language pair.
    queryKey: ["search", debouncedQuery, lang, pair],
    queryFn:
      debouncedQuery === undefined
        ? skipToken
        : async ({ signal }) =>
            (await api.searchEntries({ query: { q: debouncedQuery, lang }, signal })).data,
    placeholderData: keepPreviousData,
    // Subscribing again on return refetches, so a word generated meanwhile replaces its offer.
    subscribed: useIsFocused(),
  });

  const isCurrent = isOnline && debouncedQuery === query;
  const reply = isCurrent && !isPlaceholderData ? data : undefined;
  const currentError = isCurrent ? error : null;
  const isLoading = isOnline && reply === undefined && currentError === null;

  const firstEntryId = reply?.items[0]?.id;
  useEffect(() => {
    if (firstEntryId !== undefined) {
      void queryClient.prefetchQuery(createEntryQuery(api, firstEntryId));
    }
  }, [api, queryClient, firstEntryId]);

  // The previous reply stays below the cached matches while loading, so the list does not flicker.
  const previousReply = isLoading ? data : undefined;
  const interimItems = mergeItems(
    cachedItems.slice(0, MAX_INTERIM_MATCH_COUNT),
    previousReply?.items ?? [],
  );
  return {
    items: reply?.items ?? (isLoading ? interimItems : cachedItems),
    isLoading,
    canGenerate: (reply ?? previousReply)?.canGenerate ?? false,
    error: currentError,
    retry: () => void refetch(),
  };
}

function useCachedMatches(query: string, lang: Language | undefined): EntryDescription[] {
  const pair = useLanguagePair();
  const { entrySummaries, keyPrefixIndex } = useAccountSnapshot();
  const deferredQuery = useDeferredValue(query);
  return useMemo(() => {
    const matches = getQueryVariants(deferredQuery).flatMap((variant) => {
      const candidates = keyPrefixIndex.findEntries(entrySummaries, getQueryKeys(variant));
      return rankEntries(candidates, variant, pair.targetLang);
    });
    return Array.from(new Set(matches))
      .filter((summary) => lang === undefined || summary.lang === lang)
      .slice(0, MAX_RESULT_COUNT)
      .map((summary) => describeEntry(summary, pair));
  }, [entrySummaries, keyPrefixIndex, deferredQuery, lang, pair]);
}

function mergeItems(
  firstItems: EntryDescription[],
  otherItems: EntryDescription[],
): EntryDescription[] {
  const firstIds = new Set(firstItems.map((item) => item.id));
  return [...firstItems, ...otherItems.filter((item) => !firstIds.has(item.id))];
}
