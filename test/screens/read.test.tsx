import { screen } from "@testing-library/react-native";

import { BANK_EN, BANK_ZH } from "../entries";
import { createSavedWord } from "../factories";
import { FakeServer } from "../fake-server";
import { pressButton, pressControl, renderApp, typeText, waitForSync } from "../render-app";

const SENTENCE = "我明天去银行取钱。";

async function typeDraft(text, options = {}) {
  const app = await renderApp({ url: "/read", ...options });
  await typeText("Text to read", text);
  return app;
}

async function readText(text, options = {}) {
  const app = await typeDraft(text, options);
  await pressButton("Read");
  return app;
}

function createServerWithCard(entry, card = {}) {
  return new FakeServer({ savedWords: [createSavedWord(entry, card)] });
}

function getInput() {
  return screen.getByLabelText("Text to read");
}

describe("The editor", () => {
  it.each([
    ["", SENTENCE],
    ["你好", `你好\n${SENTENCE}`],
  ])("adds the clipboard's text to %j", async (draft, expected) => {
    await typeDraft(draft, { services: { readClipboardText: async () => SENTENCE } });

    await pressButton("Paste");

    expect(getInput()).toHaveProp("defaultValue", expected);
  });

  it("reports an empty clipboard", async () => {
    await typeDraft("");

    await pressButton("Paste");

    expect(screen.getByText(/^Nothing to paste/)).toBeOnTheScreen();
  });

  it("refuses a text above the limit, and says why", async () => {
    await typeDraft("我".repeat(20_001));

    expect(screen.getByText(/Shorten it to 20,000 characters/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Read" })).toBeDisabled();
  });

  it("keeps a text above the limit across a restart", async () => {
    const { restartApp } = await typeDraft("我".repeat(20_001));

    await restartApp();

    expect(getInput().props.defaultValue).toHaveLength(20_001);
  });

  it("detects the language", async () => {
    await typeDraft("Đường này đông quá.");

    expect(screen.getByRole("radio", { name: "Vietnamese" })).toBeChecked();
  });

  it("looks words up in the language that the learner chose", async () => {
    const { server } = await typeDraft("ban");
    await pressControl("radio", "Vietnamese");
    await pressButton("Read");

    await pressControl("link", "ban");

    expect(server.listRequests()).toContain("GET /entries/resolve?text=ban&lang=vi");
  });

  it("reopens with the text that is being read", async () => {
    await readText(SENTENCE);

    await pressButton("Edit text");

    expect(getInput()).toHaveDisplayValue(SENTENCE);
  });
});

describe("The text", () => {
  it("survives a restart", async () => {
    const { restartApp } = await readText(SENTENCE);

    await restartApp();

    expect(screen.getByTestId("paragraph")).toHaveTextContent(SENTENCE);
  });

  it("returns when clearing it is undone", async () => {
    await readText(SENTENCE);
    await pressButton("Clear text");

    await pressButton("Undo");

    expect(screen.getByTestId("paragraph")).toHaveTextContent(SENTENCE);
  });

  it("stays readable, with a message, if it cannot be stored", async () => {
    const { services } = await typeDraft(SENTENCE);
    services.storage.capacityBytes = 0;

    await pressButton("Read");

    expect(screen.getByText(/^Couldn't save that/)).toBeOnTheScreen();
    expect(screen.getByTestId("paragraph")).toHaveTextContent(SENTENCE);
  });

  it("is removed from the device at sign-out", async () => {
    const { services } = await readText(SENTENCE);
    await pressButton("Settings");

    await pressButton("Sign out");

    expect(screen).toHavePathname("/sign-in");
    expect([...services.storage.values.values()].join()).not.toContain(SENTENCE);
  });

  it.each([
    ["many lines", `${SENTENCE}\n`.repeat(2000)],
    ["one line", "我明天去银行取钱".repeat(2500)],
  ])("renders only the visible paragraphs of 20,000 characters in %s", async (_name, text) => {
    await readText(text);

    expect(screen.getAllByTestId("paragraph").length).toBeLessThan(20);
  });
});

describe("A saved word", () => {
  it.each([
    ["new", "New", "★"],
    ["learning", "Learning", "◆"],
    ["review", "Review", "✓"],
    ["relearning", "Relearning", "↻"],
  ])("in state %s has a label and a symbol", async (state, label, symbol) => {
    await readText(SENTENCE, { server: createServerWithCard(BANK_ZH, { state }) });

    expect(screen.getByRole("link", { name: `银行, ${label}` })).toHaveTextContent(
      `银行\u2060${symbol}`,
    );
  });

  it.each([
    ["銀行", BANK_ZH],
    ["Banks", BANK_EN],
  ])("is marked in the form %s", async (text, entry) => {
    await readText(text, { server: createServerWithCard(entry) });

    expect(screen.getByRole("link", { name: `${text}, New` })).toBeOnTheScreen();
  });
});

describe("The word sheet", () => {
  async function openSheet(word = "银行", options = {}) {
    const app = await readText(`${SENTENCE}银色，长。`, options);
    await pressControl("link", word);
    return app;
  }

  it("shows the reading and the meaning", async () => {
    await openSheet();

    expect(screen.getByText("yín háng")).toBeOnTheScreen();
    expect(screen.getByText("nhà băng")).toBeOnTheScreen();
    expect(screen.getByText("Nơi gửi và vay tiền.")).toBeOnTheScreen();
  });

  it("shows a sense with its own reading", async () => {
    await openSheet("长");

    expect(screen.getByText("zhǎng")).toBeOnTheScreen();
    expect(screen.getByText("lớn lên")).toBeOnTheScreen();
  });

  it("plays the word", async () => {
    const { services } = await openSheet();

    await pressButton("Play 银行");

    expect(services.speechSynthesizer.speakText.mock.calls[0][0]).toBe("银行");
  });

  it("marks the word in the text once it is saved", async () => {
    await openSheet();

    await pressButton("Save word");
    await pressButton("Close");

    expect(screen.getByRole("link", { name: "银行, New" })).toBeOnTheScreen();
  });

  it("opens the full entry, as one lookup", async () => {
    const { server } = await openSheet();

    await pressButton("Open full entry");
    await waitForSync();

    expect(screen).toHavePathname(`/entry/${BANK_ZH.id}`);
    expect(server.listRequests().filter((request) => request === "POST /lookups")).toHaveLength(1);
  });

  it("opens a part of a word that has no entry", async () => {
    await openSheet("银色");

    await pressButton("银");

    expect(screen.getByText("Nghĩa của 银")).toBeOnTheScreen();
  });

  it("generates a word that has no entry on request", async () => {
    const { server } = await openSheet("银色");
    server.http.onPost(/entries$/).reply(200, BANK_ZH);

    await pressButton("Generate");

    expect(JSON.parse(server.http.history.post[0].data)).toEqual({ headword: "银色", lang: "zh" });
  });

  it.each([
    ["银行, New", "yín háng"],
    ["明天", "This word isn't on your phone yet"],
  ])("offline, shows for %s: %s", async (word, expected) => {
    await openSheet(word, { server: createServerWithCard(BANK_ZH), isOnline: false });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});
