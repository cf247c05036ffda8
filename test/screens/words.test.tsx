import { FlashList } from "@shopify/flash-list";
import { fireEvent, screen } from "@testing-library/react-native";

import { BANK_EN, BANK_ZH, ROAD_VI } from "../entries";
import { createEntry, createSavedWord, getInstantAfter } from "../factories";
import { FakeServer } from "../fake-server";
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  swipeLeft,
  typeText,
  waitForSync,
} from "../render-app";

const SAVED_WORDS = [
  createSavedWord(
    BANK_ZH,
    { dueAt: getInstantAfter({ days: -1 }) },
    { addedAt: getInstantAfter({ days: -9 }) },
  ),
  createSavedWord(
    ROAD_VI,
    { state: "review", dueAt: getInstantAfter({ days: 1 }) },
    { addedAt: getInstantAfter({ days: -1 }) },
  ),
  createSavedWord(
    BANK_EN,
    { state: "review", dueAt: getInstantAfter({ days: 5 }) },
    { addedAt: getInstantAfter({ days: -5 }), senseId: BANK_EN.senses[1].id },
  ),
];

function renderWords(savedWords = SAVED_WORDS, entries = []) {
  return renderApp({ url: "/words", server: new FakeServer({ savedWords, entries }) });
}

/** FlashList recycles rows, so their order on screen is that of its data, not of the tree. */
function listHeadwords() {
  return screen.UNSAFE_getByType(FlashList.type).props.data.map(({ summary }) => summary.headword);
}

describe("Words", () => {
  it("has an empty state", async () => {
    await renderWords([]);

    expect(screen.getByText("Saved words appear here.")).toBeOnTheScreen();
  });

  it.each([
    ["银行", /NewDue now$/],
    ["đường", /ReviewDue tomorrow$/],
    ["bank", /ReviewDue Mar 15$/],
  ])("shows the state and the due date of %s", async (headword, expectedText) => {
    await renderWords();

    expect(screen.getByTestId(`word-${headword}`)).toHaveTextContent(expectedText);
  });

  it("lists the latest word first", async () => {
    await renderWords();

    expect(listHeadwords()).toEqual(["đường", "bank", "银行"]);
  });

  it("sorts by due date", async () => {
    await renderWords();
    await pressButton(/^Sort by/);

    await pressControl("radio", "Due date");

    expect(listHeadwords()).toEqual(["银行", "đường", "bank"]);
  });

  it("filters by pinyin", async () => {
    await renderWords();

    await typeText("Filter saved words", "yin");

    expect(listHeadwords()).toEqual(["银行"]);
  });

  it("filters by state", async () => {
    await renderWords();
    await pressButton(/^State/);

    await pressControl("radio", "Review");

    expect(listHeadwords()).toEqual(["đường", "bank"]);
  });

  it("deletes a word on a swipe", async () => {
    await renderWords();

    await swipeLeft("word-bank");

    expect(listHeadwords()).toEqual(["đường", "银行"]);
  });

  it("deletes a word through a screen reader's action", async () => {
    await renderWords();

    fireEvent(screen.getByRole("button", { name: /đường/ }), "accessibilityAction", {
      nativeEvent: { actionName: "delete" },
    });
    await advanceTime();

    expect(listHeadwords()).toEqual(["bank", "银行"]);
  });

  it("restores the word with its sense and card on undo", async () => {
    const { server } = await renderWords();
    await swipeLeft("word-bank");
    await advanceTime(4900);

    await pressButton("Undo");
    await waitForSync();

    const { senseId, card } = SAVED_WORDS[2];
    expect(server.account.savedWords.get(BANK_EN.id)).toMatchObject({ senseId, card });
  });

  it("withdraws the undo after five seconds", async () => {
    await renderWords();
    await swipeLeft("word-bank");

    await advanceTime(5000);

    expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
  });

  it("renders only the rows near the screen", async () => {
    const entries = Array.from({ length: 500 }, (_, index) => createEntry(`entry ${index}`));

    await renderWords(
      entries.map((entry) => createSavedWord(entry)),
      entries,
    );

    expect(screen.getAllByTestId(/^word-/).length).toBeLessThan(30);
  });
});
