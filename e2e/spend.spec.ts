import type { Page } from '@playwright/test';
import { manyRecordsSql } from '../test/manyRecords';
import { expect, test } from './support/fixtures';
import { addExpense, field, saveForm, seedDatabase } from './support/records';
import { button, expectAccessible, shown } from './support/steps';

const rows = (page: Page) => button(page, /^(Teahouse|Food|Permit|Other) NPR/);
const total = (page: Page, label: string) =>
  page.getByText(label, { exact: true }).first().locator('+ *');

test('Acceptance 9: Spend totals', async ({ page }) => {
  await page.goto('/spend');
  await expect(shown(page, 'No spending yet')).toBeVisible();
  await addExpense(page, '1,500', 'Teahouse');
  await addExpense(page, '800', 'Food', 'Dal bhat');
  await expect(total(page, 'Trip total')).toHaveText('NPR 2,300');
  await expect(total(page, 'Teahouse')).toHaveText('NPR 1,500');
  await expect(page.getByRole('heading', { name: /\d{4} NPR 2,300/ })).toBeVisible();
  await expectAccessible(page);

  await button(page, /Dal bhat/).click();
  await field(page, 'Amount (NPR)').fill('1,5');
  await button(page, 'Save').click();
  await expect(shown(page, 'makes this unclear')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Amount (NPR)').fill('८००.१०');
  await saveForm(page);
  await expect(total(page, 'Trip total')).toHaveText('NPR 2,300.10');

  await button(page, /^Teahouse NPR/).click();
  await button(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(total(page, 'Trip total')).toHaveText('NPR 800.10');
});

test('a double tap opens one form and saves once', async ({ page }) => {
  const tapTwice = (element: HTMLElement) => [element.click(), element.click()];
  await page.goto('/spend');
  await button(page, 'Add').evaluate(tapTwice);
  await field(page, 'Amount (NPR)').fill('350');
  await button(page, 'Save').evaluate(tapTwice);
  await expect(total(page, 'Trip total')).toBeVisible();
  await expect(page).toHaveURL(/\/spend$/);
  await page.reload();
  await expect(rows(page)).toHaveText([/NPR 350/]);
});

test('a long list is totalled in full, and scrolls to its oldest expense', async ({ page }) => {
  await seedDatabase(page, manyRecordsSql(1, 250));
  await page.goto('/spend');
  await expect(total(page, 'Trip total')).toHaveText('NPR 31,375');
  await expect(async () => {
    await page.getByTestId('expenses').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(shown(page, 'Receipt 241.')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50] });
  expect(await rows(page).count()).toBeLessThan(200);
});
