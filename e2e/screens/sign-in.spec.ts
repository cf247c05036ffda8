import { expect } from "@playwright/test";

import { LANGUAGE_AUTONYMS } from "@/src/lib/languages";

import { createEmail, fetchSignInCode } from "../support/accounts";
import { getButton } from "../support/app";
import { screenTest } from "../support/screen-test";

screenTest("sign-in and onboarding", async ({ page, uiLang, t, checkScreen }) => {
  const email = createEmail();
  await page.goto("/");
  await page.getByRole("radio", { name: LANGUAGE_AUTONYMS[uiLang] }).click();
  await checkScreen("sign-in");

  await page.getByLabel(t("signIn.email")).fill(email);
  await getButton(page, t("signIn.sendCode")).click();
  await page.getByLabel(t("signIn.code")).fill("123");
  await getButton(page, t("signIn.submit")).click();
  await expect(page.getByRole("alert")).toBeVisible();
  await checkScreen("sign-in-code");

  await page.getByLabel(t("signIn.code")).fill(await fetchSignInCode(email));
  await getButton(page, t("signIn.submit")).click();
  await expect(getButton(page, t("onboarding.start"))).toBeVisible();
  await checkScreen("onboarding");
});
