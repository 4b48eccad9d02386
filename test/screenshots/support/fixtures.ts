import { join } from 'node:path';

import { test as base } from '../../e2e/support/fixtures';

export { expect } from '../../e2e/support/fixtures';

const OUTPUT_DIRECTORY = join(__dirname, '../../../screenshots');
const NARROW_VIEWPORT = { width: 320, height: 640 };
/** Longer than the app's transitions, which run in JavaScript and have no event to wait for. */
const TRANSITION_MS = 400;

/** `name` is SCREEN-STATE. `narrow` adds SCREEN-STATE-320-THEME.png. */
type Capture = (name: string, options?: { narrow?: boolean }) => Promise<void>;

export const test = base.extend<{ capture: Capture }>({
  capture: async ({ page, viewport }, use) => {
    async function captureThemes(name: string): Promise<void> {
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(TRANSITION_MS);
        await page.screenshot({ path: join(OUTPUT_DIRECTORY, `${name}-${colorScheme}.png`) });
      }
      await page.emulateMedia({ colorScheme: 'light' });
    }

    await use(async (name, { narrow = false } = {}) => {
      await captureThemes(name);
      if (!narrow) return;
      await page.setViewportSize(NARROW_VIEWPORT);
      await captureThemes(`${name}-320`);
      await page.setViewportSize(viewport!);
    });
  },
});
