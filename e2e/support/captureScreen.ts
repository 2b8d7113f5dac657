import { AxeBuilder } from "@axe-core/playwright";
import { expect, test } from "./fixtures";

const MAX_FULL_HEIGHT = 2000;

function measureOverflow() {
  const scrollers = [...document.querySelectorAll("div")].filter(
    (element) =>
      getComputedStyle(element).overflowY === "auto" && !element.closest("[aria-hidden=true]"),
  );
  const scroller = scrollers.at(-1);
  return scroller ? scroller.scrollHeight - scroller.clientHeight : 0;
}

/** Runs in the page. React renders deferred content before the browser reports idle time. */
async function waitUntilRendered() {
  await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2000 }));
  await Promise.allSettled([...document.images].map((image) => image.decode()));
  await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2000 }));
}

/** Saves `name`.png, and `name`.full.png when the screen scrolls, and scans for accessibility faults. */
export async function captureScreen({ page }, name) {
  const pathPrefix = `e2e/screenshots/${test.info().project.name.replace("screens-", "")}/${name}`;
  await page.evaluate(waitUntilRendered);
  await page.screenshot({ path: `${pathPrefix}.png`, animations: "disabled" });

  const viewport = page.viewportSize();
  const overflow = await page.evaluate(measureOverflow);
  if (overflow > 24) {
    await page.setViewportSize({
      ...viewport,
      height: Math.min(MAX_FULL_HEIGHT, viewport.height + overflow),
    });
    await page.evaluate(waitUntilRendered);
    await page.screenshot({ path: `${pathPrefix}.full.png` });
    await page.setViewportSize(viewport);
  }

  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${name}: ${id}: ${nodes[0].html}`);
  expect.soft(seriousViolations).toEqual([]);
}
