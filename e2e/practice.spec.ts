import { expect, test } from "@playwright/test";

import { createAccount, fetchServerState, saveWords } from "./support/accounts";
import { getButton, openTab, signIn } from "./support/app";

const HEADWORDS = ["银行", "旅行", "朋友", "头发"];

/** Saves `headwords`, goes offline and starts a round. Returns the words' entries. */
async function startRound(page, modeName, headwords) {
  const { api, email } = await createAccount();
  await saveWords(api, headwords);
  await signIn(page, email);
  await page.context().setOffline(true);
  await openTab(page, "Practice");
  await getButton(page, modeName).click();
  return (await fetchServerState(api)).entries;
}

test("a tones round", async ({ page }) => {
  await startRound(page, /^Tones/, ["旅行"]);

  await page.getByRole("radiogroup", { name: "lü" }).getByRole("radio", { name: "3" }).click();
  await page.getByRole("radiogroup", { name: "xing" }).getByRole("radio", { name: "2" }).click();
  await getButton(page, "Check").click();
  await getButton(page, "Continue").click();

  await expect(page.getByText("1 of 1 correct")).toBeVisible();
});

test("a typing round", async ({ page }) => {
  await startRound(page, /^Typing/, ["旅行"]);

  await page.getByRole("textbox").fill("lv3xing4");
  await getButton(page, "Check").click();

  await expect(page.getByText("Right word, wrong tone")).toBeVisible();
  await getButton(page, "Continue").click();
  await expect(getButton(page, /^旅行/)).toBeVisible();
});

test("a cloze round", async ({ page }) => {
  const entries = await startRound(page, /^Cloze/, HEADWORDS);

  for (let index = 0; index < entries.length; index++) {
    const sentence = await page.getByRole("heading", { name: "____" }).innerText();
    const answer = entries.find(({ headword, senses }) =>
      senses[0].examples.some(({ text }) => text === sentence.replaceAll("____", headword)),
    );
    await getButton(page, answer.headword).click();
    await getButton(page, "Continue").click();
  }

  await expect(page.getByText("4 of 4 correct")).toBeVisible();
});

test("a matching round", async ({ page }) => {
  const entries = await startRound(page, /^Matching/, HEADWORDS);

  for (const { headword, senses } of entries) {
    await page.getByRole("radio", { name: headword }).click();
    await page.getByRole("radio", { name: senses[0].equivalents.vi.join(", ") }).click();
  }
  await getButton(page, "Continue").click();

  await expect(page.getByText("4 of 4 correct")).toBeVisible();
});
