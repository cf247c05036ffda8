import { useAccount } from "@/src/lib/contexts/account-context";
import type { Change } from "@/src/lib/data/changes";

import { useShowError } from "./use-error-message";

/** Returns a function that queues a change, and tells the learner if it could not be stored. */
export function useEnqueueChange(): (change: Change) => void {
  const { store } = useAccount();
  const showError = useShowError();
  return function enqueueChange(change) {
    store.enqueueChange(change).catch(showError);
  };
}
