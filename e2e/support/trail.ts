import type { Locator, Page } from '@playwright/test';
import type { Poi } from '@core/pack/poi';
import { courseOf, type Course } from '@core/trail/course';
import { pointAlong } from '@core/trail/stretch';
import { BEST_PACK_DIR, openPack } from '../../test/packs';
import { lookAt, tapMap } from './map';
import { button, openTab } from './steps';

export const packContent = () => openPack(BEST_PACK_DIR).content;

export function courseFor(routeId: string) {
  const { routes, days } = packContent();
  return courseOf(
    routes.find(({ id }) => id === routeId)!,
    days,
  );
}

/** The spot on a day's line that is some metres short of its stop. */
export function shortOfStop({ line, stages }: Course, dayNo: number, metres: number) {
  const [lon, lat] = pointAlong(line, stages[dayNo - 1]!.endM - metres);
  return { lon, lat };
}

export const stageCard = (page: Page) => page.getByRole('region', { name: 'Today’s stage' });
export const placeSheet = (page: Page) => page.getByRole('region', { name: 'Place', exact: true });

export async function follow(page: Page, { route }: Course) {
  await openTab(page, 'Routes');
  await page.getByText(route.name, { exact: true }).filter({ visible: true }).click();
  await button(page, 'Follow this route').click();
  await stageCard(page).waitFor();
}

export async function tapPlace(page: Page, { lon, lat }: Poi) {
  await lookAt(page, lon, lat, 16);
  await tapMap(page, lon, lat);
  await placeSheet(page).waitFor();
}

/** Drags a card by its header, down the screen for a positive distance. */
export async function dragCard(page: Page, card: Locator, downPx: number) {
  await card.hover({ position: { x: 150, y: 30 } });
  const { x, y } = (await card.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + 150, y + 30 + downPx, { steps: 10 });
  await page.mouse.up();
}
