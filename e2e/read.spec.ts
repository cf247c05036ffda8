import { expect, test } from "@playwright/test";

import { createAccount, fetchServerState } from "./support/accounts";
import { getButton, getVisibleText, openTab, signIn } from "./support/app";

/** Over 18,000 characters with no line break. */
const LONG_TEXT = Array.from({ length: 1500 }, (_, index) => `${index}我明天去银行取钱。`).join("");

async function readPastedText(page, text) {
  const account = await createAccount();
  await signIn(page, account.email);
  await openTab(page, "Read");
  await page.evaluate((copiedText) => navigator.clipboard.writeText(copiedText), text);
  await getButton(page, "Paste").click();
  await getButton(page, "Read").click();
  await page.getByTestId("paragraph").first().waitFor();
  return account;
}

function getTopParagraphText(page) {
  return page.evaluate(
    () => document.elementFromPoint(100, 60).closest("[data-testid=paragraph]")?.textContent,
  );
}

/** Returns the text of the paragraph that is then at the top. */
async function scrollDown(page) {
  await page.getByTestId("paragraphs").hover();
  await page.mouse.wheel(0, 5000);
  await expect.poll(() => getTopParagraphText(page)).toMatch(/^[1-9]\d\d/);
  return getTopParagraphText(page);
}

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

test("a word of a pasted text is looked up and saved", async ({ page }) => {
  const { api } = await readPastedText(page, "我明天去銀行取錢。");

  await page.getByRole("link", { name: "銀行" }).tap();
  await expect(getVisibleText(page, "yín háng")).toBeVisible();
  await getButton(page, "Save word").click();
  await getButton(page, "Close").click();

  await expect(page.getByRole("link", { name: "銀行, New" })).toBeVisible();
  await expect.poll(async () => (await fetchServerState(api)).savedWords).toHaveLength(1);
});

test("a long text without line breaks renders only what is near the screen", async ({ page }) => {
  await readPastedText(page, LONG_TEXT);

  await scrollDown(page);

  expect((await page.getByTestId("paragraphs").textContent()).length).toBeLessThan(2000);
});

test("the reading position survives a visit to an entry", async ({ page }) => {
  await readPastedText(page, LONG_TEXT);
  const topParagraphText = await scrollDown(page);
  const topParagraph = page.getByTestId("paragraph").filter({ hasText: topParagraphText });

  await topParagraph.getByRole("link", { name: "银行" }).last().dispatchEvent("click");
  await getButton(page, "Open full entry").click();
  await getButton(page, "Back").click();

  await expect.poll(() => getTopParagraphText(page)).toBe(topParagraphText);
});

test("the text and the reading position survive a restart", async ({ page, context }) => {
  await readPastedText(page, LONG_TEXT);
  const topParagraphText = await scrollDown(page);
  const readStorage = async () => JSON.stringify(await context.storageState({ indexedDB: true }));
  await expect.poll(readStorage).toMatch(/paragraphIndex\W+[1-9]/);

  await page.reload();

  await page.getByTestId("paragraph").first().waitFor();
  await expect.poll(() => getTopParagraphText(page)).toBe(topParagraphText);
});
