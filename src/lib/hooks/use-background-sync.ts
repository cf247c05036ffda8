import { focusManager, useQuery } from "@tanstack/react-query";
import debounce from "lodash.debounce";
import { useEffect } from "react";

import { getRetryDelay } from "@/src/lib/api/get-retry-delay";
import { useAccount } from "@/src/lib/contexts/account-context";

import { useIsOnline } from "./use-is-online";

export const SYNC_QUERY_KEY = ["sync"];

/** Changes made within this delay are sent together. */
const SEND_DELAY_MS = 500;

/** Synchronizes at launch, on reconnect, on foreground, after each change, and when the server asks. */
export function useBackgroundSync(): void {
  const { store, synchronizer, events } = useAccount();
  const isOnline = useIsOnline();

  const { refetch: startSync } = useQuery({
    queryKey: SYNC_QUERY_KEY,
    queryFn: () => synchronizer.synchronize().then(() => null),
    refetchOnReconnect: "always",
    refetchOnWindowFocus: "always",
    refetchInterval: () =>
      synchronizer.failureCount > 0 && getRetryDelay(synchronizer.failureCount),
  });

  useEffect(() => {
    const requestSync = debounce(() => void startSync(), SEND_DELAY_MS);
    const unsubscribers = [
      store.subscribe(() => {
        if (store.queue.unsentCount > 0) {
          requestSync();
        }
      }),
      events.subscribe(({ type }) => {
        if (type === "scheduleReminder" || type === "cancelReminder") {
          requestSync();
        }
      }),
      // Timers stop in the background, so a pending request starts as the app leaves.
      focusManager.subscribe(() => requestSync.flush()),
    ];
    return () => {
      requestSync.cancel();
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }, [store, events, startSync]);

  useEffect(() => {
    if (!isOnline) {
      return;
    }
    events.connect();
    return () => events.disconnect();
  }, [events, isOnline]);
}
