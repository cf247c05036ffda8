import { expect, test } from "@playwright/test";

import { createAccount } from "./support/accounts";
import { getButton, signIn } from "./support/app";
import { API_URL } from "./support/environment";

let account;

test.beforeEach(async ({ page }) => {
  account = await createAccount();
  await signIn(page, account.email);
  await getButton(page, "Settings").click();
});

test("a daily reminder at 23:00 is scheduled for the end of quiet hours", async ({ page }) => {
  await getButton(page, /^Remind me/).click();
  await page.getByRole("radio", { name: "Every day at a fixed time" }).click();
  await expect(getButton(page, "Quiet hours start: 22:00")).toBeVisible();
  await expect(getButton(page, "Quiet hours end: 08:00")).toBeVisible();

  await getButton(page, /^Reminder time/).click();
  await page.locator("input[type=time]").fill("23:00");
  await getButton(page, "Done").click();

  await expect
    .poll(() => page.evaluate(() => window.pushGateway.reminders[0]?.at.toTimeString() ?? ""))
    .toMatch(/^08:00/);
});

test("the interface changes language without a restart", async ({ page }) => {
  await getButton(page, /^Interface language/).click();

  await page.getByRole("radio", { name: "Tiếng Việt" }).click();

  await expect(page.getByRole("heading", { name: "Cài đặt" })).toBeVisible();
  await getButton(page, "Quay lại").click();
  await expect(page.getByRole("tab", { name: "Trang chủ" })).toBeVisible();
  await expect(page.getByText("Hãy tra từ đầu tiên của bạn")).toBeVisible();
});

test("sign-out revokes the token", async ({ page }) => {
  const signOutRequest = page.waitForRequest(/sign-out/);

  await getButton(page, /^Sign out/).click();

  await expect(getButton(page, "Send code")).toBeVisible();
  const { authorization } = (await signOutRequest).headers();
  expect((await fetch(`${API_URL}/profile`, { headers: { authorization } })).status).toBe(401);
});

test("deleting the account also signs out the learner's other device", async ({ page }) => {
  await getButton(page, "Delete account").click();

  await getButton(page, "Delete for good").click();

  await expect(getButton(page, "Send code")).toBeVisible();
  await expect(account.api.getProfile()).rejects.toMatchObject({ status: 401 });
});
