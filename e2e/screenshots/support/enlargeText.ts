import type { Page } from '@playwright/test';

const TEXT_SCALE = 2;
// react-native-web gives each outermost `Text` this attribute.
const TEXT_SELECTOR = '[dir="auto"], input, textarea';

/**
 * Approximates a system text size of 200%. The page does not show `maxFontSizeMultiplier`, so text
 * that a phone would cap is doubled too.
 */
export function enlargeText(page: Page): Promise<void> {
  return page.locator(TEXT_SELECTOR).evaluateAll((elements, scale) => {
    const texts = elements.map((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { style: (element as HTMLElement).style, fontFamily, fontSize, lineHeight };
    });

    for (const { style, fontFamily, fontSize, lineHeight } of texts) {
      if (/ionicons/i.test(fontFamily)) continue;

      style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight !== 'normal') style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, TEXT_SCALE);
}
