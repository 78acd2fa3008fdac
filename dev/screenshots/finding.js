import { button, field, heading } from '../../tests/browser/support/booking.js';
import { findHotel, hotelPath, openRate, priceStatus } from '../../tests/browser/support/hotel.js';
import {
  openResults,
  PARIS,
  progressLine,
  quickStay,
  searchComplete,
} from '../../tests/browser/support/results.js';
import { chooseAreas, chooseDates, searchButton } from '../../tests/browser/support/searchForm.js';
import { expect, startWithProfile } from '../../tests/browser/support/test.js';
import { steer } from '../../tests/support/sellers.js';
import { stayIn } from '../../tests/support/stays.js';
import { LOYAL_TRAVELLER, RUPIAH_TRAVELLER } from './travellers.js';

const ZOOM_RETRY_OPTIONS = { intervals: [500], timeout: 20_000 };

const scrollTo = (target) => target.evaluate((node) => node.scrollIntoView({ block: 'center' }));

/** Zooms the results map in until a single hotel's pin is visible, and selects that pin. */
async function selectHotelPin(page) {
  const hotelPin = button(page, /match score \d+, Matches you$/).first();
  const zoomUnlessVisible = async () => {
    const isVisible = await hotelPin.isVisible();
    if (!isVisible) await page.getByTestId('map-pin').first().dispatchEvent('click');
    return isVisible;
  };
  await expect.poll(zoomUnlessVisible, ZOOM_RETRY_OPTIONS).toBe(true);
  await hotelPin.dispatchEvent('click');
}

export async function searchForm(page, shot) {
  await startWithProfile(page, LOYAL_TRAVELLER);
  await page.goto('/');
  await button(page, /^Check-in/).click();
  await shot('search-dates');
  await chooseDates(page, stayIn(36));
  await button(page, /guests/).click();
  await shot('search-party');
  await page.keyboard.press('Escape');
  await button(page, /^Where/).click();
  await shot('where');
  await field(page, 'Destination').fill('qqqzzz');
  await shot('where-nothing');
  await field(page, 'Destination').fill('paris');
  await shot('where-suggestions');
  await page.keyboard.press('Enter');
  await page.getByRole('checkbox', { name: 'Le Marais' }).first().click();
  await shot('areas');
  await chooseAreas(page, ['Saint-Germain']);
  await searchButton(page).click();
  await searchComplete(page);
  await shot('results-areas');
  await page.getByRole('radio', { name: 'Map' }).click();
  await selectHotelPin(page);
  await shot('results-areas-map');
  await page.goBack();
  await shot('search-filled');
  await page.context().setOffline(true);
  await shot('search-offline');
}

export async function results(page, shot) {
  await startWithProfile(page, LOYAL_TRAVELLER);
  await openResults(page, PARIS, await quickStay(36));
  await searchComplete(page);
  await shot('results');
  for (const name of ['Sort', 'Filters', 'Tune']) {
    await button(page, name).first().click();
    await shot(`results-${name.toLowerCase()}`);
    await page.keyboard.press('Escape');
  }

  await page.getByTestId('card-name').first().click();
  await priceStatus(page).waitFor();
  await shot('hotel');
  await scrollTo(page.getByTestId('rate').nth(1));
  await shot('hotel-rates');
  await openRate(page.getByTestId('rate').first());
  await shot('hotel-breakdown');
  await page.goBack();

  await page.getByRole('radio', { name: 'Map' }).click();
  await page.getByTestId('map-pin').first().dispatchEvent('click');
  await shot('results-map');
  await page.getByRole('radio', { name: 'List' }).click();
  await page.context().setOffline(true);
  await shot('results-offline');
}

export async function resultsInTrouble(page, shot) {
  await startWithProfile(page);
  await openResults(page, PARIS, await quickStay(37, { delayMs: 4000 }));
  await shot('results-loading');
  await openResults(page, PARIS, await quickStay(38, { mode: 'fail' }));
  await button(page, 'Retry').waitFor();
  await shot('results-failed');
  await openResults(page, PARIS, await quickStay(39, { mode: 'sold_out' }));
  await searchComplete(page);
  await shot('results-empty');

  const stay = await quickStay(40);
  await steer('bedlark', { checkIn: stay.checkIn, mode: 'rubbish' });
  await openResults(page, PARIS, stay);
  await searchComplete(page);
  await shot('results-no-profile');
  await progressLine(page).click();
  await shot('results-sources');
}

export async function hardCases(page, shot) {
  const stay = { ...(await quickStay(41)), ...stayIn(41, { nights: 30, rooms: 5 }) };
  await startWithProfile(page, RUPIAH_TRAVELLER);
  await openResults(page, PARIS, stay);
  await searchComplete(page);
  await shot('results-rupiah');
  await page.getByRole('radio', { name: 'Map' }).click();
  await shot('results-rupiah-map');

  await page.goto(hotelPath(await findHotel("photo_urls = '{}' and length(name) > 40"), stay));
  await priceStatus(page).waitFor();
  await shot('hotel-no-photo');
  await scrollTo(page.getByTestId('rate').first());
  await shot('hotel-rupiah');

  await page.goto(hotelPath(await findHotel('has_tips and length(name) > 50'), stay));
  await priceStatus(page).waitFor();
  await scrollTo(heading(page, 'Insider tips'));
  await shot('hotel-tips');
}
