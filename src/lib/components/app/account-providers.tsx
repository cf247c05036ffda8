import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { QueryClientProvider } from "@tanstack/react-query";
import { type PropsWithChildren, useState } from "react";

import { AccountContext } from "@/src/lib/contexts/account-context";
import type { Account } from "@/src/lib/data/open-account";
import { useBackgroundSync } from "@/src/lib/hooks/use-background-sync";
import { useProfileLocale } from "@/src/lib/hooks/use-profile-locale";
import { useReminders } from "@/src/lib/hooks/use-reminders";
import { createQueryClient } from "@/src/lib/query-client";

type Props = PropsWithChildren<{ account: Account }>;

export function AccountProviders({ account, children }: Props) {
  // Each sign-in has its own query cache, so the next account sees nothing of this one.
  const [queryClient] = useState(createQueryClient);
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>
        <BackgroundTasks />
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      </QueryClientProvider>
    </AccountContext>
  );
}

/** A leaf component, so that the state of these hooks re-renders no screen. */
function BackgroundTasks() {
  useBackgroundSync();
  useProfileLocale();
  useReminders();
  return null;
}
