import { create as createAxios } from "axios";
import MockAdapter from "axios-mock-adapter";

import type { ServerConnection } from "@/src/lib/api/create-api";
import type { Entry, ErrorCode, ServerEvent, SyncPage } from "@/src/lib/api/generated";
import { type AccountState, putWord } from "@/src/lib/data/account-state";
import { applyChanges } from "@/src/lib/data/apply-changes";
import { rankEntries } from "@/src/lib/text-processing/rank-entries";
import { indexWrittenForms } from "@/src/lib/text-processing/written-forms";

import { ENTRIES } from "./entries";
import { createSyncPage, PROFILE } from "./factories";

export const SIGN_IN_CODE = "123456";

export function createErrorReply(status: number, code: ErrorCode) {
  return [status, { code, message: code }];
}

const REMINDER_SETTING = {
  mode: "off",
  dailyTime: "19:00",
  quietStart: "22:00",
  quietEnd: "08:00",
  pushToken: null,
};

/**
 * Enough of the API for the screen tests; `http` replaces any reply. The real server is covered by
 * the tests in e2e/.
 */
export class FakeServer {
  readonly http = new MockAdapter(createAxios(), { onNoMatch: "throwException" });
  readonly entries: Map<string, Entry>;
  readonly reviews = new Map();
  readonly sockets = [];
  account: AccountState;

  constructor({
    entries = [],
    savedWords = [],
    profile = {},
    reminderSetting = {},
    reviewCounts = {},
  } = {}) {
    this.entries = new Map([...ENTRIES, ...entries].map((entry) => [entry.id, entry]));
    this.account = {
      profile: { ...PROFILE, ...profile },
      reminderSetting: { ...REMINDER_SETTING, ...reminderSetting },
      savedWords: new Map(),
      deletedWords: new Map(),
      reviewCounts,
      lookups: [],
    };
    savedWords.forEach((word) => putWord(this.account, word));
    this.resetRoutes();
  }

  get connection(): ServerConnection {
    const { sockets } = this;
    class FakeWebSocket {
      send = jest.fn();
      close = jest.fn();
      constructor(readonly url: string) {
        sockets.push(this);
      }
    }
    return {
      apiUrl: "https://api.example.com",
      httpAdapter: this.http.adapter(),
      WebSocket: FakeWebSocket,
    };
  }

  sendEvent(event: ServerEvent) {
    this.sockets.at(-1).onmessage({ data: JSON.stringify(event) });
  }

  /** Returns each request so far as "METHOD /path?query". */
  listRequests() {
    return this.http.history.map(({ method, url }) => {
      const { pathname, search } = new URL(url);
      return `${method.toUpperCase()} ${pathname}${decodeURIComponent(search)}`;
    });
  }

  createFullPage(): SyncPage {
    const { profile, reminderSetting, lookups, reviewCounts } = this.account;
    const savedWords = this.listWords();
    return createSyncPage({
      profile,
      reminderSetting,
      lookups,
      savedWords,
      entries: [...savedWords, ...lookups].map(({ entryId }) => this.entries.get(entryId)),
      reviewDays: Object.entries(reviewCounts).map(([date, reviewCount]) => ({
        date,
        reviewCount,
      })),
    });
  }

  resetRoutes() {
    this.http.resetHandlers();
    this.addAccountRoutes();
    this.addDictionaryRoutes();
    this.addStudyRoutes();
  }

  private addAccountRoutes() {
    this.http.onPost(/auth\/request/).reply(204);
    this.http.onPost(/auth\/sign-out/).reply(204);
    this.http.onDelete(/profile/).reply(204);
    this.http
      .onPost(/auth\/verify/)
      .reply((request) =>
        readBody(request).code === SIGN_IN_CODE
          ? [200, { token: "new-token", profile: this.account.profile }]
          : createErrorReply(401, "invalid_sign_in_code"),
      );
    this.http
      .onPatch(/profile/)
      .reply((request) => this.applyChange({ type: "updateProfile", fields: readBody(request) }));
    this.http
      .onPut(/reminder-settings/)
      .reply((request) =>
        this.applyChange({ type: "replaceReminderSetting", setting: readBody(request) }),
      );
    this.http.onGet(/sync/).reply(() => [200, this.createFullPage()]);
  }

  private addDictionaryRoutes() {
    this.http.onGet(/entries\?/).reply((request) => {
      const { q: query, lang } = readQuery(request);
      const items = rankEntries(this.entries.values(), query, "zh")
        .filter((entry) => lang === undefined || entry.lang === lang)
        .map((entry) => ({ ...entry, gloss: entry.senses[0].equivalents.vi.join(", ") }));
      return [200, { items, canGenerate: !items.some((item) => item.headword === query) }];
    });
    this.http.onGet(/entries\/resolve/).reply((request) => {
      const { text, lang } = readQuery(request);
      return createEntryReply(indexWrittenForms(this.entries.values(), lang)(text));
    });
    this.http
      .onGet(/entries\//)
      .reply((request) => createEntryReply(this.entries.get(readPathId(request))));
    this.http
      .onPost(/lookups/)
      .reply((request) => this.applyChange({ type: "addLookup", lookup: readBody(request) }));
  }

  private addStudyRoutes() {
    this.http
      .onPut(/saved-words/)
      .reply((request) =>
        this.applyChange({ type: "saveWord", entryId: readPathId(request), ...readBody(request) }),
      );
    this.http.onDelete(/saved-words/).reply((request) =>
      this.applyChange({
        type: "deleteWord",
        entryId: readPathId(request),
        ...readQuery(request),
      }),
    );
    this.http
      .onPost(/reviews/)
      .reply((request) => [
        200,
        { results: readBody(request).map((review) => this.addReview(review)) },
      ]);
    this.http.onDelete(/reviews/).reply((request) => {
      const change = this.reviews.get(readPathId(request));
      this.reviews.delete(readPathId(request));
      return this.applyChange({ ...change, type: "undoReview" });
    });
  }

  private addReview(review) {
    const word = this.listWords().find(({ card }) => card.id === review.cardId);
    if (word === undefined || this.reviews.has(review.id)) {
      return { status: word ? "duplicate" : "rejected" };
    }
    const change = { type: "addReview", entryId: word.entryId, review };
    this.reviews.set(review.id, change);
    this.applyChange(change);
    return { status: "applied" };
  }

  private applyChange(change) {
    this.account = applyChanges(this.account, [change]);
    return [200, {}];
  }

  private listWords() {
    return [...this.account.savedWords.values(), ...this.account.deletedWords.values()];
  }
}

function createEntryReply(entry) {
  return entry ? [200, entry] : createErrorReply(404, "not_found");
}

export function readBody(request) {
  return JSON.parse(request.data);
}

function readQuery(request) {
  return Object.fromEntries(new URL(request.url).searchParams);
}

function readPathId(request) {
  return new URL(request.url).pathname.split("/").at(-1);
}
