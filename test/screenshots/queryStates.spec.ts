import { pressButton } from '../e2e/support/buttons';
import { expect, test } from './support/fixtures';

const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** `query` is the service and the method that the screen waits for. `reach` stops one step before `open`. */
const SCREENS = [
  {
    name: 'source',
    query: ['knowledge', 'getSource'],
    open: (page) => pressButton(page, /^Spacing effects/),
  },
  {
    name: 'source-note-editor',
    query: ['knowledge', 'getSource'],
    reach: (page) => pressButton(page, /^Questions for my supervisor/),
    open: (page) => pressButton(page, 'Edit text'),
  },
  {
    name: 'knowledge-search',
    query: ['search', 'searchSources'],
    open: (page) => page.getByRole('searchbox').fill('sleep'),
  },
  {
    name: 'knowledge-category',
    query: ['knowledge', 'listSources'],
    open: (page) => pressButton(page, /^Thesis,/),
  },
  {
    name: 'conversation',
    query: ['chat', 'listTurns'],
    reach: (page) => openTab(page, 'Chat'),
    open: (page) => pressButton(page, /^What is the budget/),
  },
  {
    name: 'workspace',
    query: ['recordings', 'getRecording'],
    reach: (page) => openTab(page, 'Recordings'),
    open: (page) => pressButton(page, /^Lecture 7/),
  },
  {
    name: 'translate-history',
    query: ['translation', 'listHistory'],
    reach: (page) => openTab(page, 'Translate'),
    open: (page) => pressButton(page, 'History'),
  },
  {
    name: 'settings-storage',
    query: ['backup', 'measureLibrary'],
    reach: (page) => pressButton(page, 'Settings'),
    open: (page) => pressButton(page, /^Storage/),
  },
];

for (const { name, query, reach, open } of SCREENS) {
  test(`${name} while its query is pending, then failed`, async ({ app, page, capture, problems }) => {
    await app.open({ start: 'samples' });
    await app.evaluate(({ services }) => services.chat.askQuestion({ text: 'What is the budget?' }));
    await app.waitUntilIdle();
    await reach?.(page);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeHidden();
    await app.evaluate(({ services }, [serviceName, methodName]) => {
      const result = new Promise((_resolve, reject) => addEventListener('fail-query', reject));
      services[serviceName][methodName] = () => result;
    }, query);

    await open(page);
    await capture(`${name}-loading`);

    await page.evaluate(() => dispatchEvent(new Event('fail-query')));
    await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
    await capture(`${name}-error`);
    problems.splice(0);
  });
}
