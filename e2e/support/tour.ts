import { join } from 'node:path';
import { PROJECT_ROOT } from '../../backend/paths';
import { expect } from './fixtures';
import { smallTargets, spoiledWords } from './inspect';
import { test as base } from './standIn';
import { enlargeText, seriousAxeFindings } from './steps';

export interface Look {
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  textScale: number;
}

interface Tour {
  textScale: number;
  /** Checks the screen in front, and saves a picture of it under build/screens. */
  inspect(name: string): Promise<void>;
}

export const test = base.extend<Tour>({
  textScale: [1, { option: true }],
  inspect: async ({ page, textScale }, use, { project }) => {
    await enlargeText(page, textScale);
    await use(async (name) => {
      // Cards and dialogs slide in.
      await page.waitForTimeout(400);
      await page.screenshot({
        path: join(PROJECT_ROOT, 'build/screens', project.name, `${name}.png`),
      });
      const faults = [spoiledWords(page), smallTargets(page), seriousAxeFindings(page)];
      expect.soft((await Promise.all(faults)).flat(), name).toEqual([]);
    });
  },
});
