import type { Profile } from "@/src/lib/api/generated";
import { vProfile } from "@/src/lib/api/generated/valibot.gen";
import type { TokenStore } from "@/src/lib/device/types";

import { type KeyValueStorage, RecordStorage } from "./record-storage";

/** `token` is null once the server has refused it. */
export type StoredSession = { profile: Profile; token: string | null };

/** Remembers which account is signed in on this device. */
export class SessionStorage {
  private readonly records: RecordStorage;

  constructor(
    storage: KeyValueStorage,
    private readonly tokenStore: TokenStore,
  ) {
    this.records = new RecordStorage(storage, "session");
  }

  async readSession(): Promise<StoredSession | null> {
    const profile = await this.records.readRecord("profile", vProfile);
    if (profile === undefined) {
      // The iOS keychain outlives an uninstall, so a new installation may find an old token.
      await this.tokenStore.deleteToken();
      return null;
    }
    return { profile, token: await this.tokenStore.getToken() };
  }

  async writeSession(profile: Profile, token: string): Promise<void> {
    // In this order, an interrupted write cannot pair one account's token with another's queue.
    await this.tokenStore.deleteToken();
    await this.records.writeRecords([["profile", profile]]);
    await this.tokenStore.setToken(token);
  }

  expireSession(): Promise<void> {
    return this.tokenStore.deleteToken();
  }

  async removeSession(): Promise<void> {
    await this.tokenStore.deleteToken();
    await this.records.removeRecords(["profile"]);
  }
}
