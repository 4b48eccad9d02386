import { expect, type Page } from '@playwright/test';

export const ENGLISH_BUTTON = 'English: Hold to speak';
export const SPANISH_BUTTON = 'Español: Mantén para hablar';

export async function openTranslate(page: Page, mode: 'Text' | 'Voice' = 'Text'): Promise<void> {
  await page.getByRole('tab', { name: 'Translate' }).click();
  await page.getByRole('tab', { name: mode }).click();
}

export async function submitText(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Text to translate' }).fill(text);
  await page.getByRole('button', { name: 'Translate', exact: true }).click();
}

export async function pressSpeakButton(page: Page, name: string): Promise<void> {
  const button = page.getByRole('button', { name });
  await expect(button).toBeEnabled();
  await button.hover();
  await page.mouse.down();
}

/** Holds a button for one second of microphone input. */
export async function holdSpeakButton(page: Page, name: string): Promise<void> {
  await pressSpeakButton(page, name);
  await expect(page.getByText('Listening…')).toBeVisible();
  await page.waitForTimeout(1500);
}

export async function speakUtterance(page: Page, name: string): Promise<void> {
  await holdSpeakButton(page, name);
  await page.mouse.up();
}
