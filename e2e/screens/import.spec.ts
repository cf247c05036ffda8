import { saveWords } from "../support/accounts";
import { getButton, signIn } from "../support/app";
import { screenTest } from "../support/screen-test";

screenTest("Import", async ({ page, account, t, checkScreen }) => {
  await saveWords(account.api, ["银行"]);
  await signIn(page, account.email);
  await page.goto("/import");
  await page.getByRole("textbox").fill("银行\n旅行\nđường\ngive up\nquokka");
  await checkScreen("import");

  await getButton(page, t("import.preview")).click();
  await page.getByText(t("import.statuses.found")).first().waitFor();
  await checkScreen("import-preview");
});
