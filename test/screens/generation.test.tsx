import { fireEvent, screen, within } from "@testing-library/react-native";

import { BANK_EN, BANK_ZH, createExample } from "../entries";
import { createEntry, createSavedWord } from "../factories";
import { createErrorReply, FakeServer, readBody } from "../fake-server";
import { advanceTime, pressButton, renderApp, searchFor, typeText } from "../render-app";

const READY_ENTRY = createEntry("zebra", { source: "ai" });
const GENERATING_ENTRY = { ...READY_ENTRY, status: "generating", senses: [], searchKeys: [] };

function createGeneratingServer() {
  const server = new FakeServer();
  server.http.onPost(/entries$/).reply(() => {
    server.entries.set(READY_ENTRY.id, GENERATING_ENTRY);
    return [200, GENERATING_ENTRY];
  });
  return server;
}

async function startGeneration(server = createGeneratingServer()) {
  await renderApp({ server });
  await searchFor("zebra");
  await pressButton("Generate");
  return server;
}

function finishGeneration(server, entry) {
  server.entries.set(READY_ENTRY.id, entry);
  return advanceTime(2000);
}

function listPostedBodies(server, urlPattern) {
  return server.http.history.post.filter(({ url }) => urlPattern.test(url)).map(readBody);
}

describe("Generating an entry", () => {
  it("is offered under prefix matches, and not started", async () => {
    const { server } = await renderApp();

    await searchFor("ban");

    expect(screen.getByText("Not in dictionary — generate?")).toBeOnTheScreen();
    expect(listPostedBodies(server, /entries$/)).toEqual([]);
  });

  it("is not offered offline", async () => {
    await renderApp({ isOnline: false });

    await searchFor("zebra");

    expect(screen.queryByRole("button", { name: "Generate" })).toBeNull();
  });

  it("uses the language that the learner picks", async () => {
    const { server } = await renderApp({ server: createGeneratingServer() });
    await searchFor("xe lam");
    fireEvent.press(within(screen.getByLabelText("Language of the word")).getByText("Vietnamese"));

    await pressButton("Generate");

    expect(listPostedBodies(server, /entries$/)).toEqual([{ headword: "xe lam", lang: "vi" }]);
  });

  it("starts at a tap on a relation with no entry", async () => {
    const { server } = await renderApp({
      url: `/entry/${BANK_ZH.id}`,
      server: createGeneratingServer(),
    });

    await pressButton("利息");

    expect(listPostedBodies(server, /entries$/)).toEqual([{ headword: "利息", lang: "zh" }]);
  });

  it("mentions AI only once the server says that it is generating", async () => {
    const server = new FakeServer();
    server.http
      .onPost(/entries$/)
      .withDelayInMs(1000)
      .reply(200, GENERATING_ENTRY);
    await startGeneration(server);
    expect(screen.getByText("Looking up…")).toBeOnTheScreen();

    await advanceTime(1000);

    expect(screen.getByText("AI generating…")).toBeOnTheScreen();
  });

  it("shows the tagged entry at the next poll", async () => {
    const server = await startGeneration();

    await finishGeneration(server, READY_ENTRY);

    expect(screen.getByText("AI-generated")).toBeOnTheScreen();
  });

  it("shows the entry at once on a WebSocket event", async () => {
    const server = await startGeneration();
    server.entries.set(READY_ENTRY.id, READY_ENTRY);

    server.sendEvent({ type: "entryStatus", entryId: READY_ENTRY.id, status: "ready" });
    await advanceTime();

    expect(screen.getByText("Nghĩa của zebra")).toBeOnTheScreen();
  });

  it("replaces the offer with the new entry in the search results", async () => {
    await finishGeneration(await startGeneration(), READY_ENTRY);

    await pressButton("Back");

    expect(screen.getByRole("button", { name: "zebra" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Generate" })).toBeNull();
  });

  it.each([
    [{ failureReason: "generation_failed" }, "Couldn't build this word. Try again."],
    [{ failureReason: "not_a_word" }, "“zebra” doesn't seem to be a word in English."],
    [{ headwordEntryId: BANK_EN.id }, "Nghĩa của bank"],
  ])("follows the outcome %j", async (outcome, expectedText) => {
    const server = await startGeneration();

    await finishGeneration(server, { ...GENERATING_ENTRY, status: "failed", ...outcome });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("shows the failure text and stops polling after 30 s", async () => {
    const server = await startGeneration();
    await advanceTime(30_000);
    server.http.resetHistory();

    await advanceTime(10_000);

    expect(screen.getByText("Couldn't build this word. Try again.")).toBeOnTheScreen();
    expect(server.listRequests()).toEqual([]);
  });

  it("waits again after a retry", async () => {
    await startGeneration();
    await advanceTime(30_000);

    await pressButton("Try again");

    expect(screen.getByText("AI generating…")).toBeOnTheScreen();
  });

  it("explains the daily limit", async () => {
    const server = new FakeServer();
    server.http.onPost(/entries$/).reply(...createErrorReply(429, "entry_limit_reached"));

    await startGeneration(server);

    expect(screen.getByRole("alert")).toHaveTextContent(/50 words today/);
  });
});

describe("More examples", () => {
  it("adds tagged examples to the current sense", async () => {
    const { server } = await renderApp({ url: `/entry/${BANK_EN.id}` });
    const examples = [
      createExample("We sat on the bank.", { vi: "Chúng tôi ngồi trên bờ." }, { origin: "ai" }),
    ];
    server.http.onPost(/examples/).reply((request) => {
      const senses = BANK_EN.senses.map((sense) =>
        sense.id === readBody(request).senseId ? { ...sense, examples } : sense,
      );
      server.entries.set(BANK_EN.id, { ...BANK_EN, senses });
      return [200, { examples }];
    });
    await pressButton("Next sense");

    await pressButton("More examples");

    expect(screen.getByText("We sat on the bank.")).toBeOnTheScreen();
    expect(screen.getByText("AI")).toBeOnTheScreen();
  });

  it("explains the daily limit", async () => {
    const { server } = await renderApp({ url: `/entry/${BANK_EN.id}` });
    server.http.onPost(/examples/).reply(...createErrorReply(429, "example_limit_reached"));

    await pressButton("More examples");

    expect(screen.getByRole("alert")).toHaveTextContent(/20 example requests/);
  });

  it("is disabled offline", async () => {
    const server = new FakeServer({ savedWords: [createSavedWord(BANK_EN)] });

    await renderApp({ url: `/entry/${BANK_EN.id}`, server, isOnline: false });

    expect(screen.getByRole("button", { name: "More examples" })).toBeDisabled();
  });
});

describe("Report a mistake", () => {
  it("sends the text with the sense that is showing", async () => {
    const { server } = await renderApp({ url: `/entry/${BANK_ZH.id}` });
    server.http.onPost(/reports/).reply(204);
    await pressButton("Report a mistake");
    await typeText("What is wrong?", "Wrong tone");

    await pressButton("Send");

    expect(listPostedBodies(server, /reports/)).toEqual([
      { message: "Wrong tone", senseId: BANK_ZH.senses[0].id },
    ]);
  });

  it("keeps the text when the dialog is closed", async () => {
    await renderApp({ url: `/entry/${BANK_ZH.id}` });
    await pressButton("Report a mistake");
    await typeText("What is wrong?", "Wrong tone");
    await pressButton("Cancel");

    await pressButton("Report a mistake");

    expect(screen.getByLabelText("What is wrong?")).toHaveDisplayValue("Wrong tone");
  });
});
