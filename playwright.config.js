import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './test/support/chromium.js';

// These differ from the ports of `npm run dev`, so both can run at once.
const webPort = process.env.TEST_WEB_PORT ?? '5183';
const apiPort = process.env.TEST_API_PORT ?? '8797';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${webPort}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'node dev/start.js --build development',
    // Empty settings count as unset, so the backend uses its in-memory store and the built-in guide.
    env: {
      WEB_PORT: webPort,
      API_PORT: apiPort,
      DATABASE_URL: '',
      MODEL_BASE_URL: '',
      MODEL_NAME: '',
      MODEL_API_KEY: '',
    },
    url: `http://localhost:${webPort}`,
    timeout: 180_000,
  },
});
