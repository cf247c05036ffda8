import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";
import { useMemo, useState } from "react";

import { generateImportRows } from "@/src/lib/api/generate-import-rows";
import type { Entry, ImportRow, SavedWord } from "@/src/lib/api/generated";
import { useAccount } from "@/src/lib/contexts/account-context";
import { describeEntry } from "@/src/lib/data/entry-summary";

import { SYNC_QUERY_KEY } from "./use-background-sync";
import { useLanguagePair } from "./use-profile";

/** The server's daily limit on new entries for each learner. */
const MAX_GENERATED_ROW_COUNT = 50;
const SAVE_TIMEOUT_MS = 60_000;

export type ImportRowStatus = "found" | "saved" | "unknown";
export type ClassifiedRow = { row: ImportRow; status: ImportRowStatus };

type ImportRows = {
  classifiedRows: ClassifiedRow[];
  /** The number of unknown words that `generation` would try next. */
  generatableCount: number;
  generation: UseMutationResult<void, Error, void>;
  /** Saves the found words, and gives their number. */
  saving: UseMutationResult<number, Error, void>;
};

export function useImportRows(rows: ImportRow[]): ImportRows {
  const { api, store } = useAccount();
  const queryClient = useQueryClient();
  const pair = useLanguagePair();
  const [outcomesByRow, setOutcomesByRow] = useState<ReadonlyMap<ImportRow, ImportRow>>(new Map());

  const classifiedRows = useMemo(
    () =>
      classifyRows(
        rows.map((row) => outcomesByRow.get(row) ?? row),
        store.getSnapshot().savedWords,
      ),
    [rows, outcomesByRow, store],
  );
  const listRows = (status: ImportRowStatus) =>
    classifiedRows.filter((item) => item.status === status).map(({ row }) => row);
  const generatableRows = listRows("unknown")
    .filter((row) => !outcomesByRow.has(row))
    .slice(0, MAX_GENERATED_ROW_COUNT);

  function recordOutcome(row: ImportRow, entry: Entry | undefined): void {
    const outcome = entry ? { ...row, ...describeEntry(entry, pair), entryId: entry.id } : row;
    setOutcomesByRow((outcomes) => new Map(outcomes).set(row, outcome));
  }

  const generation = useMutation({
    mutationFn: () => generateImportRows(api, generatableRows, recordOutcome),
  });

  const saving = useMutation({
    mutationFn: async () => {
      const entryIds = listRows("found").flatMap(({ entryId }) => entryId ?? []);
      const { data } = await api.saveWords({ body: { entryIds }, timeout: SAVE_TIMEOUT_MS });
      // The words reach the device through sync, which retries by itself if it fails.
      await queryClient.refetchQueries({ queryKey: SYNC_QUERY_KEY });
      return data.savedCount;
    },
  });

  return { classifiedRows, generatableCount: generatableRows.length, generation, saving };
}

/** A word that the list repeats, in any spelling, counts once. */
function classifyRows(rows: ImportRow[], savedWords: Map<string, SavedWord>): ClassifiedRow[] {
  const distinctRows = new Map(rows.map((row) => [row.entryId ?? row.text, row])).values();
  return Array.from(distinctRows, (row) => {
    if (row.entryId === null) {
      return { row, status: "unknown" };
    }
    return { row, status: savedWords.has(row.entryId) ? "saved" : "found" };
  });
}
