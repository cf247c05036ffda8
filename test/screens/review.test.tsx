import { fireEvent, screen } from "@testing-library/react-native";

import { BANK_ZH, LONG_ZH } from "../entries";
import { createId, createSavedWord, getInstantAfter } from "../factories";
import { FakeServer } from "../fake-server";
import {
  advanceTime,
  pressButton,
  rateCard,
  renderApp,
  revealAnswer,
  waitForSync,
} from "../render-app";

function renderReview(...savedWords) {
  return renderApp({ url: "/review", server: new FakeServer({ savedWords }) });
}

describe("Review", () => {
  it("starts with the card that came due first", async () => {
    await renderReview(
      createSavedWord(BANK_ZH),
      createSavedWord(LONG_ZH, { dueAt: getInstantAfter({ days: -2 }) }),
    );

    expect(screen.getByRole("heading", { name: "长" })).toBeOnTheScreen();
  });

  it.each(["yín háng", "ngân hàng", "nhà băng", "Nơi gửi và vay tiền.", "银行五点关门。"])(
    "shows %s only on the back",
    async (text) => {
      await renderReview(createSavedWord(BANK_ZH));
      expect(screen.queryByText(text)).toBeNull();

      await revealAnswer();

      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  it.each([
    ["the saved sense", LONG_ZH.senses[1].id, "lớn lên"],
    ["the first sense if the saved one is gone", createId("removed sense"), "dài"],
  ])("reveals %s", async (_description, senseId, expectedEquivalent) => {
    await renderReview(createSavedWord(LONG_ZH, {}, { senseId }));

    await revealAnswer();

    expect(screen.getByText(expectedEquivalent)).toBeOnTheScreen();
  });

  it.each(["Again, 10 min", "Hard, 12 days", "Good, 25 days"])("previews %s", async (name) => {
    await renderReview(createSavedWord(BANK_ZH, { state: "review", intervalDays: 10 }));

    await revealAnswer();

    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  });

  it("gives haptic feedback for a rating", async () => {
    const { services } = await renderReview(createSavedWord(BANK_ZH));

    await rateCard(/^Hard/);

    expect(services.hapticFeedback.playRatingFeedback).toHaveBeenCalledWith("hard");
  });

  it("shows the progress through the queue", async () => {
    await renderReview(createSavedWord(BANK_ZH), createSavedWord(LONG_ZH));

    await rateCard(/^Good/);

    expect(screen.getByRole("progressbar", { name: "1 of 2 done" })).toBeOnTheScreen();
  });

  it("ends with the next due time", async () => {
    await renderReview(createSavedWord(BANK_ZH));

    await rateCard(/^Good/);

    expect(screen.getByText("All done — next due at 10:00 AM tomorrow")).toBeOnTheScreen();
  });

  it("logs one review for a double tap", async () => {
    const { server } = await renderReview(createSavedWord(BANK_ZH), createSavedWord(LONG_ZH));
    await revealAnswer();

    fireEvent.press(screen.getByRole("button", { name: /^Good/ }));
    await pressButton(/^Good/);
    await waitForSync();

    expect(server.reviews.size).toBe(1);
  });

  it("shows a card rated Again once ten minutes have passed", async () => {
    await renderReview(createSavedWord(BANK_ZH));
    await rateCard(/^Again/);

    await advanceTime(610_000);

    expect(screen.getByRole("heading", { name: "银行" })).toBeOnTheScreen();
  });

  it("undoes a rating that has already synced", async () => {
    const savedWord = createSavedWord(BANK_ZH);
    const { server } = await renderReview(savedWord);
    await rateCard(/^Good/);
    await waitForSync();

    await pressButton("Undo last rating");
    await waitForSync();

    expect(screen.getByRole("heading", { name: "银行" })).toBeOnTheScreen();
    expect(server.account.savedWords.get(BANK_ZH.id).card).toEqual(savedWord.card);
  });

  it("hides the answer of a card that an undo brings back", async () => {
    await renderReview(createSavedWord(BANK_ZH), createSavedWord(LONG_ZH));
    await rateCard(/^Good/);

    await pressButton("Undo last rating");

    expect(screen.getByRole("button", { name: "Show answer" })).toBeOnTheScreen();
  });

  it("skips a card whose entry is unreadable", async () => {
    const { server, services, restartApp } = await renderReview(
      createSavedWord(BANK_ZH),
      createSavedWord(LONG_ZH),
    );
    services.storage.corruptRecord(`entry/${BANK_ZH.id}`);
    server.http.onGet(/sync/).networkError();

    await restartApp();

    expect(screen.getByRole("heading", { name: "长" })).toBeOnTheScreen();
  });

  it("says how to begin when no word is saved", async () => {
    await renderReview();

    expect(screen.getByText("Nothing to review yet")).toBeOnTheScreen();
  });
});
