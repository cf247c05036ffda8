import { screen } from "@testing-library/react-native";

import { BANK_EN, BANK_ZH, LONG_ZH } from "../entries";
import { createSavedWord, getInstantAfter } from "../factories";
import { FakeServer } from "../fake-server";
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  searchFor,
  waitForSync,
} from "../render-app";

describe("Home", () => {
  it("counts the cards that are due by the end of today", async () => {
    const savedWords = [
      createSavedWord(BANK_ZH),
      createSavedWord(LONG_ZH, { dueAt: getInstantAfter({ hours: 13, minutes: 59 }) }),
      createSavedWord(BANK_EN, { dueAt: getInstantAfter({ hours: 14 }) }),
    ];

    await renderApp({ server: new FakeServer({ savedWords }) });

    expect(screen.getByLabelText("Due today: 2")).toBeOnTheScreen();
  });

  it("shows the next due time when no card is due yet", async () => {
    const savedWords = [createSavedWord(BANK_ZH, { dueAt: getInstantAfter({ hours: 5 }) })];

    await renderApp({ server: new FakeServer({ savedWords }) });

    expect(screen.getByText("Next due at 3:00 PM today")).toBeOnTheScreen();
  });

  it("moves the due count and the streak on at midnight", async () => {
    const savedWords = [createSavedWord(BANK_ZH, { dueAt: getInstantAfter({ days: 1 }) })];
    await renderApp({ server: new FakeServer({ savedWords, reviewCounts: { "2027-03-09": 4 } }) });
    expect(screen.getByLabelText("Day streak: 1")).toBeOnTheScreen();

    jest.setSystemTime(new Date(getInstantAfter({ hours: 14 })));
    await advanceTime(10_000);

    expect(screen.getByLabelText("Due today: 1")).toBeOnTheScreen();
    expect(screen.getByLabelText("Day streak: 0")).toBeOnTheScreen();
  });

  it("lists a word that was opened from a search", async () => {
    await renderApp();
    await searchFor("duong");
    await pressButton(/đường/);
    await pressButton("Back");

    await pressButton("Clear");

    expect(screen.getByText("Recent lookups")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /đường/ })).toBeOnTheScreen();
  });

  it("changes the language pair from the top bar", async () => {
    const { server } = await renderApp();
    await pressButton(/Vietnamese → Chinese/);

    await pressControl("radio", "English → Vietnamese");
    await waitForSync();

    expect(server.account.profile).toMatchObject({ nativeLang: "en", targetLang: "vi" });
  });

  it("sets the profile to the device's time zone", async () => {
    const { server } = await renderApp({
      server: new FakeServer({ profile: { timezone: "UTC" } }),
    });

    await waitForSync();

    expect(server.account.profile.timezone).toBe("Asia/Ho_Chi_Minh");
  });
});

it("opens Home for a link from another app", async () => {
  const { server } = await renderApp({
    url: "kumquat://lookup?text=zebra&lang=en&ifMissing=generate",
  });

  expect(screen.getByText("Look up your first word")).toBeOnTheScreen();
  expect(server.listRequests()).not.toContain("POST /entries");
});
