import { getButton, signIn } from "../support/app";
import { screenTest } from "../support/screen-test";

screenTest("Settings", async ({ page, context, account, t, checkScreen }) => {
  await signIn(page, account.email);
  await page.evaluate(() => (window.pushGateway.permission = "denied"));
  await getButton(page, t("settings.title")).click();
  await page.getByText(t("reminders.mode")).click();
  await page.getByRole("radio", { name: t("reminders.modes.daily") }).click();
  await page.getByRole("dialog").waitFor({ state: "hidden" });
  await checkScreen("settings");

  for (const [key, screenName] of [
    ["voices.title", "voices"],
    ["about.title", "about"],
    ["about.licenses", "licenses"],
  ]) {
    await getButton(page, t(key)).click();
    await checkScreen(`settings-${screenName}`);
    await getButton(page, t("common.back")).click();
  }

  await getButton(page, t("settings.deleteAccount")).click();
  await checkScreen("settings-delete-account");
  await getButton(page, t("common.cancel")).click();

  await context.setOffline(true);
  await page.getByText(t("settings.signOut")).click();
  await checkScreen("settings-sign-out-offline");
});
