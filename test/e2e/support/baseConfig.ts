import { existsSync } from 'node:fs';
import { delimiter, join, resolve } from 'node:path';

import { defineConfig } from '@playwright/test';

const PREVIEW_ORIGIN = 'http://localhost:8081';
const PROJECT_DIRECTORY = resolve(__dirname, '../../..');
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const path = String(process.env.PATH)
    .split(delimiter)
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => join(directory, name)))
    .find(existsSync);
  if (!path) throw new Error(`PATH holds none of ${CHROMIUM_NAMES.join(', ')}. Set CHROMIUM_PATH.`);
  return path;
}

// Playwright empties its output directory, so concurrent runs each need their own. Workers inherit the name.
process.env.PLAYWRIGHT_RUN_ID ??= String(process.pid);

export const baseConfig = defineConfig({
  testMatch: '*.spec.ts',
  outputDir: join(PROJECT_DIRECTORY, 'test-results', process.env.PLAYWRIGHT_RUN_ID),
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_ORIGIN,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    permissions: ['microphone'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        `--use-file-for-fake-audio-capture=${join(PROJECT_DIRECTORY, 'dev/samples/lecture/lecture.wav')}`,
        '--autoplay-policy=no-user-gesture-required',
        '--disable-background-networking',
        '--disable-gpu',
      ],
    },
  },
  webServer: {
    command: 'npm run dev',
    cwd: PROJECT_DIRECTORY,
    url: `${PREVIEW_ORIGIN}/status`,
    env: { BROWSER: 'none' },
    reuseExistingServer: true,
    timeout: 120_000,
  },
});
