import { useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import {
  GENERATION_POLL_INTERVAL_MS,
  GENERATION_TIMEOUT_MS,
} from "@/src/lib/api/generation-timing";
import { useAccount } from "@/src/lib/contexts/account-context";

import { createEntryQuery } from "./use-entry";

/**
 * Keeps an unfinished entry's query current: at once through the WebSocket, and by polling while
 * `isWaiting`. Calls `onTimeout` after 30 s of waiting.
 */
export function useGenerationUpdates(
  entryId: string,
  isWaiting: boolean,
  onTimeout: () => void,
): void {
  const { api, events } = useAccount();
  const handleTimeout = useEffectEvent(onTimeout);
  const { refetch } = useQuery({
    ...createEntryQuery(api, entryId),
    refetchOnMount: false,
    refetchInterval: isWaiting && GENERATION_POLL_INTERVAL_MS,
  });

  useEffect(() => {
    if (!isWaiting) {
      return;
    }
    const stopWatching = events.watchEntry(entryId, () => void refetch());
    const timer = setTimeout(() => handleTimeout(), GENERATION_TIMEOUT_MS);
    return () => {
      stopWatching();
      clearTimeout(timer);
    };
  }, [events, entryId, isWaiting, refetch]);
}
