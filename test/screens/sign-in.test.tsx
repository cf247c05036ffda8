import { fireEvent, screen, within } from "@testing-library/react-native";

import { createId, PROFILE, TIME_ZONE } from "../factories";
import { createErrorReply, FakeServer, readBody, SIGN_IN_CODE } from "../fake-server";
import { pressButton, pressControl, renderApp, typeText, waitForSync } from "../render-app";

const NEW_PROFILE = { nativeLang: null, targetLang: null };

async function requestCode() {
  await typeText("E-mail address", "learner@example.com");
  await pressButton("Send code");
}

async function submitCode(code) {
  await typeText("Six-digit code", code);
  await pressButton("Sign in");
}

function getLanguageOption(groupLabel, name) {
  return within(screen.getByLabelText(groupLabel)).getByRole("radio", { name });
}

describe("Sign in", () => {
  it.each([
    [["vi"], "Gửi mã"],
    [["fr", "zh"], "发送验证码"],
    [["fr"], "Send code"],
  ])("starts in the first supported language of %j", async (languageCodes, expectedLabel) => {
    const localeProvider = { listLanguageCodes: () => languageCodes, getTimeZone: () => TIME_ZONE };

    await renderApp({ isSignedIn: false, services: { localeProvider } });

    expect(screen.getByRole("button", { name: expectedLabel })).toBeOnTheScreen();
  });

  it("requests the e-mail in the chosen interface language", async () => {
    const { server } = await renderApp({ isSignedIn: false });
    await typeText("E-mail address", " learner@example.com ");
    await pressControl("radio", "Tiếng Việt");

    await pressButton("Gửi mã");

    expect(readBody(server.http.history.post[0])).toEqual({
      email: "learner@example.com",
      uiLang: "vi",
    });
  });

  it.each([SIGN_IN_CODE, "123 456", "１２３４５６"])(
    "opens Home after the code %s",
    async (code) => {
      await renderApp({ isSignedIn: false });
      await requestCode();

      await submitCode(code);

      expect(screen.getByText("Look up your first word")).toBeOnTheScreen();
    },
  );

  it("opens onboarding for a new account", async () => {
    await renderApp({ isSignedIn: false, server: new FakeServer({ profile: NEW_PROFILE }) });
    await requestCode();

    await submitCode(SIGN_IN_CODE);

    expect(screen.getByText("Choose your languages")).toBeOnTheScreen();
  });

  it("shows an error for a wrong code", async () => {
    await renderApp({ isSignedIn: false });
    await requestCode();

    await submitCode("000000");

    expect(screen.getByRole("alert")).toHaveTextContent("That code is wrong or has expired.");
  });

  it("asks for a connection when there is no network", async () => {
    const { server } = await renderApp({ isSignedIn: false, isOnline: false });
    server.http.onPost(/auth\/request/).networkError();

    await requestCode();

    expect(screen.getByRole("alert")).toHaveTextContent("Connect to sign in");
  });

  it.each([
    [422, "invalid_request", /Enter an address like/],
    [429, "sign_in_limit_reached", /Too many codes/],
  ])("explains a %d reply to a code request", async (status, code, expectedText) => {
    const { server } = await renderApp({ isSignedIn: false });
    server.http.onPost(/auth\/request/).reply(() => createErrorReply(status, code));

    await requestCode();

    expect(screen.getByRole("alert")).toHaveTextContent(expectedText);
  });

  it("removes the data of an account that was deleted on another device", async () => {
    const server = new FakeServer();
    server.http.onGet(/sync/).reply(...createErrorReply(401, "unauthorized"));
    const { services } = await renderApp({ server });
    server.resetRoutes();
    server.account.profile = { ...PROFILE, id: createId("new account") };
    await requestCode();

    await submitCode(SIGN_IN_CODE);

    expect((await services.storage.getAllKeys()).join()).not.toContain(PROFILE.id);
  });

  it("discards a token that outlived an uninstall", async () => {
    const { services, restartApp } = await renderApp();
    services.storage.values.clear();

    await restartApp();

    expect(await services.tokenStore.getToken()).toBeNull();
  });
});

describe("Onboarding", () => {
  it("saves the chosen pair", async () => {
    const { server } = await renderApp({ server: new FakeServer({ profile: NEW_PROFILE }) });
    fireEvent.press(getLanguageOption("Native language", "Vietnamese"));

    await pressButton("Start learning");
    await waitForSync();

    expect(server.account.profile).toMatchObject({ nativeLang: "vi", targetLang: "zh" });
  });

  it("keeps the two languages different", async () => {
    await renderApp({ server: new FakeServer({ profile: NEW_PROFILE }) });

    fireEvent.press(getLanguageOption("Native language", "Chinese"));

    expect(getLanguageOption("Language to learn", "English")).toBeChecked();
  });
});
