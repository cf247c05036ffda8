import { createUnknownWord, getButton, signIn } from "../support/app";
import { screenTest } from "../support/screen-test";

const ENTRY_URL = /\/entries\/[0-9a-f-]{36}$/;

function overrideEntryStatus(page, status) {
  return page.route(ENTRY_URL, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), status } });
  });
}

screenTest("generation", async ({ page, account, t, checkScreen }) => {
  await signIn(page, account.email);
  await page.getByRole("searchbox").fill(createUnknownWord());
  await getButton(page, t("generation.generate")).waitFor();
  await checkScreen("generation-offer");

  await overrideEntryStatus(page, "generating");
  await getButton(page, t("generation.generate")).click();
  await page.getByText(t("generation.generating")).waitFor();
  await checkScreen("generation-waiting");

  await overrideEntryStatus(page, "failed");
  await page.getByText(t("generation.failed")).waitFor();
  await checkScreen("generation-failed");

  await page.unrouteAll({ behavior: "wait" });
  await getButton(page, t("common.retry")).click();
  await getButton(page, t("generation.moreExamples")).waitFor();
  await checkScreen("generation-ready");

  await getButton(page, t("report.title")).click();
  await getButton(page, t("report.send")).click();
  await page.getByText(t("report.invalid")).waitFor();
  await checkScreen("report");
});
