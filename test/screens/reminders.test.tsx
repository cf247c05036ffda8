import { act, screen } from "@testing-library/react-native";

import { RecordingPushGateway } from "@/dev/recording-push-gateway";

import { BANK_ZH } from "../entries";
import { createSavedWord, getInstantAfter, NOW } from "../factories";
import { FakeServer } from "../fake-server";
import {
  advanceTime,
  chooseOption,
  pressButton,
  rateCard,
  renderApp,
  returnToForeground,
  typeText,
  waitForSync,
} from "../render-app";

async function renderWithMode(
  mode,
  { url = "/settings", permission = "granted", savedWords = [] } = {},
) {
  const pushGateway = Object.assign(new RecordingPushGateway(), { permission });
  const server = new FakeServer({ reminderSetting: { mode }, savedWords });
  const app = await renderApp({ url, server, services: { pushGateway } });
  await waitForSync();
  return { ...app, pushGateway };
}

/** Returns the minutes from `NOW` to the first scheduled reminder. */
function getFirstReminderOffset(pushGateway) {
  return Math.round((pushGateway.reminders[0].at - NOW) / 60_000);
}

describe("Reminders", () => {
  it("moves a daily reminder at 23:00 to 08:00", async () => {
    const { pushGateway } = await renderWithMode("daily");
    await pressButton(/^Reminder time/);

    await typeText("Reminder time picker", "23:00");
    await waitForSync();

    expect(pushGateway.reminders[0].at).toEqual(new Date("2027-03-11T08:00+07:00"));
  });

  it("asks for permission when they are turned on", async () => {
    const { pushGateway } = await renderWithMode("off", { permission: "undetermined" });

    await chooseOption(/^Remind me/, "Every day at a fixed time");
    await waitForSync();

    expect(pushGateway.reminders[0].at).toEqual(new Date("2027-03-10T19:00+07:00"));
  });

  it("cancels them when they are turned off", async () => {
    const { pushGateway } = await renderWithMode("daily");

    await chooseOption(/^Remind me/, "Off");
    await waitForSync();

    expect(pushGateway.reminders).toEqual([]);
  });

  it("reads as off while permission is denied", async () => {
    const { pushGateway } = await renderWithMode("daily", { permission: "denied" });

    expect(screen.getByText("off (permission needed)")).toBeOnTheScreen();
    expect(pushGateway.reminders).toEqual([]);
  });

  it("opens the system settings to undo a denial", async () => {
    const { services } = await renderWithMode("daily", { permission: "denied" });

    await pressButton("Allow notifications");

    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  it("starts once permission is granted in the system settings", async () => {
    const { pushGateway } = await renderWithMode("daily", { permission: "denied" });
    pushGateway.permission = "granted";

    await returnToForeground();

    expect(screen.getByText("Every day at a fixed time")).toBeOnTheScreen();
    expect(pushGateway.reminders).not.toEqual([]);
  });

  it("follows the interface language", async () => {
    const { pushGateway } = await renderWithMode("daily");

    await chooseOption(/^Interface language/, "中文");
    await waitForSync();

    expect(pushGateway.reminders[0].title).toBe("该复习了");
  });

  it("stores the installation's id as the push token", async () => {
    const { server, pushGateway } = await renderWithMode("daily");

    await waitForSync();

    expect(server.account.reminderSetting.pushToken).toBe(pushGateway.token);
  });

  it("fires no due reminder for a card that was reviewed before it", async () => {
    const { pushGateway } = await renderWithMode("due", {
      url: "/review",
      savedWords: [createSavedWord(BANK_ZH)],
    });

    await rateCard(/^Good/);
    await waitForSync();

    expect(getFirstReminderOffset(pushGateway)).toBe(24 * 60);
  });

  it("keeps three hours from a reminder that fired while the app was closed", async () => {
    const savedWords = [createSavedWord(BANK_ZH, { dueAt: getInstantAfter({ minutes: 30 }) })];
    const { pushGateway, restartApp } = await renderWithMode("due", { savedWords });
    jest.setSystemTime(new Date(getInstantAfter({ minutes: 45 })));
    await restartApp("/review");

    await rateCard(/^Again/);
    await waitForSync();

    expect(getFirstReminderOffset(pushGateway)).toBe(30 + 3 * 60);
  });

  it("opens Review when one is tapped", async () => {
    const { pushGateway } = await renderWithMode("daily", {
      savedWords: [createSavedWord(BANK_ZH)],
    });

    act(() => pushGateway.tapReminder());
    await advanceTime();

    expect(screen.getByRole("button", { name: "Show answer" })).toBeOnTheScreen();
  });

  it("opens Review when a tap launches the app", async () => {
    const { pushGateway, restartApp } = await renderWithMode("daily", {
      savedWords: [createSavedWord(BANK_ZH)],
    });
    jest.spyOn(pushGateway, "subscribeToTaps").mockImplementationOnce((listener) => listener());

    await restartApp("/");

    expect(screen.getByRole("button", { name: "Show answer" })).toBeOnTheScreen();
  });
});
