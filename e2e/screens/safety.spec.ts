import { expect } from '../support/fixtures';
import { setFix } from '../support/map';
import { button, goOffline, shown } from '../support/steps';
import { test } from '../support/tour';

test('Safety and its cards', async ({ page, inspect }) => {
  await page.goto('/safety');
  await expect(shown(page, 'Descend now').first()).toBeVisible();
  await inspect('safety');
  for (const card of ['ams', 'hace', 'hape', 'descent', 'rescue']) {
    await page.goto(`/help/${card}`);
    await button(page, 'Back').waitFor();
    await inspect(`safety-${card}`);
  }
  await setFix(page, { lon: 83.93876, lat: 28.79345, altitude: 5416 });
  await expect(shown(page, '28.79345° N')).toBeVisible();
  await inspect('safety-rescue-position');
  await button(page, 'Emergency contacts').click();
  await inspect('safety-contacts');
  await goOffline(page);
  await button(page, /^CIWEC Hospital, Kathmandu/).click();
  const dialog = page.getByRole('dialog');
  await expect(dialog.getByText('+977-1-4524111')).toBeInViewport({ ratio: 0.99 });
  await expect(dialog.getByRole('button', { name: 'Copy' })).toBeInViewport({ ratio: 0.99 });
  await inspect('safety-no-signal');
});
