import { randomBytes } from "node:crypto";

import { expect, type Page } from "@playwright/test";

import { fetchSignInCode } from "./accounts";

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

export function getTab(page: Page, name: string) {
  return page.getByRole("tab", { name, exact: true });
}

/** Screens under the top one stay in the document, so this skips their text. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getStatistic(page: Page, name: string) {
  return page.getByRole("group", { name, exact: true });
}

export async function signIn(page: Page, email: string) {
  await page.goto("/");
  await page.getByLabel("E-mail address").fill(email);
  await getButton(page, "Send code").click();
  await expect(page.getByLabel("Six-digit code")).toBeVisible();
  await page.getByLabel("Six-digit code").fill(await fetchSignInCode(email));

  const firstSync = page.waitForResponse(/\/sync/);
  await getButton(page, "Sign in").click();
  await (await firstSync).finished();
}

export async function openTab(page: Page, name: string) {
  await getTab(page, name).click();
}

/** Searches from Home and opens the result with `headword`. */
export async function lookUpWord(page: Page, query: string, headword = query) {
  await page.getByRole("searchbox").fill(query);
  await page
    .getByRole("button")
    .filter({ has: page.getByText(headword, { exact: true }) })
    .first()
    .click();
  await expect(page.getByRole("heading", { name: headword, exact: true })).toBeVisible();
}

export async function rateCard(page: Page, rating: "Again" | "Hard" | "Good") {
  await getButton(page, "Show answer").click();
  await getButton(page, new RegExp(`^${rating},`)).click();
}

export async function swipeLeft(locator) {
  const { x, y, width } = await locator.boundingBox();
  const { mouse } = locator.page();
  await mouse.move(x + width * 0.7, y + 20);
  await mouse.down();
  await mouse.move(x + 5, y + 20, { steps: 12 });
  await mouse.up();
}

/** Gives headless Chromium, which has no voices, one for each language. */
export async function installVoices(page: Page) {
  await page.addInitScript(() => {
    speechSynthesis.getVoices = () =>
      ["zh-CN", "vi-VN", "en-US"].map((lang) => ({ lang, name: lang, voiceURI: lang }));
  });
}

/** Returns letters that no earlier test has had generated. */
export function createUnknownWord() {
  return `zy${Array.from(randomBytes(6), (byte) => String.fromCharCode(97 + (byte % 26))).join("")}`;
}
