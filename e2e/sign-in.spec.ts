import { expect, test } from "@playwright/test";

import { createAccount, createEmail } from "./support/accounts";
import { getButton, getStatistic, signIn } from "./support/app";

test("a new learner reaches an empty Home", async ({ page }) => {
  await signIn(page, createEmail());

  await page.getByLabel("Native language").getByRole("radio", { name: "Vietnamese" }).click();
  await page.getByLabel("Language to learn").getByRole("radio", { name: "Chinese" }).click();
  await getButton(page, "Start learning").click();

  await expect(page.getByText("Look up your first word")).toBeVisible();
  await expect(getStatistic(page, "Due today: 0")).toBeVisible();
  await expect(getStatistic(page, "Day streak: 0")).toBeVisible();
});

test("the session survives a restart", async ({ page }) => {
  await signIn(page, (await createAccount()).email);

  await page.reload();

  await expect(page.getByText("Vietnamese → Chinese")).toBeVisible();
});
