import type { Page } from '@playwright/test';
import { distanceText, heightText } from '@core/format/figures';
import { hasShared } from '../test/shared';
import { nepalTime } from '../test/trailLines';
import { expect, test } from './support/fixtures';
import { setFix } from './support/map';
import { button, downloadPack, enlargeText, expectAccessible, goOffline } from './support/steps';
import {
  courseFor,
  dragCard,
  follow,
  packContent,
  placeSheet,
  shortOfStop,
  stageCard,
  tapPlace,
} from './support/trail';

const header = (page: Page) => stageCard(page).getByRole('button', { name: /^Day \d+ of/ });

function failedRequests(page: Page) {
  const urls: string[] = [];
  page.on('requestfailed', (request) => urls.push(request.url()));
  return urls;
}

test('The stage card follows a day, a stroll, a night and a correction, offline', async ({
  page,
}) => {
  const circuit = courseFor('annapurna-circuit');
  const [day4, day5] = [circuit.stages[3]!.day, circuit.stages[4]!.day];
  const card = stageCard(page);
  await page.clock.setFixedTime(nepalTime(1, 12));
  await setFix(page, shortOfStop(circuit, 4, 3000));
  await downloadPack(page);
  await goOffline(page);
  const failed = failedRequests(page);

  await follow(page, circuit);
  await expect(header(page)).toContainText(`Day 4 of ${circuit.stages.length}`);
  await expect(header(page)).toContainText(`To ${day4.toName}`);
  await expect(card).toContainText(/Left3\.0\skm/);
  await expect(button(page, /^Next pass: Thorong La/)).toBeVisible();
  await expectAccessible(page);

  await setFix(page, shortOfStop(circuit, 4, 3600));
  await expect(card).toContainText('Walking back');
  await expect(card).toContainText(/Left3\.6\skm/);
  await setFix(page, shortOfStop(circuit, 4, 0));
  await expect(header(page)).toContainText(`Arrived at ${day4.toName}`);
  await setFix(page, shortOfStop(circuit, 4, -700));
  await expect(header(page)).toContainText(`Past ${day4.toName}`);
  await expect(button(page, 'Start day 5 now')).toBeVisible();

  await page.clock.setFixedTime(nepalTime(2, 6));
  await page.context().clearPermissions();
  await page.reload();
  await expect(header(page)).toContainText(`To ${day5.toName}`);
  await header(page).click();
  await button(page, 'Next day').click();
  await expect(header(page)).toContainText('Day 6 of');

  await button(page, 'Stop following').click();
  await button(page, 'Stop').click();
  await expect(card).toBeHidden();
  expect(failed).toEqual([]);
});

test('The place sheet measures along the trail, says when it cannot, and drags, offline', async ({
  page,
}) => {
  test.skip(!hasShared, 'The sample pack has no stream crossings.');
  const circuit = courseFor('annapurna-circuit');
  const { pois } = packContent();
  const pass = pois.find(({ name }) => name === 'Thorong La')!;
  const sheet = placeSheet(page);
  await downloadPack(page);
  await goOffline(page);
  const failed = failedRequests(page);

  const stream = pois.find(({ waterKind }) => waterKind === 'stream')!;
  await tapPlace(page, stream);
  await expect(sheet).toContainText('Treat before drinking');
  await expect(sheet).toContainText(`Elevation, estimated${heightText(stream.elevationM, 'm')}`);
  await expect(sheet).toContainText('No GPS position');
  await dragCard(page, sheet, 160);
  await expect(sheet).toBeHidden();

  const { day, startM, endM } = circuit.stages.find((stage) => stage.day.toName === 'Muktinath')!;
  const passM =
    circuit.line.running[circuit.route.landmarks.find(({ name }) => name === pass.name)!.index]!;
  await setFix(page, shortOfStop(circuit, day.dayNo, endM - passM + 2000));
  expect(passM - 2000).toBeGreaterThan(startM);
  await tapPlace(page, pass);
  await expect(sheet).toContainText(`Elevation${heightText(5416, 'm')}`);
  await expect(sheet).toContainText(`Along the trail${distanceText(2000)}`);
  await expect(sheet).toContainText(/\d{3}\sm up, \d+\sm down/);

  await setFix(page, { lon: pass.lon, lat: pass.lat + 0.027 });
  await expect(sheet).toContainText(`Straight line${distanceText(3000)}`);
  await expect(sheet).toContainText(/You are 2\.\d\skm off the trail/);

  await dragCard(page, sheet, -200);
  await expect(button(page, /^On \d routes/)).toHaveAttribute('aria-expanded', 'true');
  await expectAccessible(page);
  await button(page, /^Annapurna Circuit \d+ days/).click();
  await expect(page).toHaveURL(/route\/annapurna-circuit$/);
  expect(failed).toEqual([]);
});

test('The place sheet letters a Devanagari name in the bundled font, offline', async ({ page }) => {
  test.skip(!hasShared, 'The sample pack has no Devanagari names.');
  await downloadPack(page);
  await goOffline(page);
  await tapPlace(
    page,
    packContent().pois.find(({ name }) => name === 'Manang')!,
  );
  await expect(placeSheet(page)).toContainText('Village · मनाङ');
  const loadedRanges = () =>
    page.evaluate(() =>
      [...document.fonts].flatMap((face) => (face.status === 'loaded' ? face.unicodeRange : [])),
    );
  await expect.poll(loadedRanges).toContainEqual(expect.stringContaining('U+900-97F'));
});

test('At 320 px and 200% text the stage card tucks away, and its controls are in reach', async ({
  page,
}) => {
  const circuit = courseFor('annapurna-circuit');
  const card = stageCard(page);
  await page.setViewportSize({ width: 320, height: 640 });
  await enlargeText(page, 2);
  await setFix(page, shortOfStop(circuit, 1, 3000));
  await downloadPack(page);
  await follow(page, circuit);
  await expect(button(page, /^Next water/)).toBeAttached();

  await dragCard(page, card, 120);
  await expect(header(page)).toContainText(/3\.0\skm left/);
  await header(page).click();
  await expect(card).toContainText('Climb');
  await header(page).click();
  await expect(button(page, 'Stop following')).toBeAttached();
  for (const control of await card.getByRole('button').all()) {
    const { x, width, height } = (await control.boundingBox())!;
    expect([x >= 0, x + width <= 320, width >= 48, height >= 48]).not.toContain(false);
  }
  await expectAccessible(page);

  await button(page, /^Next water/).click();
  await expect(placeSheet(page)).toContainText('Along the trail');
  await button(page, 'Close').click();
  await expect(card).toBeVisible();
});
