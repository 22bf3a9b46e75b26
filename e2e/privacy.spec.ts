import type { Page, Request } from '@playwright/test';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readUsageCounts } from '../backend/server/usageCounts';
import { openPack, SAMPLE_PACK_DIR } from '../test/packs';
import { expect, test } from './support/fixtures';
import { gpxOf, pickGpx } from './support/gpx';
import { setFix } from './support/map';
import { addExpense, addNight, eraseAllRecords, saveForm, seedDatabase } from './support/records';
import { button, expectAccessible, openTab, shown } from './support/steps';
import {
  consentSwitch,
  sendTomorrow,
  startYesterday,
  storedRows,
  utcDayBefore,
  watchRequests,
} from './support/usage';

test.use({ packDir: SAMPLE_PACK_DIR });

const UNWELL = {
  routeNo: 0,
  fix: { lon: 83.93876, lat: 28.79345, altitude: 5416 },
  night: ['zq-night-marker', '4873'],
  expenses: [
    ['917364', 'Teahouse', 'zq-note-marker'],
    ['80', 'Permit', ''],
  ],
  track: [
    'zq-track-marker',
    [
      [83.971357, 28.782468],
      [83.97, 28.79],
    ],
  ],
  isUnwell: true,
} as const;

const WELL = {
  routeNo: -1,
  fix: null,
  night: ['Rain all day', '1940'],
  expenses: [['450', 'Food', '']],
  track: [
    'Alps',
    [
      [7.65, 45.97],
      [7.66, 45.98],
      [7.67, 45.98],
    ],
  ],
  isUnwell: false,
} as const;

type Trek = typeof UNWELL | typeof WELL;

/** From a fresh install, through every tab, to Settings. */
async function walk(page: Page, trek: Trek, { consents }: { consents: boolean }) {
  // A night before, low enough for the altitude advisory if tonight's is high.
  await seedDatabase(
    page,
    `INSERT INTO journal_entries VALUES ('n', '${utcDayBefore(3)}', 'Manang', 3540, '', '')`,
  );
  if (trek.fix) await setFix(page, trek.fix);
  await page.goto('/');
  await expect(consentSwitch(page)).not.toBeChecked();
  if (consents) await consentSwitch(page).click();
  await button(page, 'Download').click();

  await button(page, 'Layers').click();
  await page.getByRole('switch', { name: 'Water' }).click();
  await button(page, 'Close').click();
  await button(page, 'GPX tracks').click();
  await pickGpx(page, gpxOf(trek.track[0], trek.track[1] as never), `${trek.track[0]}.gpx`);
  await saveForm(page);
  await button(page, 'Back').click();

  await openTab(page, 'Routes');
  const route = openPack(SAMPLE_PACK_DIR).content.routes.at(trek.routeNo)!;
  await page.getByRole('button', { name: route.name }).first().click();
  await button(page, 'Follow this route').click();
  await expect(page.getByRole('region', { name: 'Today’s stage' })).toBeVisible();

  await addNight(page, trek.night[0], trek.night[1]);
  await expect(button(page, /AMS/)).toHaveCount(trek.isUnwell ? 1 : 0);
  for (const [amount, category, note] of trek.expenses)
    await addExpense(page, amount, category, note);

  if (trek.isUnwell) {
    await openTab(page, 'Safety');
    await button(page, /^HACE/).click();
    await button(page, 'Back').click();
    await button(page, /^Rescue/)
      .first()
      .click();
    await expect(shown(page, '28.79345° N')).toBeVisible();
    await button(page, 'Back').click();
  }
  await button(page, 'Settings').click();
  await button(page, 'Check for updates').click();
  await expect(shown(page, 'The map is up to date')).toBeVisible();
}

function kindsOf(requests: Request[], origin: string) {
  const kinds = requests.map(
    (request) =>
      `${request.method()} ${request
        .url()
        .replace(origin, '')
        .replace(/pack-[\w-]+/, 'pack')}`,
  );
  return [...new Set(kinds)].sort();
}

async function wireText(request: Request) {
  return JSON.stringify([request.url(), await request.allHeaders(), request.postData()]);
}

