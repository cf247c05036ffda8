import * as v from "valibot";

import type { Profile, ReminderSetting, SavedWord, SyncPage } from "@/src/lib/api/generated";
import {
  vProfile,
  vLookupSummary,
  vReminderSetting,
  vSavedWord,
} from "@/src/lib/api/generated/valibot.gen";

import { type AccountState, copyAccountState, putWord } from "./account-state";
import { PagedRecords } from "./paged-records";
import type { RecordStorage } from "./record-storage";

const DEFAULT_REMINDER_SETTING: ReminderSetting = {
  mode: "off",
  dailyTime: "19:00",
  quietStart: "22:00",
  quietEnd: "08:00",
  pushToken: null,
};

/** The account as the server last reported it. Only `GET /sync` pages change it. */
export class ServerReplica {
  private constructor(
    private readonly records: RecordStorage,
    private readonly wordRecords: PagedRecords<SavedWord>,
    public state: AccountState,
    /** Undefined until the first page arrives. */
    public cursor: string | undefined,
  ) {}

  static async load(records: RecordStorage, signInProfile: Profile): Promise<ServerReplica> {
    const wordRecords = new PagedRecords(records, "words/", vSavedWord);
    const [profile, reminderSetting, reviewCounts, lookups, words, cursor] = await Promise.all([
      records.readRecord("profile", vProfile),
      records.readRecord("reminder-setting", vReminderSetting),
      records.readRecord("review-counts", v.record(v.string(), v.number())),
      records.readRecord("lookups", v.array(vLookupSummary)),
      wordRecords.loadItems(),
      records.readRecord("cursor", v.string()),
    ]);

    const state: AccountState = {
      profile: profile ?? signInProfile,
      reminderSetting: reminderSetting ?? DEFAULT_REMINDER_SETTING,
      reviewCounts: reviewCounts ?? {},
      lookups: lookups ?? [],
      savedWords: new Map(),
      deletedWords: new Map(),
    };
    words.forEach((word) => putWord(state, word));

    // With no cursor the next pull fetches everything, and so replaces a corrupt record.
    return new ServerReplica(
      records,
      wordRecords,
      state,
      records.hasCorruptRecord ? undefined : cursor,
    );
  }

  async applyPage(page: SyncPage): Promise<void> {
    const draft = copyAccountState(this.state);
    const changedRecords: [string, unknown][] = [];

    page.savedWords.forEach((word) => putWord(draft, word));
    for (const { date, reviewCount } of page.reviewDays) {
      draft.reviewCounts[date] = reviewCount;
    }
    if (page.reviewDays.length > 0) {
      changedRecords.push(["review-counts", draft.reviewCounts]);
    }
    if (page.profile) {
      draft.profile = page.profile;
      changedRecords.push(["profile", page.profile]);
    }
    if (page.reminderSetting) {
      draft.reminderSetting = page.reminderSetting;
      changedRecords.push(["reminder-setting", page.reminderSetting]);
    }
    if (page.lookups) {
      draft.lookups = page.lookups;
      changedRecords.push(["lookups", page.lookups]);
    }

    // The cursor is written last, so an interrupted write is repeated by the next pull.
    await this.wordRecords.putItems(page.savedWords);
    await this.records.writeRecords(changedRecords);
    await this.records.writeRecords([["cursor", page.cursor]]);
    this.state = draft;
    this.cursor = page.cursor;
  }
}
