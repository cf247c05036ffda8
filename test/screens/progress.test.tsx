import { screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

import { BANK_EN, BANK_ZH, ROAD_VI } from "../entries";
import { createSavedWord, getInstantAfter } from "../factories";
import { FakeServer } from "../fake-server";
import { pressButton, renderApp } from "../render-app";

const ACCOUNT = {
  savedWords: [
    createSavedWord(BANK_ZH, { dueAt: getInstantAfter({ days: -3 }) }),
    createSavedWord(ROAD_VI, { state: "review", dueAt: getInstantAfter({ days: 2 }) }),
    createSavedWord(BANK_EN, { state: "review", dueAt: getInstantAfter({ days: 7 }) }),
  ],
  reviewCounts: {
    "2027-02-01": 7,
    "2027-02-02": 1,
    "2027-02-03": 1,
    "2027-03-09": 40,
    "2027-03-10": 1,
  },
};

beforeEach(() => renderApp({ url: "/progress", server: new FakeServer(ACCOUNT) }));

describe("Progress", () => {
  it.each([
    ["the current streak", "Current streak: 2"],
    ["the longest streak", "Longest streak: 3"],
    ["the saved words", "Saved words: 3"],
    ["the cards in a state", "Review: 2"],
    ["an overdue card as due today", "March 10: 1 due"],
    ["a card on its due day", "March 12: 1 due"],
    ["no card beyond the seventh day", "March 16: 0 due"],
  ])("counts %s", (_description, expectedLabel) => {
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it("shades days by their review counts", () => {
    const labels = ["March 8: 0 reviews", "March 9: 40 reviews", "March 10: 1 review"];

    const shades = labels.map(
      (label) => StyleSheet.flatten(screen.getByLabelText(label).props.style).backgroundColor,
    );

    expect(new Set(shades).size).toBe(3);
  });

  it("shows an earlier month", async () => {
    await pressButton("Previous month");

    expect(screen.getByLabelText("February 1: 7 reviews")).toBeOnTheScreen();
  });
});
