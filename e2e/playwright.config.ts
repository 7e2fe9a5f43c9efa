import { requireChromium } from '@dayring/dev/scripts/prerequisites';
import { defineConfig } from '@playwright/test';

const EXPORT_PORT = 8090;

// By default the tests serve the exported preview. PREVIEW_URL points them at `npm run dev` instead.
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  outputDir: '../test-results',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: previewUrl ?? `http://localhost:${EXPORT_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: requireChromium(),
      args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
    },
  },
  projects: [
    { name: 'flows', testDir: 'flows' },
    { name: 'screens-light-en', testDir: 'screens' },
    {
      name: 'screens-dark-ru',
      testDir: 'screens',
      use: {
        viewport: { width: 320, height: 640 },
        locale: 'ru-RU',
        colorScheme: 'dark',
      },
    },
  ],
  webServer: previewUrl
    ? undefined
    : { command: `sirv ../dev/preview/dist --single --quiet --port ${EXPORT_PORT}`, port: EXPORT_PORT },
});
