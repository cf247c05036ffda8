import { createApi, type ServerConnection } from "@/src/lib/api/create-api";
import { EventSocket } from "@/src/lib/api/event-socket";
import type { KumquatApi, Profile } from "@/src/lib/api/generated";

import { AccountStore } from "./account-store";
import type { KeyValueStorage } from "./record-storage";
import { Synchronizer } from "./synchronizer";

/** A signed-in account: its data on the device and its connections to the server. */
export type Account = {
  api: KumquatApi;
  events: EventSocket;
  store: AccountStore;
  synchronizer: Synchronizer;
};

type Options = {
  server: ServerConnection;
  storage: KeyValueStorage;
  profile: Profile;
  token: string;
  onUnauthorized: () => void;
  onChangesRejected: (rejectedCount: number) => void;
};

export async function openAccount(options: Options): Promise<Account> {
  const { server, storage, profile, token, onUnauthorized, onChangesRejected } = options;
  const api = createApi(server, { token, onUnauthorized });
  const store = await AccountStore.load(storage, profile);
  return {
    api,
    store,
    events: new EventSocket(server, token),
    synchronizer: new Synchronizer(api, store, onChangesRejected),
  };
}
