import type { Locator } from '@playwright/test';
import { expect } from '../support/fixtures';
import { button, downloadPack, openTab, shown } from '../support/steps';
import { test } from '../support/tour';

const scrollTo = (part: Locator) => part.evaluate((element) => element.scrollIntoView());

test('the route list, a route and the comparison', async ({ page, inspect }) => {
  await downloadPack(page);
  await openTab(page, 'Routes');
  await inspect('routes');
  await page.getByRole('checkbox', { name: 'Easy' }).click();
  await page.getByRole('checkbox', { name: '15+ days' }).click();
  await scrollTo(shown(page, 'No route matches'));
  await inspect('routes-no-match');

  await page.goto('/route/annapurna-circuit');
  await page.getByTestId('route-day').first().waitFor();
  await inspect('route');
  await scrollTo(page.getByTestId('profile-readout'));
  await inspect('route-profile');
  await scrollTo(page.getByTestId('route-day').filter({ hasText: 'Acclimatisation' }).first());
  await inspect('route-days');

  await button(page, 'Compare with another route').click();
  await inspect('compare');
  await scrollTo(page.getByTestId('compared-fact').first());
  await inspect('compare-facts');
  await button(page, 'Change Annapurna Circuit').click();
  await inspect('compare-picker');

  await page.goto('/route/gone');
  await expect(shown(page, 'This route is not in your map')).toBeVisible();
  await inspect('route-missing');
});
