import { defineConfig } from '@playwright/test';
import type { Look } from './e2e/support/tour';
import { CHROMIUM } from './test/chromium';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

const LOOKS = (['light', 'dark'] as const).flatMap((colorScheme) =>
  [PHONE, SMALL_PHONE].flatMap((viewport) =>
    [1, 2].map((textScale): Look => ({ colorScheme, viewport, textScale })),
  ),
);

export default defineConfig<Look>({
  fullyParallel: true,
  // The map is drawn in software here, which takes a core or two for each browser.
  workers: '50%',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: { launchOptions: CHROMIUM, viewport: PHONE, hasTouch: true },
  projects: [
    { name: 'flows', testDir: 'e2e', testIgnore: 'screens/**' },
    ...LOOKS.map((look) => ({
      name: `${look.colorScheme}-${look.viewport.width}-text${look.textScale * 100}`,
      testDir: 'e2e/screens',
      use: look,
    })),
  ],
});
