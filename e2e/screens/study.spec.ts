import { addPastReview, saveWords } from "../support/accounts";
import { getButton, openTab, signIn, swipeLeft } from "../support/app";
import { screenTest } from "../support/screen-test";

screenTest("Words and Progress", async ({ page, account: { api, email }, t, checkScreen }) => {
  await signIn(page, email);
  await openTab(page, t("tabs.progress"));
  await checkScreen("progress-empty");
  await openTab(page, t("tabs.words"));
  await checkScreen("words-empty");

  const savedWords = [
    ...(await saveWords(api, ["学习", "朋友", "方便", "东西", "银行"])),
    ...(await saveWords(api, ["tài khoản ngân hàng"], "vi")),
  ];
  for (const [index, { card }] of savedWords.entries()) {
    for (let repeat = 0; repeat <= index * 6; repeat++) {
      await addPastReview(api, card, index, { state: "review", intervalDays: index });
    }
  }
  await saveWords(api, ["发现", "旅行", "谢谢"]);
  await page.reload();
  await page.getByTestId("word-谢谢").waitFor();
  await checkScreen("words");

  await swipeLeft(page.getByTestId("word-谢谢"));
  await checkScreen("words-deleted");
  await getButton(page, t("common.undo")).waitFor({ state: "hidden" });

  await openTab(page, t("tabs.progress"));
  await checkScreen("progress");
  await page.getByRole("img", { name: t("cardStates.relearning") }).scrollIntoViewIfNeeded();
  await checkScreen("progress-charts");
});
