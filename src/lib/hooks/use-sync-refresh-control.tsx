import { type ReactElement, useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { useAccount } from "@/src/lib/contexts/account-context";
import { usePalette } from "@/src/lib/contexts/theme-context";

import { useShowError } from "./use-error-message";

/** Returns a list's `refreshControl`, which synchronizes the account. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const { synchronizer } = useAccount();
  const palette = usePalette();
  const showError = useShowError();
  const [isRefreshing, setIsRefreshing] = useState(false);

  // RefreshControl stops its animation unless `refreshing` becomes true within this call.
  function startRefresh(): void {
    setIsRefreshing(true);
    synchronizer
      .synchronize()
      .catch(showError)
      .finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={palette.accent}
      colors={[palette.accent]}
      progressBackgroundColor={palette.surface}
    />
  );
}
