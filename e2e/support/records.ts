import { expect, type Page } from '@playwright/test';
import { button, openTab } from './steps';

export const field = (page: Page, name: string) => page.getByRole('textbox', { name });

export const NIGHT_LINE = 'Line';
export const NIGHT_ALTITUDE = 'Sleeping altitude (m)';

/** Picks a day ("2026-10-14") of the month that the form's date is in. */
export async function pickDay(page: Page, day: string) {
  const [year, month, date] = day.split('-').map(Number);
  await button(page, /^Date, /).click();
  await page.getByTestId(`react-native-paper-dates-day-${year}-${month! - 1}-${date}`).click();
}

export async function saveForm(page: Page) {
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
}

/** From any tab. Without a day it is tonight's entry. */
export async function addNight(page: Page, line: string, altitude: string, day?: string) {
  await openTab(page, 'Journal');
  await button(page, 'Tonight').click();
  if (day) await pickDay(page, day);
  await field(page, NIGHT_LINE).fill(line);
  await field(page, NIGHT_ALTITUDE).fill(altitude);
  await saveForm(page);
}

/** From any tab. */
export async function addExpense(page: Page, amount: string, category: string, note = '') {
  await openTab(page, 'Spend');
  await button(page, 'Add').click();
  await field(page, 'Amount (NPR)').fill(amount);
  await page.getByRole('radio', { name: category }).click();
  await field(page, 'Note (optional)').fill(note);
  await saveForm(page);
}

/** From the Settings screen. */
export async function eraseAllRecords(page: Page) {
  await button(page, 'Erase my journal and spending').click();
  await field(page, 'Type ERASE').fill('ERASE');
  await button(page, 'Erase').click();
  await expect(page.getByText('Journal and spending erased')).toBeVisible();
}

/** Call before the first load: runs the SQL in the app's own database, as its tables are made. */
export function seedDatabase(page: Page, sql: string) {
  return page.addInitScript((seed) => {
    const post = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (message, ...rest) {
      if (message?.data?.source?.includes?.('CREATE TABLE expenses'))
        message.data.source += `;${seed}`;
      Reflect.apply(post, this, [message, ...rest]);
    };
  }, sql);
}
