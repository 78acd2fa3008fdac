import { expect } from './test.js';

const button = (scope, name) => scope.getByRole('button', { name });

/** Types into the destination screen and takes the best suggestion. */
export async function chooseDestination(page, text) {
  await button(page, /^Where/).click();
  const field = page.getByRole('textbox', { name: 'Destination' });
  await field.fill(text);
  await field.press('Enter');
  await expect(field).toBeHidden();
}

/** Ticks these areas, or none for the whole city, in the open area picker, and confirms. */
export async function chooseAreas(page, names) {
  for (const name of names) await page.getByRole('checkbox', { name }).first().click();
  await button(page, /^(Choose|Search) (the whole city|\d+ areas?)$/).click();
}

/** Picks both days in the open dates sheet, and applies them. */
export async function chooseDates(page, { checkIn, checkOut }) {
  const sheet = page.getByRole('dialog');
  for (const day of [checkIn, checkOut]) {
    await sheet.getByRole('combobox', { name: 'Month' }).selectOption(day.slice(0, 7));
    await sheet.getByTestId(`day-${day}`).click();
  }
  await button(sheet, /^Apply/).click();
  await expect(sheet).toBeHidden();
}

/**
 * Fills the open Search tab.
 * @param {object} form
 * @param {string} form.to What to type, such as "Eiffel Tower".
 * @param {string[]} [form.areas] Needed for a city that has areas; empty for the whole city.
 * @param {{ checkIn: string, checkOut: string }} [form.stay]
 */
export async function fillSearchForm(page, { to, areas, stay }) {
  // Dates first, so that no head start is made on the suggested ones.
  if (stay) {
    await button(page, /^Check-in/).click();
    await chooseDates(page, stay);
  }
  await chooseDestination(page, to);
  if (areas) await chooseAreas(page, areas);
}

export const searchButton = (page) => page.getByRole('button', { name: 'Search', exact: true });

/** Fills the open Search tab as {@link fillSearchForm} does, and presses Search. */
export async function searchFor(page, form) {
  await fillSearchForm(page, form);
  await searchButton(page).click();
}
