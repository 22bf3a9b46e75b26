import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { expect, test } from './support/fixtures';
import { renderedFeatures } from './support/map';
import { addExpense, addNight, field } from './support/records';
import { button, downloadPack, expectAccessible, openTab, shown } from './support/steps';

/** Which of the words are anywhere in the bytes of the page's files and local storage. */
function storedWords(page: Page, words: string[]) {
  return page.evaluate(async (wanted) => {
    const texts = [JSON.stringify(localStorage)];
    async function read(folder: FileSystemDirectoryHandle) {
      for await (const entry of folder.values()) {
        if (entry.kind === 'directory') await read(entry as FileSystemDirectoryHandle);
        else texts.push(await (await (entry as FileSystemFileHandle).getFile()).text());
      }
    }
    await read(await navigator.storage.getDirectory());
    return wanted.filter((word) => texts.some((text) => text.includes(word)));
  }, words);
}

async function exported(page: Page, name: string) {
  const download = page.waitForEvent('download');
  await button(page, name).click();
  return readFileSync(await (await download).path(), 'utf8');
}

test('Acceptance 12: Erase', async ({ page }) => {
  const secrets = ['secret-of-the-night', 'secret-of-the-bill'];
  await downloadPack(page);
  await addNight(page, secrets[0]!, '3540');
  await addExpense(page, '1500', 'Teahouse', secrets[1]);
  expect(await storedWords(page, secrets)).toEqual(secrets);

  await button(page, 'Settings').click();
  await expectAccessible(page);
  await button(page, 'Erase my journal and spending').click();
  await field(page, 'Type ERASE').fill('erase');
  await expect(button(page, 'Erase')).toBeDisabled();
  await field(page, 'Type ERASE').fill('ERASE');
  await button(page, 'Erase').click();
  await expect(shown(page, 'Journal and spending erased')).toBeInViewport();
  expect(await storedWords(page, secrets)).toEqual([]);

  await button(page, 'Back').click();
  await expect(shown(page, 'No spending yet')).toBeVisible();
  await openTab(page, 'Journal');
  await expect(shown(page, 'No nights yet')).toBeVisible();
  await page.goto('/');
  expect(await renderedFeatures(page)).not.toHaveLength(0);
});

test('exports are CSV in metres, whatever unit is shown', async ({ page }) => {
  await page.clock.setSystemTime(new Date(2026, 9, 14, 20));
  await page.goto('/journal');
  await addNight(page, 'मनाङ, at last', '3540');
  await button(page, 'Settings').click();
  await page.getByRole('radio', { name: 'Feet' }).click();
  await button(page, 'Export spending').click();
  await expect(shown(page, 'No spending to export yet')).toBeVisible();
  expect(await exported(page, 'Export journal')).toBe(
    '\ufeffdate,sleeping_altitude_m,line\r\n2026-10-14,3540,"मनाङ, at last"\r\n',
  );
  await button(page, 'Back').click();
  await expect(shown(page, /11,614\sft/)).toBeVisible();

  await addExpense(page, '1,50,000.5', 'Other', '=1+1');
  await button(page, 'Settings').click();
  expect(await exported(page, 'Export spending')).toContain('2026-10-14,other,150000.50,"\'=1+1"');
});
