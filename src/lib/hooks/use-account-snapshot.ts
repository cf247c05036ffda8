import { useIsFocused } from "expo-router";
import { useSyncExternalStore } from "react";

import { useAccount } from "@/src/lib/contexts/account-context";
import type { AccountSnapshot } from "@/src/lib/data/account-store";

function skipSubscription(): () => void {
  return () => {};
}

/**
 * Returns the account's data. Only the focused screen follows changes, so that a rating does not
 * also pay for sorting the word list behind it.
 */
export function useAccountSnapshot(): AccountSnapshot {
  const { store } = useAccount();
  return useSyncExternalStore(
    useIsFocused() ? store.subscribe : skipSubscription,
    store.getSnapshot,
  );
}
