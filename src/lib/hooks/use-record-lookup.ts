import { useEffect } from "react";

import { useAccount } from "@/src/lib/contexts/account-context";
import { useServices } from "@/src/lib/contexts/services-context";
import { logBackgroundError } from "@/src/lib/log-background-error";

/** Adds the entry to the recent lookups. With no `query` it was opened by a link, which is no lookup. */
export function useRecordLookup(entryId: string, query: string | undefined): void {
  const { store } = useAccount();
  const { createUuid } = useServices();

  useEffect(() => {
    if (query !== undefined) {
      const lookup = { id: createUuid(), query, entryId, at: new Date().toISOString() };
      store.enqueueChange({ type: "addLookup", lookup }).catch(logBackgroundError);
    }
  }, [store, createUuid, entryId, query]);
}
