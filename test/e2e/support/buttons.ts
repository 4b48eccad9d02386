import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Presses the last match, which is the one in the open sheet or on the top screen. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).last().click();
}
