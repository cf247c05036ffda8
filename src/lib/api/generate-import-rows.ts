import { getApiErrorCode } from "./errors";
import type { Entry, ImportRow, KumquatApi } from "./generated";
import { GENERATION_POLL_INTERVAL_MS, GENERATION_TIMEOUT_MS } from "./generation-timing";

/** `entry` is undefined if the row is no word, or its generation failed. */
type RowListener = (row: ImportRow, entry: Entry | undefined) => void;

/**
 * Starts generating each of `rows`, then reports each outcome. If the server refuses further words,
 * as at the daily limit, this still waits for those already started and then throws.
 */
export async function generateImportRows(
  api: KumquatApi,
  rows: ImportRow[],
  onRowFinished: RowListener,
): Promise<void> {
  const entriesByRow = new Map<ImportRow, Entry | undefined>();
  try {
    for (const row of rows) {
      entriesByRow.set(row, await startGeneration(api, row));
    }
  } finally {
    for (const [row, entry] of entriesByRow) {
      onRowFinished(row, entry && (await waitUntilReady(api, entry.id)));
    }
  }
}

async function startGeneration(
  api: KumquatApi,
  { text, lang }: ImportRow,
): Promise<Entry | undefined> {
  try {
    return (await api.createEntry({ body: { headword: text, lang } })).data;
  } catch (error) {
    const code = getApiErrorCode(error);
    if (code === "invalid_headword" || code === "invalid_request") {
      return undefined;
    }
    throw error;
  }
}

async function waitUntilReady(api: KumquatApi, id: string): Promise<Entry | undefined> {
  const deadline = Date.now() + GENERATION_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const { data: entry } = await api.getEntry({ path: { id } });
    if (entry.headwordEntryId !== null) {
      return waitUntilReady(api, entry.headwordEntryId);
    }
    if (entry.status !== "generating") {
      return entry.status === "ready" ? entry : undefined;
    }
    await new Promise((resolve) => setTimeout(resolve, GENERATION_POLL_INTERVAL_MS));
  }
  return undefined;
}
