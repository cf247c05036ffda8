import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";

import { getApiErrorCode } from "@/src/lib/api/errors";
import type { Language } from "@/src/lib/api/generated";
import { useAccount } from "@/src/lib/contexts/account-context";
import { normalizeText } from "@/src/lib/text-processing/query-keys";
import { indexWrittenForms } from "@/src/lib/text-processing/written-forms";

import { createEntryQuery, type PendingResult } from "./use-entry";

export type ResolvedWord =
  { status: "found"; entryId: string } | { status: "missing" } | PendingResult;

/** Finds the entry of a word as it is written in a text, on the device or on the server. */
export function useResolvedWord(text: string, lang: Language): ResolvedWord {
  const { api, store } = useAccount();
  const queryClient = useQueryClient();
  const cachedEntry = useMemo(() => {
    const { entrySummaries, keyPrefixIndex } = store.getSnapshot();
    const candidates = keyPrefixIndex.findEntries(entrySummaries, [normalizeText(text)]);
    return indexWrittenForms(candidates, lang)(text);
  }, [store, text, lang]);
  // A cached form may be an uncached headword: "left" has an entry besides that of leave.
  const isCachedHeadword = cachedEntry?.headword === text;

  const {
    data: serverEntryId,
    error,
    isFetching,
    isPaused,
    refetch,
  } = useQuery({
    queryKey: ["resolvedWord", text, lang],
    queryFn: async ({ signal }) => {
      const { data: entry } = await api.resolveEntry({ query: { text, lang }, signal });
      queryClient.setQueryData(createEntryQuery(api, entry.id).queryKey, entry);
      return entry.id;
    },
    enabled: !isCachedHeadword,
    // A refetch would interrupt the generation that follows a miss.
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });

  if (serverEntryId === undefined && isFetching) {
    return { status: "loading" };
  }
  const entryId = serverEntryId ?? cachedEntry?.id;
  if (entryId !== undefined) {
    return { status: "found", entryId };
  }
  if (error === null || isPaused) {
    return { status: "offline" };
  }
  return getApiErrorCode(error) === "not_found"
    ? { status: "missing" }
    : { status: "error", error, retry: () => void refetch() };
}
