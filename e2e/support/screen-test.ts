import { readFileSync } from "node:fs";

import AxeBuilder from "@axe-core/playwright";
import { expect, test } from "@playwright/test";
import { createInstance } from "i18next";

import { createAccount } from "./accounts";
import { installVoices } from "./app";

const TARGET_LANGUAGES = { en: "zh", vi: "zh", zh: "vi" };

/** Longer than any fade or slide, so that colors are final when they are measured. */
const TRANSITION_DURATION_MS = 600;

/** These rules are about web documents and hardware keyboards, not phone screens. */
const DOCUMENT_RULES = ["html-has-lang", "document-title", "scrollable-region-focusable"];

/**
 * A test that visits screens in the project's language, theme and width. `checkScreen` saves a
 * screenshot, and fails on a serious accessibility violation or on text outside the screen.
 */
export const screenTest = test.extend({
  uiLang: ["en", { option: true }],

  t: async ({ uiLang }, provide) => {
    const translation = JSON.parse(readFileSync(`locales/${uiLang}.json`, "utf8"));
    const options = {
      lng: uiLang,
      resources: { [uiLang]: { translation } },
      interpolation: { escapeValue: false },
    };
    await provide(await createInstance().init(options));
  },

  account: async ({ page, uiLang }, provide) => {
    await installVoices(page);
    await provide(
      await createAccount({ uiLang, nativeLang: uiLang, targetLang: TARGET_LANGUAGES[uiLang] }),
    );
  },

  checkScreen: async ({ page }, provide, testInfo) => {
    await provide(async (screenName: string) => {
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await page.screenshot({ path: `screenshots/${testInfo.project.name}/${screenName}.png` });
      expect.soft(await listSeriousViolations(page), screenName).toEqual([]);
      expect.soft(await page.evaluate(listOverflowingTexts), screenName).toEqual([]);
    });
  },
});

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .disableRules(DOCUMENT_RULES)
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Runs in the page. A tab strip scrolls sideways by design. */
function listOverflowingTexts() {
  return [...document.querySelectorAll("[dir=auto]:not([role=tablist] *)")]
    .filter(
      (element) =>
        element.checkVisibility({ opacityProperty: true }) &&
        !element.closest("[aria-hidden=true]"),
    )
    .filter((element) => element.getBoundingClientRect().right > window.innerWidth + 1)
    .map((element) => element.textContent);
}
