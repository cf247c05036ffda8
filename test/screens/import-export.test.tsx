import { screen } from "@testing-library/react-native";

import { BANK_EN, BANK_ZH } from "../entries";
import { createEntry, createSavedWord } from "../factories";
import { createErrorReply, FakeServer, readBody } from "../fake-server";
import { pressButton, renderApp, typeText } from "../render-app";

const ZEBRA = createEntry("zebra");

function createRow(text, entry) {
  return {
    text,
    lang: entry?.lang ?? "en",
    entryId: entry?.id ?? null,
    headword: entry?.headword ?? null,
    reading: null,
    gloss: null,
  };
}

const ROWS = [
  createRow("银行", BANK_ZH),
  createRow("bank", BANK_EN),
  createRow("banks", BANK_EN),
  createRow("zebra"),
  createRow("yak"),
];

async function renderImport() {
  const server = new FakeServer({ entries: [ZEBRA], savedWords: [createSavedWord(BANK_ZH)] });
  server.http.onPost(/imports/).reply(200, { rows: ROWS });
  server.http.onPost(/saved-words/).reply(200, { savedCount: 1 });
  return renderApp({ url: "/import", server });
}

describe("Import", () => {
  it.each(["Found: 1", "Already saved: 1", "Unknown: 2"])("previews %s", async (expectedLabel) => {
    await renderImport();

    await pressButton("Choose a file");

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it("saves the found words in one request", async () => {
    const { server } = await renderImport();
    await pressButton("Choose a file");

    await pressButton("Save 1 word");

    expect(readBody(server.http.history.post.at(-1))).toEqual({ entryIds: [BANK_EN.id] });
  });

  it("generates unknown words until the daily limit", async () => {
    const { server } = await renderImport();
    const replies = [[200, ZEBRA], createErrorReply(429, "entry_limit_reached")];
    server.http.onPost(/entries$/).reply(() => replies.shift());
    await pressButton("Choose a file");

    await pressButton("Generate 2 unknown words");

    expect(screen.getByLabelText("Found: 2")).toBeOnTheScreen();
    expect(screen.getByRole("alert")).toHaveTextContent(/50 words today/);
  });

  it("keeps the pasted list when going back from the preview", async () => {
    await renderImport();
    await typeText("Or paste a list, one word on each line", "bank");
    await pressButton("Preview");

    await pressButton("Back");

    expect(screen.getByDisplayValue("bank")).toBeOnTheScreen();
  });

  it("says what to export in place of an Anki package", async () => {
    const { server } = await renderImport();
    server.http
      .onPost(/imports/)
      .reply(...createErrorReply(422, "import_unsupported_anki_package"));

    await pressButton("Choose a file");

    expect(screen.getByRole("alert")).toHaveTextContent(/export “Notes in Plain Text”/);
  });

  it("refuses a file over 5 MB without uploading it", async () => {
    const { server, services } = await renderImport();
    services.fileGateway.pickFile.mockResolvedValue({ size: 5 * 1024 * 1024 + 1 });

    await pressButton("Choose a file");

    expect(screen.getByRole("alert")).toHaveTextContent(/at most 5 MB/);
    expect(server.http.history.post).toEqual([]);
  });
});

describe("Export", () => {
  it("works offline", async () => {
    const server = new FakeServer({ savedWords: [createSavedWord(BANK_ZH)] });
    const { services } = await renderApp({ url: "/settings", server, isOnline: false });

    await pressButton("Export as CSV");

    expect(services.fileGateway.shareFile.mock.lastCall[0].text).toContain("银行,zh,yín háng");
  });

  it("says so when there is nothing to export", async () => {
    await renderApp({ url: "/settings" });

    await pressButton("Export for Anki");

    expect(screen.getByText("You have no saved words to export yet.")).toBeOnTheScreen();
  });
});
