import { screen } from "@testing-library/react-native";

import { BANK_EN, BANK_ZH, LONG_ZH, ROAD_VI } from "../entries";
import { createSavedWord } from "../factories";
import { FakeServer } from "../fake-server";
import {
  pressButton,
  pressControl,
  renderApp,
  setOnline,
  swipeLeft,
  waitForSync,
} from "../render-app";

function renderEntry(entry, options = {}) {
  return renderApp({ url: `/entry/${entry.id}`, ...options });
}

describe("Entry", () => {
  it.each([
    ["the pinyin", "yín háng"],
    ["the traditional form", "銀行"],
    ["the Sino-Vietnamese reading", "ngân hàng"],
    ["the part of speech", "noun"],
    ["the classifier", "家"],
    ["the definition in the native language", "Nơi gửi và vay tiền."],
    ["an example's pinyin", "Yínháng wǔ diǎn guānmén."],
    ["an example's translation", "Ngân hàng đóng cửa lúc năm giờ."],
  ])("shows %s of a Chinese word", async (_part, expectedText) => {
    await renderEntry(BANK_ZH);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("omits the Sino-Vietnamese reading for a pair without Vietnamese", async () => {
    await renderEntry(BANK_ZH, { server: new FakeServer({ profile: { nativeLang: "en" } }) });

    expect(screen.getByText("銀行")).toBeOnTheScreen();
    expect(screen.queryByText("Hán-Việt")).toBeNull();
  });

  it("names the tone of a Vietnamese syllable", async () => {
    await renderEntry(ROAD_VI);

    expect(screen.getByText("huyền · low falling")).toBeOnTheScreen();
  });

  it("leads with the target language for a word of the native language", async () => {
    await renderEntry(ROAD_VI, { server: new FakeServer({ profile: { targetLang: "en" } }) });

    expect(screen.getAllByText(/^(road|路)$/)[0]).toHaveTextContent("road");
  });

  it.each([
    ["collocation", "银行卡"],
    ["equivalent", "bank"],
    ["character", "银"],
  ])("opens the entry of a tapped %s", async (_kind, text) => {
    await renderEntry(BANK_ZH);

    await pressButton(text);

    expect(screen.getByRole("heading", { name: text })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Save word" })).toBeOnTheScreen();
  });

  it("says that it is looking the word up while it loads", async () => {
    const server = new FakeServer();
    server.http.onGet(/entries\//).reply(() => new Promise(() => {}));

    await renderEntry(BANK_ZH, { server });

    expect(screen.getByText("Looking up…")).toBeOnTheScreen();
  });

  it("opens an entry seen earlier when the server is unreachable", async () => {
    const { server, restartApp } = await renderEntry(BANK_ZH);
    server.http.onGet(/entries\//).networkError();

    await restartApp();

    expect(screen.getByText("Nơi gửi và vay tiền.")).toBeOnTheScreen();
  });

  it("opens an uncached entry once the connection returns", async () => {
    const { services } = await renderEntry(BANK_ZH, { isOnline: false });
    expect(screen.getByText("This word isn't on your phone yet")).toBeOnTheScreen();

    await setOnline(services, true);

    expect(screen.getByText("Nơi gửi và vay tiền.")).toBeOnTheScreen();
  });
});

describe("The sense stack", () => {
  it("moves to the next sense on a swipe", async () => {
    await renderEntry(BANK_EN);

    await swipeLeft("sense-card");

    expect(screen.getByText("Sense 2 of 2")).toBeOnTheScreen();
  });

  it("moves to the next sense without a swipe", async () => {
    await renderEntry(BANK_EN);

    await pressButton("Next sense");

    expect(screen.getByText("Nghĩa của river bank")).toBeOnTheScreen();
  });

  it("shows the own reading of the sense that it jumps to", async () => {
    await renderEntry(LONG_ZH);

    await pressControl("tab", "2. lớn lên");

    expect(screen.getByText("zhǎng")).toBeOnTheScreen();
  });
});

describe("The save star", () => {
  it("saves the word with the sense that is showing", async () => {
    const { server } = await renderEntry(BANK_EN);
    await pressButton("Next sense");

    await pressButton("Save word");
    await waitForSync();

    expect(server.account.savedWords.get(BANK_EN.id).senseId).toBe(BANK_EN.senses[1].id);
  });

  it("removes a saved word", async () => {
    const server = new FakeServer({ savedWords: [createSavedWord(BANK_EN)] });
    await renderEntry(BANK_EN, { server });

    await pressButton("Remove from saved words");
    await waitForSync();

    expect(server.account.savedWords.size).toBe(0);
  });

  it("stays empty and says why when the storage is full", async () => {
    const { services } = await renderEntry(BANK_EN);
    services.storage.capacityBytes = 0;

    await pressButton("Save word");

    expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Save word" })).toBeOnTheScreen();
  });
});
