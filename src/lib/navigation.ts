import { router } from "expo-router";

import type { Language } from "@/src/lib/api/generated";

/** Goes back, or to Home if a link or a notification opened the current screen. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace("/");
  }
}

/** With a `query`, the entry joins the recent lookups. */
export function openEntry(id: string, query?: string): void {
  router.push({ pathname: "/entry/[id]", params: { id, query } });
}

export type WordLink = { text: string; lang: Language; entryId?: string | null };

/** Opens a relation or an equivalent, whose entry may not be known or may not exist yet. */
export function openWordLink({ text, lang, entryId }: WordLink): void {
  if (entryId) {
    openEntry(entryId);
  } else {
    generateWord(text, lang);
  }
}

/** Opens a word, and generates its entry without asking if there is none. */
export function generateWord(text: string, lang: Language, query?: string): void {
  router.push({ pathname: "/lookup", params: { text, lang, query, ifMissing: "generate" } });
}

/** Opens a word met in a photo or a text, or the offer to generate it. */
export function lookUpWord(text: string, lang: Language): void {
  router.push({ pathname: "/lookup", params: { text, lang, query: text, ifMissing: "offer" } });
}
