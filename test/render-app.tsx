import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { AppState } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { AppProviders } from "@/src/lib/components/app/app-providers";
import { DOUBLE_TAP_INTERVAL_MS } from "@/src/lib/components/double-tap-guard";
import { AccountStore } from "@/src/lib/data/account-store";
import { SessionStorage } from "@/src/lib/data/session-storage";

import { NOW } from "./factories";
import { FakeServer } from "./fake-server";
import { createFakeServices } from "./fake-services";

/**
 * Renders the real routes at `url` with the clock at `NOW`. A signed-in device starts with a copy of
 * the account on `server`. `services` replaces single fakes.
 */
export async function renderApp({
  url = "/",
  server = new FakeServer(),
  isSignedIn = true,
  isOnline = true,
  services: serviceOverrides = {},
} = {}) {
  jest.useFakeTimers({ now: NOW });
  const services = { ...createFakeServices(server, isOnline), ...serviceOverrides };

  if (isSignedIn) {
    const { profile } = server.account;
    await new SessionStorage(services.storage, services.tokenStore).writeSession(profile, "token");
    const store = await AccountStore.load(services.storage, profile);
    await store.applySyncPage(server.createFullPage());
  }

  async function launchApp(initialUrl: string) {
    renderRouter("src/app", {
      initialUrl,
      wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
    });
    await advanceTime();
  }

  async function restartApp(initialUrl = url) {
    screen.unmount();
    await launchApp(initialUrl);
  }

  await launchApp(url);
  return { server, services, restartApp };
}

/** A render starts a request whose reply starts a render; this many rounds finish any such chain. */
const SETTLE_ROUND_COUNT = 8;

/** Moves the clock on, then runs the renders and requests that have become due. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let round = 0; round < SETTLE_ROUND_COUNT; round++) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp) {
  return pressControl("button", name);
}

/** Opens a dropdown or a settings row, and picks an option in its sheet. */
export async function chooseOption(controlName: RegExp, optionName: string) {
  await pressButton(controlName);
  await pressControl("radio", optionName);
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function swipeLeft(testId: string) {
  act(() => fireGestureHandler(getByGestureTestId(testId), [{ translationX: -150, velocityX: 0 }]));
  await advanceTime();
}

export async function revealAnswer() {
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await pressButton("Show answer");
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
}

export async function rateCard(ratingName: RegExp) {
  await revealAnswer();
  await pressButton(ratingName);
}

/** Types into Home's search box and waits out the debounce. */
export async function searchFor(query: string) {
  await typeText("Search", query);
  await advanceTime(300);
}

/** Waits out the delay after which queued changes are sent. */
export function waitForSync() {
  return advanceTime(500);
}

export async function setOnline(services, isOnline: boolean) {
  act(() => services.networkMonitor.setOnline(isOnline));
  await advanceTime();
}

/** Sends the app to the background and brings it back. */
export async function returnToForeground() {
  for (const state of ["background", "active"]) {
    act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
    await advanceTime();
  }
}
