import { expect, test } from "@playwright/test";

import { addPastReview, createAccount, fetchServerState, saveWord } from "./support/accounts";
import { getButton, openTab, signIn, swipeLeft } from "./support/app";

test("undo returns a swiped word with its card unchanged", async ({ page }) => {
  const { api, email } = await createAccount();
  const card = await addPastReview(api, (await saveWord(api, "银行")).card, 0);
  const fetchSavedWord = async () => (await fetchServerState(api)).savedWords[0];
  await signIn(page, email);
  await openTab(page, "Words");
  await swipeLeft(page.getByTestId("word-银行"));
  await expect(page.getByText("Saved words appear here.")).toBeVisible();
  await expect
    .poll(fetchSavedWord, { intervals: [100] })
    .toMatchObject({ deletedAt: expect.any(String) });

  await getButton(page, "Undo").click();

  await expect(page.getByTestId("word-银行")).toContainText("Due tomorrow");
  await expect.poll(fetchSavedWord).toMatchObject({ deletedAt: null, card });
});
