import { expect, test } from "@playwright/test";

import { createAccount, fetchServerState, saveWords } from "./support/accounts";
import { createUnknownWord, getButton, getStatistic, signIn } from "./support/app";

async function listSavedWords(api) {
  const { entries } = await fetchServerState(api);
  return entries.map(({ lang, headword }) => `${lang} ${headword}`).sort();
}

test("a pasted list is previewed, completed by generation and saved", async ({ page }) => {
  const { api, email } = await createAccount();
  const unknownWord = createUnknownWord();
  await saveWords(api, ["银行"]);
  await signIn(page, email);
  await getButton(page, "Settings").click();
  await getButton(page, "Import words").click();
  await page.getByRole("textbox").fill(`銀行\n旅行\nđường\n${unknownWord}`);
  await getButton(page, "Preview").click();
  await expect(getStatistic(page, "Already saved: 1")).toBeVisible();

  await getButton(page, "Generate 1 unknown word").click();
  await getButton(page, "Save 3 words").click({ timeout: 40_000 });

  await expect(page.getByRole("heading", { name: "4 words" })).toBeVisible();
  expect(await listSavedWords(api)).toEqual([
    `en ${unknownWord}`,
    "vi đường",
    "zh 旅行",
    "zh 银行",
  ]);
});

for (const exportName of ["Export as CSV", "Export for Anki"]) {
  test(`${exportName}, imported into a new account, gives the same words`, async ({ page }) => {
    const [firstAccount, secondAccount] = [await createAccount(), await createAccount()];
    await saveWords(firstAccount.api, ["银行", "长", "哪儿", "了"]);
    await saveWords(firstAccount.api, ["đường", "to", "tiếng Việt", "từ"], "vi");
    await saveWords(firstAccount.api, ["to", "May", "may", "o'clock", "give up", "word"], "en");
    await signIn(page, firstAccount.email);
    await getButton(page, "Settings").click();
    const download = page.waitForEvent("download");
    await getButton(page, exportName).click();
    await getButton(page, /^Sign out/).click();
    await expect(getButton(page, "Send code")).toBeVisible();

    await signIn(page, secondAccount.email);
    await page.goto("/import");
    const fileChooser = page.waitForEvent("filechooser");
    await getButton(page, "Choose a file").click();
    await (await fileChooser).setFiles(await (await download).path());
    await getButton(page, "Save 14 words").click();

    await expect(page.getByText("Saved 14 words")).toBeVisible();
    expect(await listSavedWords(secondAccount.api)).toEqual(await listSavedWords(firstAccount.api));
  });
}
