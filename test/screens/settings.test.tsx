import { screen } from "@testing-library/react-native";

import { PALETTES } from "@/src/lib/themes";

import { PROFILE } from "../factories";
import { FakeServer } from "../fake-server";
import { createVoice } from "../fake-services";
import { chooseOption, pressButton, renderApp, waitForSync } from "../render-app";

function listAccountRecords(storage) {
  return [...storage.values].filter(([key, value]) => `${key}${value}`.includes(PROFILE.id));
}

describe("Settings", () => {
  it("switches the interface language at once, also offline", async () => {
    await renderApp({ url: "/settings", isOnline: false });

    await chooseOption(/^Interface language/, "Tiếng Việt");

    expect(screen.getByRole("heading", { name: "Cài đặt" })).toBeOnTheScreen();
  });

  it("swaps the pair when the target language becomes the native one", async () => {
    await renderApp({ url: "/settings" });

    await chooseOption(/^Native language/, "Chinese");

    expect(screen.getByRole("button", { name: "Language to learn: Vietnamese" })).toBeOnTheScreen();
  });

  it("keeps the chosen theme after a restart", async () => {
    const { restartApp } = await renderApp({ url: "/settings" });
    await chooseOption(/^Theme/, "Dark");

    await restartApp();

    expect(screen.getByRole("heading", { name: "Settings" })).toHaveStyle({
      color: PALETTES.dark.text,
    });
  });

  it("shows which voices are missing", async () => {
    const speechSynthesizer = {
      listVoices: async () => [createVoice("en-US"), createVoice("zh-HK")],
    };
    await renderApp({ url: "/settings", services: { speechSynthesizer } });

    await pressButton("Pronunciation voices");

    expect(screen.getAllByText("Not installed")).toHaveLength(2);
  });

  it("says that the dictionary is model-written", async () => {
    await renderApp({ url: "/settings" });

    await pressButton("About Kumquat");

    expect(screen.getByText(/model-written/)).toBeOnTheScreen();
  });

  it("shows a package's licence text", async () => {
    await renderApp({ url: "/settings/licenses" });

    await pressButton(/^@expo-google-fonts\/inter/);

    expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
  });
});

describe("Sign-out", () => {
  it("sends unsent changes, then revokes the token", async () => {
    const { server } = await renderApp({ url: "/settings" });
    await chooseOption(/^Native language/, "English");

    await pressButton(/^Sign out/);

    expect(server.listRequests().filter((request) => !request.startsWith("GET"))).toEqual([
      "PATCH /profile",
      "POST /auth/sign-out",
    ]);
  });

  it("leaves nothing of the account on the device", async () => {
    const { services } = await renderApp({ url: "/settings" });

    await pressButton(/^Sign out/);

    expect(listAccountRecords(services.storage)).toEqual([]);
    expect(await services.tokenStore.getToken()).toBeNull();
  });

  it("asks first if changes cannot be sent", async () => {
    const { server } = await renderApp({ url: "/settings" });
    server.http.onPatch(/profile/).networkError();
    await chooseOption(/^Native language/, "English");

    await pressButton(/^Sign out/);

    expect(screen.getByText(/One change hasn't been sent yet/)).toBeOnTheScreen();
  });

  it("signs out without the server once confirmed", async () => {
    const { server } = await renderApp({ url: "/settings" });
    server.http.onPost(/auth\/sign-out/).networkError();
    await pressButton(/^Sign out/);

    await pressButton("Sign out anyway");

    expect(screen.getByRole("button", { name: "Send code" })).toBeOnTheScreen();
  });
});

describe("Account deletion", () => {
  it("waits for confirmation", async () => {
    const { server } = await renderApp({ url: "/settings" });
    await pressButton("Delete account");

    await pressButton("Cancel");

    expect(server.listRequests()).not.toContain("DELETE /profile");
  });

  it("removes the account, the device's data and the reminders", async () => {
    const server = new FakeServer({ reminderSetting: { mode: "daily" } });
    const { services } = await renderApp({ url: "/settings", server });
    await waitForSync();
    await pressButton("Delete account");

    await pressButton("Delete for good");
    await waitForSync();

    expect(server.listRequests()).toContain("DELETE /profile");
    expect(listAccountRecords(services.storage)).toEqual([]);
    expect(services.pushGateway.reminders).toEqual([]);
  });

  it("keeps the device's data if the server cannot be reached", async () => {
    const { server, services } = await renderApp({ url: "/settings" });
    server.http.onDelete(/profile/).networkError();
    await pressButton("Delete account");

    await pressButton("Delete for good");

    expect(screen.getByRole("alert")).toHaveTextContent(/Couldn't reach the server/);
    expect(listAccountRecords(services.storage)).not.toEqual([]);
  });
});
