import { screen } from "@testing-library/react-native";

import { BANK_ZH, ROAD_VI } from "../entries";
import { createSavedWord } from "../factories";
import { FakeServer } from "../fake-server";
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  searchFor,
  typeText,
  waitForSync,
} from "../render-app";

function listSearchRequests(server) {
  return server.listRequests().filter((request) => request.startsWith("GET /entries?"));
}

function createDelayedReply(entry, delayMs) {
  const reply = [200, { items: [{ ...entry, gloss: "" }], canGenerate: false }];
  return () => new Promise((resolve) => setTimeout(() => resolve(reply), delayMs));
}

function createServerWithSavedWords() {
  return new FakeServer({ savedWords: [createSavedWord(BANK_ZH), createSavedWord(ROAD_VI)] });
}

describe("Search", () => {
  it("shows the headword, the reading and the gloss of a result", async () => {
    await renderApp();

    await searchFor("yinhang");

    expect(screen.getByRole("button", { name: /银行/ })).toHaveTextContent("银行yín hángnhà băng");
  });

  it("sends one request for keystrokes less than 300 ms apart", async () => {
    const { server } = await renderApp();
    await typeText("Search", "ba");
    await advanceTime(250);

    await searchFor("bank");

    expect(listSearchRequests(server)).toEqual(["GET /entries?q=bank"]);
  });

  it("ignores a reply that arrives after a newer one", async () => {
    const { server } = await renderApp();
    server.http.onGet(/entries\?/).reply(createDelayedReply(BANK_ZH, 2000));
    await searchFor("yin");
    server.resetRoutes();
    await searchFor("duong");

    await advanceTime(2000);

    expect(screen.getByText("đường")).toBeOnTheScreen();
    expect(screen.queryByText("银行")).toBeNull();
  });

  it("keeps the previous results while the next ones load", async () => {
    const { server } = await renderApp();
    await searchFor("yin");
    server.http.onGet(/entries\?/).reply(createDelayedReply(BANK_ZH, 2000));

    await searchFor("yinh");

    expect(screen.getByText("银行")).toBeOnTheScreen();
  });

  it("neither sets nor limits the text of a composing keyboard", async () => {
    await renderApp();

    await searchFor("yin hang");

    expect(screen.getByLabelText("Search")).not.toHaveProp("value");
    expect(screen.getByLabelText("Search")).not.toHaveProp("maxLength");
  });

  it("shows the detected language", async () => {
    await renderApp();

    await searchFor("đường");

    expect(screen.getByText("Detected: Vietnamese")).toBeOnTheScreen();
  });

  it("filters by the language that the learner picks", async () => {
    await renderApp();
    await searchFor("bank");

    await pressControl("radio", "Chinese");

    expect(screen.getByText("银行")).toBeOnTheScreen();
    expect(screen.queryByText("/bæŋk/")).toBeNull();
  });

  it("prefetches the first result", async () => {
    const { server } = await renderApp();

    await searchFor("yinhang");

    expect(server.listRequests()).toContain(`GET /entries/${BANK_ZH.id}`);
  });

  it("records a lookup only for the result that is opened", async () => {
    const { server } = await renderApp();
    await searchFor("bank");
    await searchFor("duong");

    await pressButton(/đường/);
    await waitForSync();

    expect(server.account.lookups).toMatchObject([{ query: "duong", entryId: ROAD_VI.id }]);
  });

  it("refuses a query over the limit without a request", async () => {
    const { server } = await renderApp();

    await searchFor("a".repeat(101));

    expect(screen.getByText("A search can have at most 100 characters.")).toBeOnTheScreen();
    expect(listSearchRequests(server)).toEqual([]);
  });

  it("offers a retry after a timeout", async () => {
    const { server } = await renderApp();
    server.http.onGet(/entries\?/).timeout();
    await searchFor("yinhang");
    server.resetRoutes();

    await pressButton("Try again");

    expect(screen.getByText("银行")).toBeOnTheScreen();
  });

  it("shows cached matches before the server is asked", async () => {
    const { server } = await renderApp({ server: createServerWithSavedWords() });

    await typeText("Search", "yinhang");

    expect(screen.getByText("银行")).toBeOnTheScreen();
    expect(listSearchRequests(server)).toEqual([]);
  });

  it.each([
    ["yin2 hang2", "银行"],
    ["duong", "đường"],
    ["con đường", "đường"],
  ])("finds %s in the cache under the offline banner", async (query, expectedHeadword) => {
    await renderApp({ server: createServerWithSavedWords(), isOnline: false });

    await searchFor(query);

    expect(screen.getByText(expectedHeadword)).toBeOnTheScreen();
    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  });
});
