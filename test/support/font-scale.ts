import type { Page } from '@playwright/test';

/**
 * Applies a phone's text size setting to the pages opened after this call. The browser ignores
 * `allowFontScaling` and `maxFontSizeMultiplier`, so they are read from each element's React fibers.
 */
export async function emulateFontScale(page: Page, fontScale: number) {
  await page.addInitScript((scale) => {
    const scaledElements = new WeakSet();

    function findMaxMultiplier(element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
      }
      return Infinity;
    }

    function scaleElement(element) {
      if (scaledElements.has(element)) return;
      scaledElements.add(element);
      const multiplier = Math.min(scale, findMaxMultiplier(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `calc(${fontSize} * ${multiplier})`;
      element.style.lineHeight = `calc(${lineHeight} * ${multiplier})`;
    }

    new MutationObserver(() => {
      document.querySelectorAll('[dir=auto], [dir=auto] span').forEach(scaleElement);
    }).observe(document, { childList: true, subtree: true });
  }, fontScale);
}
