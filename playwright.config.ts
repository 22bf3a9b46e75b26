import { defineConfig } from '@playwright/test';
import { CHROMIUM } from './test/chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  // The map is drawn in software here, which takes a core or two for each browser.
  workers: '50%',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: { launchOptions: CHROMIUM, viewport: { width: 390, height: 844 }, hasTouch: true },
});
