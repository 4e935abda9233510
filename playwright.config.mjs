import { defineConfig } from '@playwright/test';

import { PORTAL_URL } from './tests/support/backend.mjs';
import { findChromium } from './tests/support/portal/findChromium.mjs';

export default defineConfig({
  projects: [
    { name: 'portal', testDir: 'tests/portal' },
    { name: 'screenshots', testDir: 'tests/screenshots' },
    { name: 'benchmarks', testDir: 'benchmarks', timeout: 900_000 },
  ],
  outputDir: '.cache/playwright',
  fullyParallel: true,
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PORTAL_URL,
    viewport: { width: 1440, height: 900 },
    locale: 'en-US',
    // The Hosting emulator would compress the bundle again for every page load.
    extraHTTPHeaders: { 'Accept-Encoding': 'identity' },
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
});