test('Acceptance 10: No upload of private data', async ({ page, server }) => {
  const markers = ['zq-night', 'zq-note', 'zq-track', '917364', '83.971357', '28.782468'];
  const markersIn = (text: string) => markers.filter((marker) => text.includes(marker));
  const requests = watchRequests(page, server.url);
  await startYesterday(page);
  await walk(page, UNWELL, { consents: true });
  await expect.poll(() => storedRows(page, /^usage_queue/)).toHaveLength(8);
  const queued = JSON.stringify(await storedRows(page, /^usage/));
  await sendTomorrow(page);

  expect(markersIn(JSON.stringify(await storedRows(page, /journal|expenses|gpx/)))).toEqual(
    markers,
  );
  expect(markersIn(queued)).toEqual([]);
  expect(kindsOf(requests, server.url)).toEqual([
    'GET /manifest.json',
    'GET /pack.zip',
    'POST /events',
  ]);
  expect(markersIn((await Promise.all(requests.map(wireText))).join())).toEqual([]);
  expect(readUsageCounts(server.dataDir)).toHaveLength(8);
  for (const name of readdirSync(server.dataDir)) {
    expect(markersIn(readFileSync(join(server.dataDir, name), 'latin1'))).toEqual([]);
  }
});

test('two different treks send the same bytes, but for the token', async ({ browser, server }) => {
  const sent = [];
  for (const [trek, timezoneId, time] of [
    [UNWELL, 'Asia/Kathmandu', '03:00'],
    [WELL, 'Europe/Berlin', '15:00'],
  ] as const) {
    const context = await browser.newContext({ baseURL: server.url, timezoneId });
    await context.addCookies([{ name: 'planted', value: timezoneId, url: server.url }]);
    const page = await context.newPage();
    await startYesterday(page, time);
    await walk(page, trek, { consents: true });
    await expect.poll(() => storedRows(page, /^usage_queue/)).toHaveLength(8);
    const request = await sendTomorrow(page);
    const { token } = request.postDataJSON();
    sent.push({ token, rest: (await wireText(request)).replace(token, '') });
    await context.close();
  }
  expect(sent[1]!.rest).toBe(sent[0]!.rest);
  expect(sent[1]!.token).not.toBe(sent[0]!.token);
  expect(readUsageCounts(server.dataDir).map(({ phones }) => phones)).toEqual(Array(8).fill(2));
});

test('with analytics off, a full tour asks only for the manifest and the pack', async ({
  page,
  server,
}) => {
  const requests = watchRequests(page, server.url);
  await startYesterday(page);
  await walk(page, UNWELL, { consents: false });
  await page.clock.fastForward('24:00:00');
  await button(page, 'What is shared').click();
  await expect(shown(page, 'Nothing is waiting')).toBeVisible();
  expect(await storedRows(page, /^usage/)).toEqual([]);
  expect(kindsOf(requests, server.url)).toEqual(['GET /manifest.json', 'GET /pack.zip']);
});

test.describe('What is shared', () => {
  const waitingBytes = (page: Page) => shown(page, /^\{"v":1/);

  async function changeUnit(page: Page) {
    await page.getByRole('radio', { name: /^(Metres|Feet)$/, checked: false }).click();
    await button(page, 'What is shared').click();
    await expect(waitingBytes(page)).toContainText('units_change');
  }

  test.beforeEach(async ({ page }) => {
    await startYesterday(page);
    await page.goto('/settings');
    await consentSwitch(page).click();
  });

  test('shows the very bytes that are sent, which outlast a Wi-Fi login page', async ({ page }) => {
    await changeUnit(page);
    await expectAccessible(page);
    const bytes = await waitingBytes(page).textContent();
    await page.route('**/events', (route) => route.fulfill({ body: '<h1>Log in</h1>' }), {
      times: 1,
    });
    expect((await sendTomorrow(page)).postData()).toBe(bytes);
    await expect(shown(page, 'will be tried again')).toBeVisible();
    const retry = page.waitForRequest('**/events');
    await page.clock.fastForward('08:00');
    expect((await retry).postData()).toBe(bytes);
    await expect(shown(page, 'Nothing is waiting')).toBeVisible();
  });

  test('is emptied by its button, by switching off and by ERASE', async ({ page }) => {
    const expectEmpty = () => expect.poll(() => storedRows(page, /^usage/)).toEqual([]);
    await changeUnit(page);
    await button(page, 'Delete waiting data').click();
    await button(page, 'Delete').click();
    await expect(shown(page, 'Nothing is waiting')).toBeVisible();
    await expectEmpty();

    await button(page, 'Back').click();
    await changeUnit(page);
    await button(page, 'Back').click();
    await consentSwitch(page).click();
    await expectEmpty();

    await consentSwitch(page).click();
    await changeUnit(page);
    await button(page, 'Back').click();
    await eraseAllRecords(page);
    await expectEmpty();
  });
});
