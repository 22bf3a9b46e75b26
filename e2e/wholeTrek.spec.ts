import type { Page } from '@playwright/test';
import type { Fix } from '@core/location/fix';
import { hasShared } from '../test/shared';
import { recordedWalks } from '../test/trailWalks';
import { expect } from './support/fixtures';
import { renderedFeatures, setFix } from './support/map';
import { addExpense, field, NIGHT_ALTITUDE, NIGHT_LINE, saveForm } from './support/records';
import { button, downloadPack, goOffline, openTab, shown } from './support/steps';
import { test } from './support/tour';
import { courseFor, follow, stageCard } from './support/trail';

test.use({ timezoneId: 'Asia/Kathmandu' });
test.skip(!hasShared, 'It replays the recorded trek.');

const HIGH_CAMP_WALK = 10;
/** By recording: where the walker's night is also a stop of the plan. */
const ARRIVALS: Record<number, string> = {
  0: 'Arrived at Bahundanda',
  3: 'Arrived at Chame',
  7: 'Arrived at Tilicho Base Camp',
  9: 'Arrived at Yak Kharka',
  12: 'Past Muktinath',
  15: 'Arrived at Tatopani',
  17: 'Finished at Nayapul',
};

async function standAt(page: Page, { lon, lat, altitudeM, atMs }: Fix) {
  const altitude = Math.round(altitudeM!);
  await page.clock.setSystemTime(atMs);
  await setFix(page, { lon, lat, altitude });
  await expect(shown(page, `${altitude.toLocaleString('en')} m`).first()).toBeVisible();
}

async function writeNight(page: Page, line: string, { altitudeM }: Fix) {
  await openTab(page, 'Journal');
  await button(page, 'Tonight').click();
  await expect(field(page, NIGHT_ALTITUDE)).toHaveValue(String(Math.round(altitudeM!)));
  await field(page, NIGHT_LINE).fill(line);
  await saveForm(page);
}

async function fallIll(page: Page, { lat }: Fix) {
  await expect(shown(page, /^Sleeping 84\d\sm higher than on 4 Apr 2024/)).toBeVisible();
  await button(page, 'Read the AMS card').click();
  await button(page, 'Descent rules').click();
  await expect(shown(page, 'Go back the way you came')).toBeVisible();
  await button(page, 'Rescue steps').click();
  await expect(shown(page, `${lat.toFixed(5)}° N`)).toBeVisible();
  await button(page, 'Emergency contacts').click();
  await button(page, /^Tourist police.*1144/).click();
  await expect(button(page, 'Try calling anyway')).toBeVisible();
  // The battery dies in the cold.
  await page.goto('/');
}

test('a whole trek: a bad link, eighteen days offline, and illness at High Camp', async ({
  page,
  standIn,
  inspect,
}) => {
  test.slow();
  const walks = await recordedWalks();
  await page.clock.setSystemTime(new Date('2024-03-20T12:00Z'));
  standIn.faultFor = ({ name, start }) =>
    name.endsWith('.zip') && { kind: 'cut', at: start + 400_000 };
  await downloadPack(page);
  expect(standIn.ranges.length).toBeGreaterThan(20);
  await follow(page, courseFor('annapurna-circuit-tilicho'));
  await goOffline(page);

  for (const [index, walk] of walks.entries()) {
    const night = walk.at(-1)!;
    await openTab(page, 'Map');
    await standAt(page, walk[walk.length >> 1]!);
    await standAt(page, night);
    await expect(stageCard(page)).toContainText(ARRIVALS[index] ?? /^Day \d+ of 19/);
    expect(await renderedFeatures(page, { layer: 'position' })).toHaveLength(1);
    if (index === HIGH_CAMP_WALK) await inspect('high-camp');
    await writeNight(page, `Night ${index + 1}`, night);
    if (index === HIGH_CAMP_WALK) await fallIll(page, night);
    await addExpense(page, '1,250.50', 'Teahouse');
  }

  await expect(shown(page, 'NPR 22,509').first()).toBeVisible();
  await page.goto('/journal');
  await expect(button(page, /^\d+ (Mar|Apr) 2024.*Night \d+$/)).toHaveCount(walks.length);
});
