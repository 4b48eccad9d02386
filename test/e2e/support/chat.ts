import type { Page } from '@playwright/test';

export function getComposer(page: Page) {
  return page.getByRole('textbox', { name: 'Ask your knowledge base' });
}

export async function openNewChat(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Chat' }).click();
  await page.getByRole('button', { name: 'New chat' }).click();
}

export async function submitQuestion(page: Page, text: string): Promise<void> {
  await getComposer(page).fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
}

export async function selectScope(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: /^Ask about:/ }).click();
  await page.getByRole('radio', { name, exact: true }).click();
}
