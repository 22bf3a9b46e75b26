import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { buildSync } from 'esbuild';
import { CHROMIUM } from '../chromium';

/** Every request is answered from memory. The name makes the page a secure context. */
const ORIGIN = 'http://localhost';

function bundle(module) {
  const entryPoints = [join(__dirname, '../../src/data', `${module}.ts`)];
  return buildSync({ entryPoints, bundle: true, write: false, globalName: 'twin' }).outputFiles[0]
    .text;
}

/**
 * For the enclosing `describe`: opens a module of src/data as `twin` in a new Chromium profile
 * before each test, since Jest has no private file system, geolocation or downloads.
 */
export function browserTwin(module, workers = {}) {
  const opened = { page: null };
  let browser;
  beforeAll(async () => (browser = await chromium.launch(CHROMIUM)));
  afterAll(() => browser.close());
  beforeEach(async () => {
    const page = (opened.page = await browser.newPage());
    await page.route(`${ORIGIN}/**`, (route) => {
      const worker = workers[route.request().url().slice(ORIGIN.length)];
      return route.fulfill({
        contentType: worker ? 'text/javascript' : 'text/html',
        body: worker ? bundle(worker) : `<script>${bundle(module)}</script>`,
      });
    });
    await page.goto(ORIGIN);
  });
  afterEach(() => opened.page.close());
  return opened;
}
