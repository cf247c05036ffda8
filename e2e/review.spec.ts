import { expect, test } from "@playwright/test";
import { millisecondsInDay } from "date-fns/constants";

import {
  addPastReview,
  createAccount,
  fetchServerState,
  saveWord,
  saveWords,
} from "./support/accounts";
import { getButton, getStatistic, lookUpWord, openTab, rateCard, signIn } from "./support/app";
import { listReviewLogs } from "./support/database";

test("Good on a new card schedules it for one day later and starts a streak", async ({ page }) => {
  const { api, email, profile } = await createAccount();
  await signIn(page, email);
  await lookUpWord(page, "银行");
  await getButton(page, "Save word").click();
  await getButton(page, "Back").click();
  await getButton(page, "Clear").click();

  await getButton(page, "Review").click();
  await rateCard(page, "Good");
  await getButton(page, "Done").click();

  await expect(getStatistic(page, "Day streak: 1")).toBeVisible();
  await openTab(page, "Progress");
  await expect(page.getByRole("img", { name: /: 1 review$/ })).not.toHaveCSS(
    "background-color",
    "rgba(0, 0, 0, 0)",
  );
  await expect.poll(() => listReviewLogs(profile.id)).toHaveLength(1);
  const [log] = await listReviewLogs(profile.id);
  const [{ card }] = (await fetchServerState(api)).savedWords;
  expect(Date.parse(card.dueAt) - log.reviewed_at).toBe(millisecondsInDay);
});

test("Again on a review card makes it relearn in ten minutes", async ({ page }) => {
  const { api, email, profile } = await createAccount();
  const savedWord = await saveWord(api, "银行");
  const startCard = await addPastReview(api, savedWord.card, 11, {
    state: "review",
    intervalDays: 4,
  });
  expect(startCard).toMatchObject({ state: "review", intervalDays: 10, ease: 2.5 });
  await signIn(page, email);

  await getButton(page, "Review").click();
  await rateCard(page, "Again");

  await expect.poll(() => listReviewLogs(profile.id)).toHaveLength(2);
  const [, log] = await listReviewLogs(profile.id);
  const [{ card }] = (await fetchServerState(api)).savedWords;
  expect(card).toMatchObject({ state: "relearning", ease: 2.3, lapses: 1 });
  expect(Date.parse(card.dueAt) - log.reviewed_at).toBe(600_000);
});

test("reviews made offline reach the server after reconnecting", async ({ page, context }) => {
  const { api, email, profile } = await createAccount();
  await saveWords(api, ["银行", "旅行", "谢谢"]);
  await signIn(page, email);
  await context.setOffline(true);
  await getButton(page, "Review").click();
  for (const rating of ["Good", "Hard", "Good"]) {
    await rateCard(page, rating);
  }
  await expect(page.getByText(/^All done/)).toBeVisible();
  expect(await listReviewLogs(profile.id)).toHaveLength(0);

  await context.setOffline(false);

  await expect.poll(() => listReviewLogs(profile.id)).toHaveLength(3);
});

test("a double tap on Show answer does not rate the card", async ({ page }) => {
  const { api, email } = await createAccount();
  await saveWord(api, "银行");
  await signIn(page, email);
  await getButton(page, "Review").click();

  await getButton(page, "Show answer").dblclick({ delay: 40 });

  await getButton(page, /^Hard/).click({ trial: true });
  await expect(page.getByRole("progressbar", { name: "0 of 1 done" })).toBeVisible();
});
