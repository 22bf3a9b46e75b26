import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

/** Text on the screen in front: screens behind it stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** From a fresh install to the Map tab, with the pack. */
export async function downloadPack(page: Page) {
  await page.goto('/');
  await button(page, 'Download').click();
  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible({ timeout: 90_000 });
}

/** From a fresh install to the Map tab, without the pack. */
export async function skipDownload(page: Page) {
  await page.goto('/');
  await button(page, 'Not now').click();
  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
}

/** Waits until the browser holds the app's own files, as a phone would, then cuts the network. */
export async function goOffline(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
}

/** Call before the app loads. 2 is 200% text. */
export async function enlargeText(page: Page, scale: number) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
}

export async function seriousAxeFindings(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  return serious.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
}

export async function expectAccessible(page: Page) {
  expect(await seriousAxeFindings(page)).toEqual([]);
}
