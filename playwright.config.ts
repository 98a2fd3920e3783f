import { defineConfig } from '@playwright/test';
import { systemChromium } from './scripts/chromium';

const port = Number(process.env.TEST_PORT ?? 4173);

export default defineConfig({
  outputDir: 'build/test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: systemChromium(),
  },
  projects: ['browser', 'screens', 'bench'].map((name) => ({
    name,
    testDir: `test/${name}`,
    testMatch: '*.spec.ts',
    timeout: name === 'browser' ? 180_000 : 600_000,
  })),
  webServer: {
    command: `npm run export:web && sirv dev/dist --dev --single --quiet --host 127.0.0.1 --port ${port}`,
    url: `http://127.0.0.1:${port}`,
    // To skip the export while working on a test, serve dev/dist yourself and name its port in TEST_PORT.
    reuseExistingServer: Boolean(process.env.TEST_PORT),
    timeout: 900_000,
  },
});
