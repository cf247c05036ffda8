import { randomUUID } from "node:crypto";

import { millisecondsInDay } from "date-fns/constants";

import { createApi } from "@/src/lib/api/create-api";
import type { CardSchedule, KumquatApi, Language } from "@/src/lib/api/generated";

import { API_URL } from "./environment";

export const SERVER = { apiUrl: API_URL };

export function createEmail() {
  return `learner-${randomUUID().slice(0, 8)}@example.com`;
}

export async function fetchSignInCode(email: string) {
  const response = await fetch(`${API_URL}/dev/sign-in-codes?${new URLSearchParams({ email })}`);
  return (await response.json()).code;
}

/** Creates an account through the API. Its `api` acts as the learner's other device. */
export async function createAccount(profileFields = {}, email = createEmail()) {
  await createApi(SERVER).requestSignInCode({ body: { email } });
  const code = await fetchSignInCode(email);
  const { token } = (await createApi(SERVER).verifySignInCode({ body: { email, code } })).data;

  const api = createApi(SERVER, { token, onUnauthorized() {} });
  const { data: profile } = await api.replaceProfile({
    body: {
      nativeLang: "vi",
      targetLang: "zh",
      uiLang: "en",
      timezone: "Asia/Saigon",
      ...profileFields,
    },
  });
  return { api, email, token, profile };
}

export async function fetchEntry(api: KumquatApi, text: string, lang: Language = "zh") {
  return (await api.resolveEntry({ query: { text, lang } })).data;
}

export async function saveWord(api: KumquatApi, text: string, lang: Language = "zh") {
  const { id: entryId } = await fetchEntry(api, text, lang);
  return (await api.saveWord({ path: { entryId }, body: {} })).data;
}

export async function saveWords(api: KumquatApi, texts: string[], lang: Language = "zh") {
  const savedWords = [];
  for (const text of texts) {
    savedWords.push(await saveWord(api, text, lang));
  }
  return savedWords;
}

/** Rates `card` Good `daysAgo` days ago, as if its schedule had been `previousFields` then. */
export async function addPastReview(
  api: KumquatApi,
  card,
  daysAgo: number,
  previousFields: Partial<CardSchedule> = {},
) {
  const { state, ease, intervalDays, dueAt, reps, lapses } = { ...card, ...previousFields };
  const review = {
    cardId: card.id,
    rating: "good",
    reviewedAt: new Date(Date.now() - daysAgo * millisecondsInDay).toISOString(),
    previousCard: { state, ease, intervalDays, dueAt, reps, lapses },
  };
  return (await api.submitReviews({ body: [review] })).data.results[0].card;
}

/** Returns everything that the server holds for the account. */
export async function fetchServerState(api: KumquatApi) {
  return (await api.getChanges()).data;
}
