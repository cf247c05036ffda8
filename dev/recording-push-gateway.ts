import type { NotificationPermission, PushGateway, ReminderContent } from "@/src/lib/device/types";

/** Records what a phone would be asked to show. */
export class RecordingPushGateway implements PushGateway {
  token: string | undefined;
  reminders: ({ at: Date } & ReminderContent)[] = [];
  permission: NotificationPermission = "granted";
  private tapListener: (() => void) | undefined;

  async register(token: string): Promise<void> {
    this.token = token;
  }

  async schedule(at: Date, content: ReminderContent): Promise<void> {
    this.reminders.push({ at, ...content });
  }

  async cancel(): Promise<void> {
    this.reminders = [];
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === "undetermined") {
      this.permission = "granted";
    }
    return this.permission;
  }

  subscribeToTaps(listener: () => void): () => void {
    this.tapListener = listener;
    return () => {
      this.tapListener = undefined;
    };
  }

  tapReminder(): void {
    this.tapListener?.();
  }
}
