import { screen } from '@testing-library/react-native';

import type { RenderedApp } from './renderApp';

export function findTextInput() {
  return screen.findByLabelText('Text to translate');
}

export async function submitText(app: RenderedApp, text: string): Promise<void> {
  await app.openTab('Translate');
  await app.user.paste(await findTextInput(), text);
  await app.pressButton('Translate');
}
