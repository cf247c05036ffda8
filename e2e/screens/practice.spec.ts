import { saveWords } from "../support/accounts";
import { getButton, getVisibleText, openTab, signIn } from "../support/app";
import { screenTest } from "../support/screen-test";

screenTest("Practice", async ({ page, account, t, checkScreen }) => {
  const startRound = (mode) => getVisibleText(page, t(`practice.${mode}.title`)).click();
  await saveWords(account.api, ["tiếng Việt"], "vi");
  await signIn(page, account.email);
  await openTab(page, t("tabs.practice"));
  await checkScreen("practice");

  await startRound("tones");
  await page.getByRole("radio", { name: "sắc" }).first().click();
  await page.getByRole("radio", { name: "hỏi" }).last().click();
  await checkScreen("practice-tones");
  await getButton(page, t("practice.check")).click();
  await getButton(page, t("practice.continue")).click();
  await checkScreen("practice-result");
  await getButton(page, t("common.done")).click();

  await startRound("typing");
  await page.getByRole("textbox").fill("tieng viet");
  await getButton(page, t("practice.check")).click();
  await checkScreen("practice-typing");

  await saveWords(account.api, ["银行", "旅行", "朋友", "了"]);
  await page.goto("/practice");
  await getButton(page, new RegExp(t("practice.cloze.title"))).click();
  await getButton(page, "银行").click();
  await checkScreen("practice-cloze");
  await getButton(page, t("common.back")).click();

  await startRound("matching");
  await page.getByRole("radio", { name: "旅行" }).click();
  await checkScreen("practice-matching");
});
