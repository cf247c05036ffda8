import { v5 as createUuidV5 } from "uuid";

import type {
  CardSchedule,
  Entry,
  Profile,
  SavedWord,
  Sense,
  SyncPage,
} from "@/src/lib/api/generated";
import { getRecordIds } from "@/src/lib/data/record-ids";
import { createNewSchedule } from "@/src/lib/scheduling/schedule-card";
import { createStudyWord } from "@/src/lib/study-word";

/** 10:00 on Wednesday 10 March in `TIME_ZONE`. */
export const NOW = new Date("2027-03-10T03:00:00.000Z");
export const TODAY = "2027-03-10";
export const TIME_ZONE = "Asia/Ho_Chi_Minh";

export function createId(name: string) {
  return createUuidV5(name, createUuidV5.URL);
}

export function getInstantAfter({ minutes = 0, hours = 0, days = 0 }) {
  return new Date(NOW.getTime() + ((days * 24 + hours) * 60 + minutes) * 60_000).toISOString();
}

export const PROFILE: Profile = {
  id: createId("learner"),
  email: "learner@example.com",
  nativeLang: "vi",
  targetLang: "zh",
  uiLang: "en",
  timezone: TIME_ZONE,
  createdAt: getInstantAfter({ days: -400 }),
};

export function createSense(name: string, fields: Partial<Sense> = {}): Sense {
  return {
    id: createId(`sense ${name}`),
    order: 0,
    pos: "noun",
    reading: null,
    traditional: null,
    sinoVietnamese: null,
    classifier: null,
    definitions: { zh: `${name} 的释义`, vi: `Nghĩa của ${name}`, en: `Definition of ${name}` },
    equivalents: { zh: [], vi: [], en: [] },
    examples: [],
    ...fields,
  };
}

export function createSearchKey(
  key: string,
  match = "spelling",
  { score = 0, isWrittenForm = match === "headword" } = {},
) {
  return { key, match, score, isWrittenForm };
}

export function createEntry(headword: string, fields: Partial<Entry> = {}): Entry {
  return {
    id: createId(`entry ${fields.lang ?? "en"} ${headword}`),
    headword,
    lang: "en",
    reading: null,
    toneMarks: null,
    traditional: null,
    sinoVietnamese: null,
    audioUrl: null,
    source: "dictionary",
    status: "ready",
    failureReason: null,
    headwordEntryId: null,
    updatedAt: PROFILE.createdAt,
    senses: [createSense(headword)],
    relations: [],
    characters: [],
    ...fields,
    searchKeys: [createSearchKey(headword.toLowerCase(), "headword"), ...(fields.searchKeys ?? [])],
  };
}

/** A word that was saved an hour ago, and is due unless `card` says otherwise. */
export function createSavedWord(
  entry: Entry,
  card: Partial<CardSchedule> = {},
  fields: Partial<SavedWord> = {},
): SavedWord {
  const { savedWordId, cardId } = getRecordIds(PROFILE.id, entry.id);
  const addedAt = getInstantAfter({ hours: -1 });
  return {
    id: savedWordId,
    entryId: entry.id,
    senseId: null,
    addedAt,
    changedAt: addedAt,
    deletedAt: null,
    card: { id: cardId, savedWordId, ...createNewSchedule(addedAt), ...card },
    ...fields,
  };
}

export function createSyncPage(fields: Partial<SyncPage> = {}): SyncPage {
  return {
    savedWords: [],
    entries: [],
    reviewDays: [],
    profile: null,
    reminderSetting: null,
    lookups: null,
    cursor: "cursor",
    hasMore: false,
    ...fields,
  };
}

export function createTestStudyWord(entry: Entry, senseIndex = 0) {
  return createStudyWord(entry, entry.senses[senseIndex], createSavedWord(entry).card, PROFILE);
}
