import AxeBuilder from '@axe-core/playwright';

import { getButton } from './support/buttons';
import { openNewChat, submitQuestion } from './support/chat';
import { expect, test } from './support/fixtures';
import { openTranslate } from './support/translate';
import { openWorkspace } from './support/workspace';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
/** Contrast is measured after the app's transitions, which have no event to wait for. */
const TRANSITION_MS = 500;

async function expectNoViolations(page, screenName) {
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(TRANSITION_MS);
    const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
    const findings = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
    );
    expect.soft(findings, `${screenName} in ${colorScheme}`).toEqual([]);
  }
}

test('the first run is accessible', async ({ app, page }) => {
  await app.open({ start: 'welcome' });
  await expectNoViolations(page, 'Welcome');
  await getButton(page, 'Set up models').click();
  await expectNoViolations(page, 'Model setup');
});

test('Knowledge is accessible', async ({ app, page }) => {
  await app.open({ start: 'samples' });
  await expectNoViolations(page, 'Knowledge');
  await getButton(page, /^Questions for my supervisor/).click();
  await expectNoViolations(page, 'Source detail');
});

test('Chat is accessible', async ({ app, page }) => {
  await app.open({ start: 'samples' });
  await openNewChat(page);
  await submitQuestion(page, 'What do sleep spindles do?');
  await expect(getButton(page, 'Copy answer')).toBeVisible();
  await expectNoViolations(page, 'Conversation');
  await getButton(page, 'Back').click();
  await expectNoViolations(page, 'Thread list');
});

test('Recordings is accessible', async ({ app, page }) => {
  await app.open({ start: 'samples' });
  await openWorkspace(page);
  await expectNoViolations(page, 'Workspace');
  await getButton(page, 'Back').click();
  await expectNoViolations(page, 'Recordings');
  await getButton(page, 'Record').click();
  await expectNoViolations(page, 'Recorder');
});

test('Translate is accessible', async ({ app, page }) => {
  await app.open({ start: 'models' });
  await openTranslate(page, 'Text');
  await expectNoViolations(page, 'Text translation');
  await openTranslate(page, 'Voice');
  await expectNoViolations(page, 'Voice translation');
});

test('Settings and the paywall are accessible', async ({ app, page }) => {
  await app.open();
  await getButton(page, 'Settings').click();
  await expectNoViolations(page, 'Settings');
  await getButton(page, /^Pro/).click();
  await expectNoViolations(page, 'Paywall');
});
