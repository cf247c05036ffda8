import type { Entry, Language, Sense } from "@/src/lib/api/generated";

/** `audioUrl` is relative to the API address. */
export type Utterance = { text: string; lang: Language; audioUrl?: string | null };

/**
 * Returns what the play button says for a headword. A device voice cannot be told which reading of
 * 长 or "record" to use, so a sense with its own reading is spoken inside its first example.
 */
export function getHeadwordUtterance(entry: Entry, sense: Sense | undefined): Utterance {
  const hasOwnReading = Boolean(sense?.reading) && sense?.reading !== entry.reading;
  const example = sense?.examples[0];
  if (hasOwnReading && example) {
    return { text: example.text, lang: entry.lang };
  }
  return { text: entry.headword, lang: entry.lang, audioUrl: entry.audioUrl };
}
