import path from 'node:path';

import type { AppDriver } from './AppDriver';
import { REPOSITORY_ROOT } from './environment';
import { expect, test } from './fixtures';

const ANIMATION_DURATION_MS = 700;
const SCREENSHOT_DIRECTORY = path.join(REPOSITORY_ROOT, 'e2e/screenshots', process.env.SCREEN ?? '');

/** Returns the markup of each control that has no role or no label. */
function findUnlabelledControls(): string[] {
  return [...document.querySelectorAll<HTMLElement>('[tabindex="0"], button, input, a')]
    .filter(control => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
    .filter(control => {
      const hasRole = control.hasAttribute('role') || control.tagName !== 'DIV';
      return !hasRole || !(control.ariaLabel || control.textContent);
    })
    .map(control => control.outerHTML.slice(0, 200));
}

/** Declares a test that reaches a state, checks its controls, and writes `<stateName>.<project>.png`. */
export function captureState(stateName: string, reachState: (app: AppDriver) => Promise<void>): void {
  test(stateName, async ({ app }, testInfo) => {
    await reachState(app);
    await app.page.waitForTimeout(ANIMATION_DURATION_MS);
    await app.page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, `${stateName}.${testInfo.project.name}.png`) });
    expect(await app.page.evaluate(findUnlabelledControls)).toEqual([]);
  });
}
