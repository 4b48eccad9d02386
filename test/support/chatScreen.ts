import { screen } from '@testing-library/react-native';

import type { RenderedApp } from './renderApp';

export function findComposer() {
  return screen.findByLabelText('Ask your knowledge base');
}

export async function openNewChat(app: RenderedApp): Promise<void> {
  await app.openTab('Chat');
  await app.pressButton('New chat');
}

export async function submitQuestion(app: RenderedApp, text: string): Promise<void> {
  await app.user.paste(await findComposer(), text);
  await app.pressButton('Send');
}
