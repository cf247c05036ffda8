import { saveWords } from "../support/accounts";
import { getButton, signIn } from "../support/app";
import { screenTest } from "../support/screen-test";

screenTest("Review", async ({ page, account, t, checkScreen }) => {
  await saveWords(account.api, ["旅行", "银行"]);
  await signIn(page, account.email);
  await getButton(page, t("review.title")).click();
  await checkScreen("review-front");

  await getButton(page, t("review.showAnswer")).click();
  await page.getByText(t("review.ratings.again"), { exact: true }).click();
  await getButton(page, t("review.showAnswer")).click();
  await checkScreen("review-back");

  await page.getByText(t("review.ratings.good"), { exact: true }).click();
  await checkScreen("review-done");
});
