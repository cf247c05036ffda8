import { expect, test } from "@playwright/test";

import { createAccount, fetchEntry } from "./support/accounts";
import { createUnknownWord, getButton, lookUpWord, signIn } from "./support/app";

test("a missing word becomes an AI entry through the worker", async ({ page }) => {
  const { api, email } = await createAccount();
  const word = createUnknownWord();
  await signIn(page, email);
  await page.getByRole("searchbox").fill(word);
  await expect(page.getByText("Not in dictionary — generate?")).toBeVisible();
  // The worker may finish within a frame, so the entry is held back until the hint has shown.
  const hint = page.getByText("AI generating…").waitFor();
  await page.route(/\/entries\/[0-9a-f-]{36}$/, (route) => hint.then(() => route.continue()));

  await getButton(page, "Generate").click();

  await hint;
  await expect(page.getByText("AI-generated")).toBeVisible({ timeout: 30_000 });
  expect(await fetchEntry(api, word, "en")).toMatchObject({ source: "ai", status: "ready" });
});

test("More examples adds up to three examples tagged as AI", async ({ page }) => {
  await signIn(page, (await createAccount()).email);
  await lookUpWord(page, "mouse");
  const tags = page.getByTestId("sense-card").getByText("AI", { exact: true });
  const initialCount = await tags.count();

  await getButton(page, "More examples").click();

  await expect.poll(() => tags.count()).toBeGreaterThan(initialCount);
  expect(await tags.count()).toBeLessThanOrEqual(initialCount + 3);
});
