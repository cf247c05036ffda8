import { addPastReview, saveWords } from "../support/accounts";
import { getButton, openTab, signIn } from "../support/app";
import { screenTest } from "../support/screen-test";

/** By target language. `savedWords` get the four card states, and `missingWord` has no entry. */
const TOURS = {
  zh: {
    text: "我明天去银行取钱，然后和朋友一起去图书馆学习。\n周末天气很好，我们打算坐火车去看瀑布。",
    savedWords: ["银行", "朋友", "学习", "天气"],
    missingWord: "瀑布",
    sampleName: "Chinese screenshot",
    photoWord: "银行",
  },
  vi: {
    text: "Ngày mai tôi đi ngân hàng rồi đến thư viện với một sinh viên.\nCuối tuần thời tiết đẹp, chúng tôi đi xem núi lửa.",
    savedWords: ["ngân hàng", "thư viện", "sinh viên", "thời tiết"],
    missingWord: "núi lửa",
    sampleName: "Vietnamese notice",
    photoWord: "Sinh viên",
  },
};

async function saveWordInEachState({ api, profile }, words) {
  const [, learning, review, relearning] = await saveWords(api, words, profile.targetLang);
  await addPastReview(api, review.card, 1);
  await addPastReview(api, relearning.card, 1);
  const reviewedAt = new Date().toISOString();
  await api.submitReviews({
    body: [learning, relearning].map(({ card }) => ({
      cardId: card.id,
      rating: "again",
      reviewedAt,
    })),
  });
}

screenTest("read", async ({ page, account, t, checkScreen }) => {
  const { text, savedWords, missingWord } = TOURS[account.profile.targetLang];
  await saveWordInEachState(account, savedWords);
  await signIn(page, account.email);
  await openTab(page, t("tabs.read"));
  await checkScreen("read-empty");

  await page.getByLabel(t("read.inputLabel")).fill(text.repeat(500));
  await page.getByRole("alert").waitFor();
  await checkScreen("read-too-long");

  await page.getByLabel(t("read.inputLabel")).fill(text);
  await getButton(page, t("read.start")).click();
  await checkScreen("read-text");

  await page.getByRole("link", { name: savedWords[0] }).click();
  await getButton(page, t("read.openEntry")).waitFor();
  await checkScreen("read-word");

  await getButton(page, t("common.close")).click();
  await page.getByRole("link", { name: missingWord }).click();
  await getButton(page, t("generation.generate")).waitFor();
  await checkScreen("read-word-missing");

  await page.context().setOffline(true);
  await page
    .getByRole("group", { name: t("read.parts") })
    .getByRole("button")
    .first()
    .click();
  await page.getByText(t("entry.offlineTitle")).waitFor();
  await checkScreen("read-word-offline");
});

screenTest("photo", async ({ page, account, t, checkScreen }) => {
  const { sampleName, photoWord } = TOURS[account.profile.targetLang];
  await signIn(page, account.email);
  await getButton(page, t("photo.title")).click();
  await checkScreen("photo-empty");

  // The Chinese model reads every sample.
  await page.getByRole("radio", { name: t("languages.zh") }).click();
  for (const [option, expectedText, screenName] of [
    ["Deny camera access", t("photo.deniedTitle"), "photo-denied"],
    ["Tall screenshot", t("photo.hint"), "photo-tall"],
    ["No text", t("photo.noTextTitle"), "photo-no-text"],
    ["Sideways sign", t("photo.title"), "photo-sideways"],
    ["English sign", t("photo.hint"), "photo-wide"],
    ["Recognition error", t("photo.errorTitle"), "photo-error"],
    [sampleName, t("photo.hint"), "photo-words"],
  ]) {
    await getButton(page, t("photo.camera")).click();
    await getButton(page, option).click();
    await page.getByText(expectedText).waitFor();
    await checkScreen(screenName);
  }

  await getButton(page, photoWord).click({ delay: 700 });
  await page.getByRole("checkbox").last().click();
  await checkScreen("photo-selection");

  await getButton(page, t("photo.lookUp")).click();
  await page.getByText(t("read.parts")).waitFor();
  await checkScreen("photo-word-missing");
});
