import { expect, test } from "@playwright/test";

import { createAccount, fetchEntry } from "./support/accounts";
import { getButton, getVisibleText, lookUpWord, signIn, swipeLeft } from "./support/app";

let account;

test.beforeEach(async ({ page }) => {
  account = await createAccount();
  await signIn(page, account.email);
});

test("each sense of an English word has a part of speech, a Vietnamese definition and an example", async ({
  page,
}) => {
  const { senses } = await fetchEntry(account.api, "bank", "en");

  await lookUpWord(page, "bank");

  expect(senses.length).toBeGreaterThanOrEqual(2);
  for (const [index, sense] of senses.entries()) {
    await page.getByLabel("Senses").getByRole("tab").nth(index).click();
    await expect(page.getByTestId("sense-card")).toContainText(sense.pos);
    await expect(page.getByTestId("sense-card")).toContainText(sense.definitions.vi);
    await expect(page.getByTestId("sense-card")).toContainText(sense.examples[0].text);
  }
});

test("the hint for a dictionary word says that it is being looked up", async ({ page }) => {
  await page.route(/\/entries\/[0-9a-f-]{36}$/, () => {});

  await page.getByRole("searchbox").fill("bank");
  await getButton(page, /^bank \//).click();

  await expect(getVisibleText(page, "Looking up…")).toBeVisible();
  await expect(page.getByText("AI generating…")).toHaveCount(0);
});

test("a swipe shows the next sense", async ({ page }) => {
  await lookUpWord(page, "run");

  await swipeLeft(page.getByTestId("sense-card"));

  await expect(page.getByText(/^Sense 2 of/)).toBeVisible();
});

test("a collocation opens its own entry", async ({ page }) => {
  await lookUpWord(page, "银行");
  const collocation = page.getByRole("group", { name: "Collocations" }).getByRole("button").first();
  const headword = await collocation.innerText();

  await collocation.click();

  await expect(page.getByRole("heading", { name: headword })).toBeVisible();
});

test("an equivalent opens its entry in the other language", async ({ page }) => {
  await lookUpWord(page, "银行");

  await getButton(page, "ngân hàng").click();

  await expect(page.getByRole("heading", { name: "ngân hàng" })).toBeVisible();
});

test("an opened entry is found offline by its pinyin", async ({ page, context }) => {
  await lookUpWord(page, "旅行");
  await getButton(page, "Back").click();
  await context.setOffline(true);

  await lookUpWord(page, "lv3xing2", "旅行");

  await expect(getVisibleText(page, "lữ hành").first()).toBeVisible();
});
