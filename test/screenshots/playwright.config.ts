import { defineConfig } from '@playwright/test';

import e2eConfig from '../../playwright.config';

export default defineConfig(e2eConfig, {
  testDir: '.',
  fullyParallel: true,
  timeout: 600_000,
  use: { actionTimeout: 20_000, contextOptions: { reducedMotion: 'reduce' } },
});
