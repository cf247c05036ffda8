import { createApi, type ServerConnection } from "@/src/lib/api/create-api";
import { EventSocket } from "@/src/lib/api/event-socket";
import type { KumquatApi, Profile } from "@/src/lib/api/generated";

import { AccountStore } from "./account-store";
import { type ReminderDependencies, ReminderScheduler } from "./reminder-scheduler";
import { Synchronizer } from "./synchronizer";

/** A signed-in account: its data on the device and its connections to the server. */
export type Account = {
  api: KumquatApi;
  events: EventSocket;
  store: AccountStore;
  synchronizer: Synchronizer;
  reminderScheduler: ReminderScheduler;
};

type Options = {
  services: ReminderDependencies & { server: ServerConnection };
  profile: Profile;
  token: string;
  onUnauthorized: () => void;
  onChangesRejected: (rejectedCount: number) => void;
};

export async function openAccount(options: Options): Promise<Account> {
  const { services, profile, token, onUnauthorized, onChangesRejected } = options;
  const api = createApi(services.server, { token, onUnauthorized });
  const store = await AccountStore.load(services.storage, profile);
  return {
    api,
    store,
    events: new EventSocket(services.server, token),
    reminderScheduler: new ReminderScheduler(store, services),
    synchronizer: new Synchronizer(api, store, onChangesRejected),
  };
}
