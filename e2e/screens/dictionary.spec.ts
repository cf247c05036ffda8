import { expect } from "@playwright/test";

import { getButton, lookUpWord, signIn } from "../support/app";
import { screenTest } from "../support/screen-test";

screenTest("Home, search and entries", async ({ page, context, account, t, checkScreen }) => {
  await signIn(page, account.email);
  await checkScreen("home-empty");

  await page.getByRole("searchbox").fill("bank");
  await expect(page.getByText("银行", { exact: true }).first()).toBeVisible();
  await checkScreen("search");

  for (const [headword, lang] of [
    ["đường", "vi"],
    ["run", "en"],
    ["打", "zh-senses"],
    ["银行", "zh"],
  ]) {
    await lookUpWord(page, headword);
    await getButton(page, t("entry.save")).click();
    await checkScreen(`entry-${lang}`);
    await getButton(page, t("common.back")).click();
  }

  await getButton(page, t("common.clear")).click();
  await checkScreen("home");

  await page.route(/\/entries\?/, (route) => route.abort());
  await page.getByRole("searchbox").fill("yin");
  await expect(getButton(page, t("common.retry"))).toBeVisible();
  await checkScreen("search-error");

  await context.setOffline(true);
  await page.getByRole("searchbox").fill("zebra");
  await checkScreen("search-offline");

  await getButton(page, /→/).click();
  await checkScreen("language-pair");
});
