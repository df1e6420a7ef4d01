import type { Page } from '@playwright/test';

interface ReactFiber {
  type: unknown;
  return: ReactFiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Multiplies the font size and line height of the rendered text by `fontScale`, as a phone's text
 * size setting does. Resolves to a function that restores them.
 */
export async function scaleText(page: Page, fontScale: number): Promise<() => Promise<void>> {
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
  return () => styleElement.evaluate((style) => style.remove());
}
