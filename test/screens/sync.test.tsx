import { fireEvent, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { BANK_EN, BANK_ZH } from "../entries";
import { createSavedWord } from "../factories";
import { createErrorReply, FakeServer, SIGN_IN_CODE } from "../fake-server";
import {
  advanceTime,
  pressButton,
  rateCard,
  renderApp,
  returnToForeground,
  setOnline,
  typeText,
  waitForSync,
} from "../render-app";

function renderWithDueCard(options) {
  return renderApp({
    server: new FakeServer({ savedWords: [createSavedWord(BANK_ZH)] }),
    ...options,
  });
}

function saveWordOnOtherDevice(server) {
  server.account.savedWords.set(BANK_EN.id, createSavedWord(BANK_EN));
}

describe("Sync", () => {
  it("sends an offline review after a restart and a reconnect", async () => {
    const { server, services, restartApp } = await renderWithDueCard({
      url: "/review",
      isOnline: false,
    });
    await rateCard(/^Good/);
    await restartApp();
    expect(server.listRequests()).toEqual([]);

    await setOnline(services, true);

    expect(server.reviews.size).toBe(1);
  });

  it("doubles the delay after each failure", async () => {
    const { server } = await renderWithDueCard({ url: "/review" });
    const requestTimes = [];
    server.http.onPost(/reviews/).reply(() => {
      requestTimes.push(Date.now());
      return createErrorReply(503, "service_unavailable");
    });
    await rateCard(/^Good/);

    await advanceTime(8000);

    expect(requestTimes.map((time) => Math.round((time - requestTimes[0]) / 1000))).toEqual([
      0, 1, 3, 7,
    ]);
  });

  it("pulls on foreground", async () => {
    const { server } = await renderWithDueCard();
    saveWordOnOtherDevice(server);

    await returnToForeground();

    expect(screen.getByLabelText("Due today: 2")).toBeOnTheScreen();
  });

  it("pulls when the server's gateway calls", async () => {
    const { server } = await renderWithDueCard();
    saveWordOnOtherDevice(server);

    server.sendEvent({ type: "cancelReminder" });
    await waitForSync();

    expect(screen.getByLabelText("Due today: 2")).toBeOnTheScreen();
  });

  it.each(["/", "/words", "/progress"])(
    "animates a pull-to-refresh of %s until the sync ends",
    async (url) => {
      const { server } = await renderWithDueCard({ url });
      server.http.resetHistory();

      fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");

      expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(true);
      await advanceTime();
      expect(server.listRequests()).toEqual(["GET /sync?cursor=cursor"]);
      expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
    },
  );

  it("tells the learner about a rejected change", async () => {
    const { server } = await renderWithDueCard({ url: "/review" });
    server.http.onPost(/reviews/).reply(200, { results: [{ status: "rejected", card: null }] });

    await rateCard(/^Good/);
    await waitForSync();

    expect(screen.getByText(/One change was refused/)).toBeOnTheScreen();
  });

  it("sends the queue after a sign-in that follows an expired token", async () => {
    const { server } = await renderWithDueCard({ url: "/review" });
    server.http.onPost(/reviews/).reply(...createErrorReply(401, "unauthorized"));
    await rateCard(/^Good/);
    await waitForSync();
    server.resetRoutes();

    await pressButton("Send code");
    await typeText("Six-digit code", SIGN_IN_CODE);
    await pressButton("Sign in");

    expect(server.reviews.size).toBe(1);
  });

  it("recovers from unreadable storage through the error screen", async () => {
    const { services, restartApp } = await renderWithDueCard();
    const readKeys = jest
      .spyOn(services.storage, "getAllKeys")
      .mockRejectedValue(new Error("I/O error"));
    const consoleError = jest.spyOn(console, "error").mockImplementation();
    await restartApp();
    readKeys.mockRestore();
    consoleError.mockRestore();

    await pressButton("Try again");

    expect(screen.getByLabelText("Due today: 1")).toBeOnTheScreen();
  });
});
