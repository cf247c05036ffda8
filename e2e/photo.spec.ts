import { expect, test } from "@playwright/test";

import { createAccount } from "./support/accounts";
import { getButton, getVisibleText, signIn } from "./support/app";

async function pickSample(page, sampleName) {
  await signIn(page, (await createAccount()).email);
  await getButton(page, "Photo lookup").click();
  await getButton(page, "Photos").click();
  await getButton(page, sampleName).click();
  await page.getByTestId("photo").waitFor();
}

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns the center of a word's box in the pixels of an image that is `imageWidth` wide. */
async function getImagePosition(page, word, imageWidth) {
  const image = await page.getByTestId("photo").locator("img").boundingBox();
  const { x, y } = await getCenter(getButton(page, word));
  return [x - image.x, y - image.y].map((offset) => (offset * imageWidth) / image.width);
}

function expectPosition(position, expected) {
  expect(position).toEqual(expected.map((coordinate) => expect.closeTo(coordinate, -1)));
}

async function pinchOut(page, { x, y }) {
  const session = await page.context().newCDPSession(page);
  for (let radius = 20; radius <= 80; radius += 4) {
    await session.send("Input.dispatchTouchEvent", {
      type: radius === 20 ? "touchStart" : "touchMove",
      touchPoints: [
        { x: x - radius, y },
        { x: x + radius, y },
      ],
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

test("a word in a Chinese screenshot opens its entry with pinyin", async ({ page }) => {
  await pickSample(page, "Chinese screenshot");

  await getButton(page, "银行").tap();

  await expect(page.getByRole("heading", { name: "银行" })).toBeVisible();
  await expect(getVisibleText(page, "yín háng")).toBeVisible();
});

test("no request carries the image or any text but the tapped words", async ({ page }) => {
  const messages = [];
  page.on("request", (request) =>
    messages.push(
      decodeURIComponent(request.url()) + JSON.stringify(request.headers()) + request.postData(),
    ),
  );
  page.on("websocket", (socket) => socket.on("framesent", ({ payload }) => messages.push(payload)));
  await pickSample(page, "Chinese screenshot");

  await Promise.all([page.waitForResponse(/\/lookups/), getButton(page, "银行").tap()]);
  await getButton(page, "Back").click();
  await getButton(page, "Read as text").click();
  await Promise.all([
    page.waitForResponse(/\/lookups/),
    page.getByRole("link", { name: "时间" }).tap(),
  ]);

  expect(new Set(messages.join().match(/\p{Script=Han}+/gu))).toEqual(new Set(["银行", "时间"]));
  expect(messages.filter((message) => message.length > 2000)).toEqual([]);
});

test("two Vietnamese syllables share one box", async ({ page }) => {
  await pickSample(page, "Vietnamese notice");

  await getButton(page, "Sinh viên").tap();

  await expect(page.getByRole("heading", { name: "sinh viên", exact: true })).toBeVisible();
});

test("a widened selection without an entry leads to its parts", async ({ page }) => {
  await pickSample(page, "Chinese screenshot");
  await getButton(page, "银行").click({ delay: 700 });
  await page.getByRole("checkbox", { name: "钱" }).click();
  await getButton(page, "Look up").click();

  await page
    .getByRole("group", { name: "Look up a part" })
    .getByRole("button", { name: "钱" })
    .click();

  await expect(getVisibleText(page, "qián")).toBeVisible();
});

test("a box stays on its word, and tappable, after a pinch", async ({ page }) => {
  // The fifth and sixth characters, 76 pixels each, after the 90-pixel margin.
  const drawnPosition = [90 + 5 * 76, 375];
  await pickSample(page, "Chinese screenshot");
  const box = getButton(page, "银行");
  await box.tap({ trial: true });
  expectPosition(await getImagePosition(page, "银行", 1080), drawnPosition);
  const initialWidth = (await box.boundingBox()).width;

  await pinchOut(page, await getCenter(box));

  await box.hover();
  expect((await box.boundingBox()).width).toBeGreaterThan(initialWidth * 1.5);
  expectPosition(await getImagePosition(page, "银行", 1080), drawnPosition);
  await box.tap();
  await expect(getVisibleText(page, "yín háng")).toBeVisible();
});

test("a box follows sideways text", async ({ page }) => {
  await pickSample(page, "Sideways sign");
  await getButton(page, "銀行").hover();

  expectPosition(await getImagePosition(page, "銀行", 1400), [564, 90 + 130]);
});

test("a tall screenshot starts at its top and pans to its end", async ({ page }) => {
  await pickSample(page, "Tall screenshot");
  await expect(getButton(page, /^早上/)).toBeInViewport();
  await expect(getButton(page, "再见")).not.toBeInViewport();

  for (let dragCount = 0; dragCount < 2; dragCount++) {
    await page.mouse.move(60, 600);
    await page.mouse.down();
    await page.mouse.move(60, 80, { steps: 10 });
    await page.mouse.up();
  }

  await expect(getButton(page, "再见")).toBeInViewport();
});
