import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";

import type { Entry, EntryInput } from "@/src/lib/api/generated";
import { useAccount } from "@/src/lib/contexts/account-context";

import { createEntryQuery } from "./use-entry";

/** Asks the server to generate a word. It joins a running job, or restarts a failed one. */
export function useCreateEntry(): UseMutationResult<Entry, Error, EntryInput> {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body: EntryInput) => (await api.createEntry({ body })).data,
    onSuccess: (entry) => queryClient.setQueryData(createEntryQuery(api, entry.id).queryKey, entry),
  });
}
