import { test as base, expect } from '@playwright/test';
import { rmSync } from 'node:fs';
import { WEB_APP_DIR } from '../../backend/paths';
import { createTrekServer } from '../../backend/server/server';
import { BEST_PACK_DIR } from '../../test/packs';
import { scratchDir } from '../../test/trek';

export { expect };

interface TestServer {
  url: string;
  dataDir: string;
  stop(): Promise<void>;
}

interface Fixtures {
  packDir: string;
  server: TestServer;
  /** Console errors that a test causes on purpose. Any other fails it. */
  expectedErrors: RegExp | null;
  consoleGuard: void;
}

/** Each test gets the real server to itself, serving the built app and the best pack at hand. */
export const test = base.extend<Fixtures>({
  packDir: [BEST_PACK_DIR, { option: true }],
  expectedErrors: [null, { option: true }],
  server: async ({ packDir }, use) => {
    const dataDir = scratchDir();
    const server = await createTrekServer({ packDir, dataDir, webDir: WEB_APP_DIR });
    const url = await server.listen({ host: '127.0.0.1', port: 0 });
    await use({ url, dataDir, stop: () => server.close() });
    await server.close();
    rmSync(dataDir, { recursive: true });
  },
  baseURL: ({ server }, use) => use(server.url),
  consoleGuard: [
    async ({ page, expectedErrors }, use) => {
      const errors: string[] = [];
      page.on('pageerror', (error) => errors.push(String(error)));
      page.on('console', (line) => line.type() === 'error' && errors.push(line.text()));
      await use();
      expect(errors.filter((error) => !expectedErrors?.test(error))).toEqual([]);
    },
    { auto: true },
  ],
});
