import { test as base, expect } from '@playwright/test';

import { createAppDriver } from './appDriver';

export { expect };

interface Fixtures {
  app: ReturnType<typeof createAppDriver>;
  /** Console errors and warnings, page errors and requests to other origins. It must be empty at the end. */
  problems: string[];
}

export const test = base.extend<Fixtures>({
  app: ({ page }, use) => use(createAppDriver(page)),
  problems: [
    async ({ context, baseURL }, use) => {
      const problems: string[] = [];
      context.on('console', (message) => {
        if (['error', 'warning'].includes(message.type()))
          problems.push(`${message.type()}: ${message.text()}`);
      });
      context.on('weberror', (webError) => problems.push(`uncaught: ${webError.error().stack}`));
      context.on('request', (request) => {
        const url = new URL(request.url());
        if (url.protocol.startsWith('http') && url.origin !== baseURL) problems.push(`request: ${url.href}`);
      });
      // Metro's sockets open but carry nothing, so an edit during the run reloads no page.
      await context.routeWebSocket(/\/(hot|message)\b/, () => {});
      await use(problems);
      expect([...new Set(problems)], 'browser problems').toEqual([]);
    },
    { auto: true },
  ],
});
