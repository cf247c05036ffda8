import * as Notifications from "expo-notifications";

import { NOW } from "@/test/factories";

import { nativePushGateway } from "./native-push-gateway";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

it("schedules a local notification on its channel", async () => {
  await nativePushGateway.schedule(NOW, { title: "Title", body: "Body" });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: "Title", body: "Body", sound: true },
    trigger: { type: "date", date: NOW, channelId: "reminders" },
  });
});

it("cancels every scheduled notification", async () => {
  await nativePushGateway.cancel();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
});

it("shows a reminder that fires while the app is open", async () => {
  await nativePushGateway.register("installation", "Reminders");

  const behavior = await Notifications.setNotificationHandler.mock.lastCall[0].handleNotification();

  expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

it("creates the channel before it asks for permission", async () => {
  await nativePushGateway.requestPermission("Reminders");

  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

it.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "undetermined"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("reports %j as %s", async (status, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await nativePushGateway.getPermission()).toBe(expectedPermission);
});

it("reports a tap while the app runs", () => {
  const listener = jest.fn();
  nativePushGateway.subscribeToTaps(listener);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({});

  expect(listener).toHaveBeenCalledTimes(1);
});

it("reports and clears the tap that launched the app", () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce({});

  nativePushGateway.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledTimes(1);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
