import { expect, type Page, type Request } from '@playwright/test';
import Sqlite from 'better-sqlite3';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { WEB_APP_DIR } from '../../backend/paths';

export const utcDayBefore = (days: number) =>
  new Date(Date.now() - days * 86_400_000).toISOString().slice(0, 10);

/** Starts the page's clock yesterday, so that its tomorrow is a day that the server accepts. */
export const startYesterday = (page: Page, time = '10:00') =>
  page.clock.install({ time: `${utcDayBefore(1)}T${time}Z` });

export const consentSwitch = (page: Page) =>
  page.getByRole('switch', { name: 'Share usage counts' });

/** The app's own files stand for what a phone has installed, and are not its requests. */
function isAppFile(request: Request, origin: string) {
  const url = new URL(request.url());
  if (request.method() !== 'GET' || url.origin !== origin || url.search) return false;
  const path = join(WEB_APP_DIR, decodeURI(url.pathname));
  return statSync(path, { throwIfNoEntry: false }) !== undefined;
}

/** A list that fills with each request of the page and its workers, to any host. */
export function watchRequests(page: Page, origin: string) {
  const requests: Request[] = [];
  page.context().on('request', (request) => {
    if (!/^(blob|data):/.test(request.url()) && !isAppFile(request, origin)) requests.push(request);
  });
  return requests;
}

/** Moves the clock past the hold and the random delay, and returns the batch that is then sent. */
export async function sendTomorrow(page: Page) {
  const answered = page.waitForResponse('**/events');
  await page.clock.fastForward('24:00:00');
  const response = await answered;
  expect(response.status()).toBe(200);
  return response.request();
}

/** The rows of the app's tables whose names match, read from its file in the browser. */
export async function storedRows(page: Page, tables: RegExp) {
  const bytes = await page.evaluate(async () => {
    const folders = [await navigator.storage.getDirectory()];
    for (const folder of folders) {
      for await (const entry of folder.values()) {
        if (entry.kind === 'directory') folders.push(entry as FileSystemDirectoryHandle);
        else {
          // expo-sqlite's file pool puts 4 KB of its own in front.
          const file = (await (entry as FileSystemFileHandle).getFile()).slice(4096);
          if ((await file.slice(0, 6).text()) !== 'SQLite') continue;
          return Array.from(new Uint8Array(await file.arrayBuffer()), (byte) =>
            String.fromCharCode(byte),
          ).join('');
        }
      }
    }
    throw new Error('No database was found.');
  });
  const sqlite = new Sqlite(Buffer.from(bytes, 'latin1'));
  const names = sqlite.prepare("SELECT name FROM sqlite_master WHERE type = 'table'").pluck().all();
  return (names as string[])
    .filter((name) => tables.test(name))
    .flatMap((name) => sqlite.prepare(`SELECT * FROM ${name}`).all());
}
