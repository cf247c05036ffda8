import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useAccount } from "@/src/lib/contexts/account-context";
import { useSession } from "@/src/lib/contexts/session-context";

/** Sends the queue, revokes the token and clears the device. Fails, with nothing lost, if the server is unreachable. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const { api, store, synchronizer } = useAccount();
  const { endSession } = useSession();
  return useMutation({
    mutationFn: async () => {
      if (store.queue.unsentCount > 0) {
        await synchronizer.synchronize();
      }
      await api.signOut();
      await endSession();
    },
  });
}
