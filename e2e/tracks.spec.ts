import { expect, test } from './support/fixtures';
import { gpxOf, pickGpx } from './support/gpx';
import { cameraOf, renderedFeatures } from './support/map';
import { button, downloadPack, expectAccessible, shown, skipDownload } from './support/steps';

const MANANG_TO_YAK_KHARKA = [
  [84.0167, 28.6667, 3540],
  [83.995, 28.69, 3900],
  [83.973, 28.723, 4050],
];

test('Acceptance 6: GPX import', async ({ page }) => {
  await downloadPack(page);
  await button(page, 'GPX tracks').click();
  await pickGpx(page, gpxOf('To Yak Kharka', MANANG_TO_YAK_KHARKA));
  await button(page, 'Save').click();
  // The haversine sum is 7.596 km.
  await expect(shown(page, /^7\.6\skm$/)).toHaveCount(1);
  await expect(shown(page, 'Outside offline map')).toHaveCount(0);
  await button(page, 'Show on map: To Yak Kharka').click();
  await expect.poll(async () => (await cameraOf(page)).lat).toBeCloseTo(28.695, 1);
  await expect.poll(() => renderedFeatures(page, { source: 'tracks' })).not.toHaveLength(0);
});

test('Acceptance 7: GPX rejection', async ({ page }) => {
  await skipDownload(page);
  await page.goto('/tracks');
  await pickGpx(page, gpxOf('Empty', []));
  await expect(shown(page, 'No track points found')).toBeVisible();
  await expectAccessible(page);
  await page.reload();
  await expect(shown(page, 'No tracks yet')).toBeVisible();
});

test('a track is named, warned about, renamed and deleted', async ({ page }) => {
  await downloadPack(page);
  await page.goto('/tracks');
  await pickGpx(
    page,
    gpxOf('Lukla', [
      [86.73, 27.69],
      [86.71, 27.8],
    ]),
    'track.txt',
  );
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Lukla');
  await expect(shown(page, 'Outside offline map')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save').dblclick();
  await expect(button(page, 'Save')).toBeHidden();
  await expect(button(page, 'Rename Lukla')).toHaveCount(1);
  await expect(shown(page, 'Unknown')).toBeVisible();

  await button(page, 'Rename Lukla').click();
  await page.getByLabel('Name', { exact: true }).fill('<b>Khumbu</b>');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: '<b>Khumbu</b>' })).toBeVisible();
  await page.reload();
  await button(page, 'Delete <b>Khumbu</b>').click();
  await button(page, 'Cancel').click();
  await button(page, 'Delete <b>Khumbu</b>').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No tracks yet')).toBeVisible();
});

test('a large file shows progress and can be cancelled; a larger one is refused', async ({
  page,
}) => {
  await skipDownload(page);
  await page.goto('/tracks');
  const session = await page.context().newCDPSession(page);
  const long = gpxOf(
    'Long',
    Array.from({ length: 300_000 }, (_, step) => [84, 28 + step / 2 ** 10 / 1e3]),
  );
  await pickGpx(page, long.padEnd(21 * 2 ** 20));
  await expect(shown(page, 'The file is larger than 20 MB')).toBeVisible();

  await session.send('Emulation.setCPUThrottlingRate', { rate: 8 });
  await pickGpx(page, long);
  await expect(shown(page, /Reading the file: [1-9]/)).toBeVisible({ timeout: 90_000 });
  await button(page, 'Cancel').dispatchEvent('click');
  await session.send('Emulation.setCPUThrottlingRate', { rate: 1 });

  await pickGpx(page, gpxOf('Short', MANANG_TO_YAK_KHARKA));
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Short');
});
