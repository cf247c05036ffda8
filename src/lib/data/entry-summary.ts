import * as v from "valibot";

import type { Entry, SearchItem } from "@/src/lib/api/generated";
import { vEntry, vSense } from "@/src/lib/api/generated/valibot.gen";
import { getTranslationLanguage, type LanguagePair } from "@/src/lib/languages";

const MAX_GLOSS_MEANING_COUNT = 4;

/** The part of an entry that stays in memory, for lists and offline search. */
export const entrySummarySchema = v.object({
  ...v.pick(vEntry, ["id", "headword", "lang", "reading", "searchKeys"]).entries,
  senses: v.array(v.pick(vSense, ["id", "reading", "equivalents"])),
  /** Milliseconds since the epoch. */
  cachedAt: v.number(),
});

export type EntrySummary = v.InferOutput<typeof entrySummarySchema>;

export function summarizeEntry(entry: Entry, cachedAt: number): EntrySummary {
  const { id, headword, lang, reading, searchKeys } = entry;
  const senses = entry.senses.map((sense) => ({
    id: sense.id,
    reading: sense.reading,
    equivalents: sense.equivalents,
  }));
  return { id, headword, lang, reading, searchKeys, senses, cachedAt };
}

/** Returns the sense that a word was saved with, or the first if that sense no longer exists. */
export function findSavedSense<SenseType extends { id: string }>(
  senses: SenseType[],
  senseId: string | null | undefined,
): SenseType | undefined {
  return senses.find((sense) => sense.id === senseId) ?? senses[0];
}

/** An entry as one row of a list. */
export type EntryDescription = Omit<SearchItem, "match">;

/** Describes an entry for the learner. The reading and the first equivalents are those of `senseId`. */
export function describeEntry(
  summary: Omit<EntrySummary, "cachedAt">,
  pair: LanguagePair,
  senseId?: string | null,
): EntryDescription {
  const { id, headword, lang, senses } = summary;
  const leadingSense = findSavedSense(senses, senseId);
  const translationLang = getTranslationLanguage(lang, pair);
  const equivalentsBySense = [leadingSense, ...senses].map(
    (sense) => sense?.equivalents[translationLang] ?? [],
  );
  return {
    id,
    headword,
    lang,
    reading: leadingSense?.reading ?? summary.reading,
    gloss: buildGloss(equivalentsBySense),
  };
}

/** Like the server's gloss: one equivalent for each sense, or all of them if there is one meaning. */
function buildGloss(equivalentsBySense: string[][]): string {
  const meanings = [
    ...new Set(equivalentsBySense.flatMap((equivalents) => equivalents.slice(0, 1))),
  ];
  return meanings.length > 1
    ? meanings.slice(0, MAX_GLOSS_MEANING_COUNT).join("; ")
    : (equivalentsBySense.find((equivalents) => equivalents.length > 0) ?? []).join(", ");
}
