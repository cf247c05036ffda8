import { Mutex } from "async-mutex";
import * as v from "valibot";

import type { PushGateway, ReminderContent } from "@/src/lib/device/types";
import type { Clock } from "@/src/lib/scheduling/local-date";
import { planReminders } from "@/src/lib/scheduling/plan-reminders";

import type { AccountStore } from "./account-store";
import { type KeyValueStorage, RecordStorage } from "./record-storage";

export type ReminderDependencies = {
  pushGateway: PushGateway;
  storage: KeyValueStorage;
  createUuid: () => string;
};

export type ReminderTexts = ReminderContent & { channelName: string };

/** Keeps the device's pending notifications equal to the plan for an account. */
export class ReminderScheduler {
  private readonly records: RecordStorage;
  private readonly gatewayMutex = new Mutex();
  private isDestroyed = false;
  /** The plan and texts last given to the gateway, serialized. Most ratings change neither. */
  private appliedSchedule: string | undefined;

  constructor(
    private readonly store: AccountStore,
    private readonly dependencies: ReminderDependencies,
  ) {
    this.records = new RecordStorage(dependencies.storage, "reminders");
  }

  updateReminders(texts: ReminderTexts, readClock: () => Clock): Promise<void> {
    const { pushGateway } = this.dependencies;
    return this.gatewayMutex.runExclusive(async () => {
      const isPermitted = (await pushGateway.getPermission()) === "granted";
      const times = await this.createPlan(readClock(), isPermitted && !this.isDestroyed);
      const schedule = JSON.stringify([times, texts]);
      if (schedule !== this.appliedSchedule) {
        this.appliedSchedule = undefined;
        await this.replaceReminders(times, texts);
        this.appliedSchedule = schedule;
      }
    });
  }

  /** Cancels the account's reminders; later updates schedule none. */
  destroy(): Promise<void> {
    this.isDestroyed = true;
    return this.gatewayMutex.runExclusive(async () => {
      await this.dependencies.pushGateway.cancel();
      await this.records.removeRecords(["times"]);
    });
  }

  /** The stored plan tells a later run when the last reminder fired, which the app may not have seen. */
  private async createPlan(clock: Clock, isEnabled: boolean): Promise<number[]> {
    const storedTimes = (await this.records.readRecord("times", v.array(v.number()))) ?? [];
    const lastFiredTimes = storedTimes.filter((time) => time <= clock.now.getTime()).slice(-1);
    const { reminderSetting, savedWords } = this.store.getSnapshot();
    const mode = isEnabled ? reminderSetting.mode : "off";

    const times = planReminders({
      ...clock,
      setting: { ...reminderSetting, mode },
      dueTimes:
        mode === "due" ? Array.from(savedWords.values(), ({ card }) => Date.parse(card.dueAt)) : [],
      lastReminderTime: lastFiredTimes[0],
    });
    if (storedTimes.length > 0 || times.length > 0) {
      await this.records.writeRecords([["times", [...lastFiredTimes, ...times]]]);
    }
    return times;
  }

  private async replaceReminders(
    times: number[],
    { channelName, ...content }: ReminderTexts,
  ): Promise<void> {
    const { pushGateway } = this.dependencies;
    await pushGateway.cancel();
    if (times.length > 0) {
      await this.registerInstallation(channelName);
      await Promise.all(times.map((time) => pushGateway.schedule(new Date(time), content)));
    }
  }

  private async registerInstallation(channelName: string): Promise<void> {
    let pushToken = await this.records.readRecord("installation-id", v.string());
    if (pushToken === undefined) {
      pushToken = this.dependencies.createUuid();
      await this.records.writeRecords([["installation-id", pushToken]]);
    }
    await this.dependencies.pushGateway.register(pushToken, channelName);
    if (this.store.getSnapshot().reminderSetting.pushToken === null) {
      await this.store.enqueueChange({ type: "registerPushToken", pushToken });
    }
  }
}
