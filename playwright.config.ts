import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  findChromium,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/environment';

const STARTUP_TIMEOUT_MS = 600_000;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    // Far from every test course, so a use of the phone's timezone fails a test.
    timezoneId: 'Pacific/Auckland',
    geolocation: { latitude: 41.3243, longitude: -73.8921, accuracy: 5 },
    permissions: ['geolocation'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.screenshots.ts', timeout: 300_000 },
    { name: 'benchmark', testMatch: '*.benchmark.ts', timeout: 300_000, workers: 1 },
  ],
  webServer: [
    {
      command: `.venv/bin/python -m dev.main --e2e --port ${API_PORT}`,
      cwd: 'server',
      url: `${API_URL}/health`,
      timeout: STARTUP_TIMEOUT_MS,
    },
    {
      command: `npm run export:preview && serve dev/preview/dist --single --no-clipboard --no-request-logging --no-compression --listen tcp://127.0.0.1:${PREVIEW_PORT}`,
      env: { NO_UPDATE_CHECK: '1' },
      url: PREVIEW_URL,
      timeout: STARTUP_TIMEOUT_MS,
    },
  ],
});
