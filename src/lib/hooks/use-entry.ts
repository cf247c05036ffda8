import { queryOptions, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";

import type { Entry, KumquatApi } from "@/src/lib/api/generated";
import { useAccount } from "@/src/lib/contexts/account-context";
import { logBackgroundError } from "@/src/lib/log-background-error";

const ENTRY_STALE_TIME_MS = 60_000;

export function createEntryQuery(api: KumquatApi, id: string) {
  return queryOptions({
    queryKey: ["entry", id],
    queryFn: async ({ signal }) => (await api.getEntry({ path: { id }, signal })).data,
    staleTime: (query) => (query.state.data?.status === "ready" ? ENTRY_STALE_TIME_MS : 0),
  });
}

/** Reads an entry from the device. The result is null if it is not cached. */
export function useCachedEntry(entryId: string): UseQueryResult<Entry | null> {
  const { store } = useAccount();
  return useQuery({
    queryKey: ["cachedEntry", entryId],
    queryFn: async () => (await store.readEntries([entryId]))[0] ?? null,
    networkMode: "always",
    staleTime: (query) => (query.state.data ? ENTRY_STALE_TIME_MS : 0),
    gcTime: 0,
  });
}

/** The states in which there is no entry to show yet. */
export type PendingResult =
  | { status: "loading" }
  | { status: "offline" }
  | { status: "error"; error: Error; retry: () => void };

/** Returns the cached entry at once, replaces it with the server's, and caches that. */
export function useEntry(entryId: string): { status: "loaded"; entry: Entry } | PendingResult {
  const { api, store } = useAccount();
  const cachedQuery = useCachedEntry(entryId);
  const {
    data: serverEntry,
    error,
    isPaused,
    isFetching,
    refetch,
  } = useQuery(createEntryQuery(api, entryId));

  useEffect(() => {
    if (serverEntry?.status === "ready") {
      store.cacheEntry(serverEntry).catch(logBackgroundError);
    }
  }, [store, serverEntry]);

  const entry = serverEntry ?? cachedQuery.data;
  if (entry) {
    return { status: "loaded", entry };
  }
  if (cachedQuery.isPending || isFetching) {
    return { status: "loading" };
  }
  return error && !isPaused
    ? { status: "error", error, retry: () => void refetch() }
    : { status: "offline" };
}
