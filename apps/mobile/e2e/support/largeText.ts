import type { Page } from '@playwright/test';

declare global {
  var testFontScale: number | undefined;
}

interface ReactFiber {
  type: unknown;
  return: ReactFiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Lets `scaleText` set the `fontScale` of `useWindowDimensions`, which is always 1 in a browser. */
export async function exposeFontScale(page: Page): Promise<void> {
  await page.route('**/DevApp-*.js', async (route) => {
    const source = await (await route.fetch()).text();
    await route.fulfill({
      contentType: 'text/javascript; charset=utf-8',
      body: source.replaceAll('fontScale: 1,', 'fontScale: globalThis.testFontScale ?? 1,'),
    });
  });
}

async function setFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate(async (scale) => {
    globalThis.testFontScale = scale;
    visualViewport?.dispatchEvent(new Event('resize'));
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  }, fontScale);
}

/**
 * Multiplies the font size and line height of the rendered text by `fontScale`, as a phone's text
 * size setting does. Resolves to a function that restores them.
 */
export async function scaleText(page: Page, fontScale: number): Promise<() => Promise<void>> {
  await setFontScale(page, fontScale);
  const styleElement = await page.evaluateHandle((scale) => {
    // react-native-web drops the two scaling props, so they are read from the React tree.
    function getElementScale(element: Element): number {
      const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
      let fiber = (fiberEntry?.[1] as ReactFiber | undefined)?.return;
      for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) {
          return 1;
        }
        if (maxFontSizeMultiplier) {
          return Math.min(scale, maxFontSizeMultiplier);
        }
      }
      return scale;
    }

    const elements = document.querySelectorAll('[dir="auto"], [dir="auto"] span, input, textarea');
    const rules = [...elements].map((element, index) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const elementScale = getElementScale(element);
      element.setAttribute('data-text-index', String(index));
      return `[data-text-index="${index}"] {
        font-size: calc(${fontSize} * ${elementScale}) !important;
        ${lineHeight === 'normal' ? '' : `line-height: calc(${lineHeight} * ${elementScale}) !important;`}
      }`;
    });
    const style = Object.assign(document.createElement('style'), { textContent: rules.join('\n') });
    return document.head.appendChild(style);
  }, fontScale);
  return async () => {
    await styleElement.evaluate((style) => style.remove());
    await setFontScale(page, 1);
  };
}
