import { defineConfig } from '@playwright/test';

import { findChromium } from './test/e2e/support/findChromium';

const STATIC_PREVIEW_PORT = 8090;
const STATIC_PREVIEW_URL = `http://127.0.0.1:${STATIC_PREVIEW_PORT}`;

// With PREVIEW_URL set, the tests use that running server instead of building the static preview.
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'test/e2e',
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: previewUrl ?? STATIC_PREVIEW_URL,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    screenshot: 'only-on-failure',
  },
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run build:preview && sirv dev/dist --single --quiet --host 127.0.0.1 --port ${STATIC_PREVIEW_PORT}`,
        cwd: __dirname,
        url: STATIC_PREVIEW_URL,
        timeout: 600_000,
      },
});
