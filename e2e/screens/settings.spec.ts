import { expect } from '../support/fixtures';
import { button, downloadPack, goOffline, shown } from '../support/steps';
import { test } from '../support/tour';
import { consentSwitch } from '../support/usage';

test('Settings, and what is shared', async ({ page, inspect }) => {
  await downloadPack(page);
  await goOffline(page);
  await button(page, 'Settings').click();
  await inspect('settings');
  await consentSwitch(page).click();
  await inspect('settings-analytics');
  await button(page, 'Check for updates').click();
  await expect(shown(page, "Can't check")).toBeVisible();
  await inspect('settings-cannot-check');
  await button(page, 'Erase my journal and spending').click();
  await inspect('settings-erase');
  await button(page, 'Cancel').click();
  await button(page, 'What is shared').click();
  await expect(shown(page, /pack_check/)).toBeVisible();
  await inspect('shared');
});
