import path from "node:path";

import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

import { ROOT_DIRECTORY } from "../../dev/scripts/environment";

const BLOCKING_IMPACTS = ["serious", "critical"];

/** Rules about the HTML page around the preview or about a keyboard, which a phone does not have. */
const BROWSER_ONLY_RULES = ["document-title", "html-has-lang", "scrollable-region-focusable"];

const STABLE_FRAME_COUNT = 12;
const MAX_FRAME_COUNT = 180;

async function waitForAssets(page: Page): Promise<void> {
  await page.waitForFunction(
    () =>
      document.fonts.status === "loaded" &&
      [...document.images].every((image) => image.complete || !image.checkVisibility()),
  );
}

/**
 * Reanimated writes inline styles on every frame, so animations have ended when the DOM stops
 * changing. A looping animation never ends; `MAX_FRAME_COUNT` outlasts every other one.
 */
async function waitForAnimations(page: Page): Promise<void> {
  await page.evaluate(
    async ({ stableFrameCount, maxFrameCount }) => {
      let unchangedFrameCount = 0;
      const observer = new MutationObserver(() => (unchangedFrameCount = 0));
      observer.observe(document.body, { attributes: true, childList: true, subtree: true });
      for (let frame = 0; frame < maxFrameCount; frame += 1) {
        await new Promise(requestAnimationFrame);
        unchangedFrameCount += 1;
        if (unchangedFrameCount >= stableFrameCount) break;
      }
      observer.disconnect();
    },
    { stableFrameCount: STABLE_FRAME_COUNT, maxFrameCount: MAX_FRAME_COUNT },
  );
}

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).disableRules(BROWSER_ONLY_RULES).analyze();
  return violations
    .filter(({ impact }) => impact && BLOCKING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/**
 * Writes `screenshots/<viewport width>/<name>.png`. A serious accessibility violation fails the
 * test without stopping it, so that its other screenshots are still written.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await waitForAssets(page);
  await waitForAnimations(page);

  const width = String(page.viewportSize()?.width);
  await page.screenshot({
    path: path.join(ROOT_DIRECTORY, "screenshots", width, `${name}.png`),
    animations: "disabled",
  });
  expect.soft(await findAccessibilityViolations(page), `axe violations in ${name}`).toEqual([]);
}
