import type { PlaywrightTestConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const BUILD_PORT = 4179;
const BUILD_URL = `http://localhost:${BUILD_PORT}`;
const PROJECT_ROOT = path.join(__dirname, '../../..');

/** The address of a preview that is already running. Without it, a production build is served. */
const runningPreviewUrl = process.env.RIPWISE_PREVIEW_URL;

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = CHROMIUM_COMMANDS.flatMap(command =>
    directories.map(directory => path.join(directory, command)),
  ).find(existsSync);
  if (!executablePath) {
    throw new Error(`PATH contains none of: ${CHROMIUM_COMMANDS.join(', ')}`);
  }
  return executablePath;
}

/** The Playwright settings that drive the preview as a phone. */
export const previewConfig = {
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  outputDir: path.join(PROJECT_ROOT, 'test-results'),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: runningPreviewUrl ?? BUILD_URL,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `npx vite build --logLevel error && npx vite preview --port ${BUILD_PORT} --strictPort`,
        cwd: PROJECT_ROOT,
        url: BUILD_URL,
        timeout: 600_000,
      },
} satisfies PlaywrightTestConfig;
