import type { StudyWord } from "@/src/lib/study-word";

/** Words count as synonyms if either lists the other as one, or if they share a translation. */
export function areSynonyms(first: StudyWord, second: StudyWord): boolean {
  const firstTerms = new Set(listEquivalentTerms(first));
  return listEquivalentTerms(second).some((term) => firstTerms.has(term));
}

function listEquivalentTerms({ entry }: StudyWord): string[] {
  return [
    entry.headword,
    ...entry.relations.filter(({ kind }) => kind === "synonym").map(({ text }) => text),
    ...entry.senses.flatMap(({ equivalents: { zh, vi, en } }) => [...zh, ...vi, ...en]),
  ];
}
