import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
// A switch is left out: the platform draws it, and a `hitSlop` that the browser ignores enlarges it.
const CONTROL_SELECTOR = [
  ...['button', 'link', 'tab', 'radio', 'checkbox', 'slider'].map((role) => `[role="${role}"]`),
  'input:not([role="switch"])',
  'textarea',
].join(', ');

/** Describes each displayed control that is narrower or shorter than 44 points. */
export function findSmallTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (elements, minSize) =>
      elements
        // On a phone the back button is the platform's own.
        .filter((element) => !element.ariaLabel?.endsWith('back'))
        .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
        .flatMap((element) => {
          const { offsetWidth: width, offsetHeight: height } = element as HTMLElement;
          const name = element.ariaLabel ?? element.textContent;
          return Math.min(width, height) < minSize ? [`${name}: ${width} x ${height}`] : [];
        }),
    MIN_TARGET_SIZE,
  );
}
