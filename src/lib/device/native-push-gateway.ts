import * as Notifications from "expo-notifications";

import type { NotificationPermission, PushGateway } from "./types";

const CHANNEL_ID = "reminders";

/** Reminders as local notifications. With no push vendor, the token goes only to Kumquat's server. */
export const nativePushGateway: PushGateway = {
  async register(_token, channelName) {
    // Without a handler, a notification that fires while the app is open is discarded.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
    await createChannel(channelName);
  },

  async schedule(at, content) {
    await Notifications.scheduleNotificationAsync({
      content: { ...content, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL_ID,
      },
    });
  },

  cancel: () => Notifications.cancelAllScheduledNotificationsAsync(),

  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

  async requestPermission(channelName) {
    // Android 13 shows its prompt only if a channel exists.
    await createChannel(channelName);
    return convertPermission(await Notifications.requestPermissionsAsync());
  },

  subscribeToTaps(listener) {
    function handleTap(): void {
      // The library retains the last tap, which would otherwise be handled at the next launch too.
      Notifications.clearLastNotificationResponse();
      listener();
    }
    if (Notifications.getLastNotificationResponse() !== null) {
      handleTap();
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
    return () => subscription.remove();
  },
};

/** Does nothing on iOS. */
async function createChannel(name: string): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) {
    return "granted";
  }
  return canAskAgain ? "undetermined" : "denied";
}
