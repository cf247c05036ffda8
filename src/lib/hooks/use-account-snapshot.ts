import { useNavigation } from "expo-router";
import { useCallback, useSyncExternalStore } from "react";

import { useAccount } from "@/src/lib/contexts/account-context";
import type { AccountSnapshot } from "@/src/lib/data/account-store";

/**
 * Returns the account's data. Only the focused screen follows changes, so that a rating does not
 * also sort the word list behind it. Other screens catch up when they gain focus.
 */
export function useAccountSnapshot(): AccountSnapshot {
  const { store } = useAccount();
  const navigation = useNavigation();

  const subscribeWhileFocused = useCallback(
    (listener: () => void) => {
      const unsubscribeFromStore = store.subscribe(() => navigation.isFocused() && listener());
      const unsubscribeFromFocus = navigation.addListener("focus", listener);
      return () => {
        unsubscribeFromStore();
        unsubscribeFromFocus();
      };
    },
    [store, navigation],
  );

  return useSyncExternalStore(subscribeWhileFocused, store.getSnapshot);
}
