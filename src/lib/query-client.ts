import { focusManager, onlineManager, QueryClient } from "@tanstack/react-query";
import { AppState } from "react-native";

import type { NetworkMonitor } from "@/src/lib/device/types";

/** Options for a query that reads the device once; later values arrive through `setQueryData`. */
export const DEVICE_QUERY_OPTIONS = {
  networkMode: "always",
  staleTime: Infinity,
  structuralSharing: false,
} as const;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: false },
      // By default an offline mutation waits. Ours fail at once, so that the screen can say why.
      mutations: { networkMode: "always" },
    },
  });
}

/** Tells React Query about connectivity and the foreground, which it cannot detect on a phone. */
export function connectQueryManagers(networkMonitor: NetworkMonitor): void {
  onlineManager.setEventListener((setOnline) => networkMonitor.subscribe(setOnline));
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener("change", (state) =>
      setFocused(state === "active"),
    );
    return () => subscription.remove();
  });
}
