import { FakeServer } from "@/test/fake-server";

import { EventSocket } from "./event-socket";

let server;
let events;

beforeEach(() => {
  jest.useFakeTimers();
  server = new FakeServer();
  events = new EventSocket(server.connection, "token");
  events.connect();
});

function listSentMessages() {
  return server.sockets.at(-1).send.mock.calls.map(([json]) => JSON.parse(json));
}

it("authenticates by message, not in the address", () => {
  server.sockets[0].onopen();

  expect(server.sockets[0].url).toBe("wss://api.example.com/events");
  expect(listSentMessages()).toEqual([{ type: "authenticate", token: "token" }]);
});

it("watches an entry again after reconnecting", () => {
  events.watchEntry("entry-id", jest.fn());
  server.sockets[0].onclose();
  jest.advanceTimersByTime(1000);

  server.sendEvent({ type: "authenticated" });

  expect(server.sockets).toHaveLength(2);
  expect(listSentMessages()).toEqual([{ type: "watchEntry", entryId: "entry-id" }]);
});

it("does not reconnect after disconnect", () => {
  server.sockets[0].onclose();

  events.disconnect();
  jest.advanceTimersByTime(60_000);

  expect(server.sockets).toHaveLength(1);
});
