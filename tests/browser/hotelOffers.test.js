import { release, steer } from '../support/sellers.js';
import { stayIn } from '../support/stays.js';
import { button, heading } from './support/booking.js';
import {
  bookIn,
  findHotel,
  hotelFooter,
  hotelPath,
  openRate,
  priceStatus,
  rateWith,
  stock,
} from './support/hotel.js';
import { cardOf, openResults, readCards, searchComplete } from './support/results.js';
import { expect, expectAccessible, startWithProfile, test } from './support/test.js';

const HALLSTATT = 'city-2776943';
const STAYS = { stream: stayIn(330), terms: stayIn(331), failure: stayIn(332), old: stayIn(333) };

async function firstCard(page, stay) {
  await openResults(page, { destinationIds: [HALLSTATT] }, stay);
  await searchComplete(page);
  return cardOf(page, (await readCards(page))[0].id);
}

test.beforeEach(({ page }) => startWithProfile(page));

test("the list's offers show at once, and full answers move nothing but update the card", async ({
  page,
}) => {
  const { checkIn } = STAYS.stream;
  const inFull = (seller, rule) => steer(seller, { checkIn, depth: 'full', ...rule });
  await stock(STAYS.stream, {
    wayfarely: [{ room: 'Twin', total: 200_00 }],
    pillowpath: [{ room: 'King', total: 250_00 }],
    nestquill: [{ room: 'Suite', total: 400_00 }],
  });
  await inFull('*', { mode: 'hold' });
  await inFull('nestquill', { mode: 'fail' });
  await inFull('wayfarely', { priceFactor: 1.5 });
  await inFull('dozeway', {
    offers: [
      { room: 'Single', total: 150_00 },
      { room: 'TWN', total: 190_00 },
    ],
  });
  const card = await firstCard(page, STAYS.stream);
  await card.click();

  const king = rateWith(page, 'Pillowpath');
  await openRate(king);
  await expect(bookIn(king)).toHaveAttribute('aria-busy', 'true');
  const placeOf = (rate) => rate.evaluate((row) => row.offsetTop + row.offsetParent.offsetTop);
  const place = await placeOf(king);
  await release('*', { checkIn });

  await expect(priceStatus(page)).toContainText('1 source unavailable');
  expect(await placeOf(king)).toBe(place);
  await expect(bookIn(king)).toBeEnabled();
  await expect(rateWith(page, 'Wayfarely')).toContainText('€300');
  await expect(rateWith(page, 'Nestquill')).toContainText('No answer');
  await expect(bookIn(rateWith(page, 'Nestquill'))).toBeDisabled();
  await expectAccessible(page);

  await expect(hotelFooter(page)).toContainText('€150');
  await button(page, 'See new offers').click();
  await expect(page.getByTestId('rate')).toContainText(['€150', '€190', '€250', '€400']);
  await expect(king.getByTestId('rate-details')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(card).toContainText('€150');
});

test("the list's terms carry over and lift; offline, saved offers show but cannot be booked", async ({
  page,
  context,
}) => {
  await stock(STAYS.terms, { pillowpath: [{ total: 100_00 }], wayfarely: [{ total: 120_00 }] });
  const card = await firstCard(page, STAYS.terms);
  const inApp = page.getByRole('checkbox', { name: 'Bookable in app' });
  await inApp.check();
  await expect(card).toContainText('€120');

  await context.setOffline(true);
  await card.click();
  await expect(hotelFooter(page)).toContainText('€120total · Wayfarely');
  await expect(priceStatus(page)).toContainText('Stale prices');
  await inApp.uncheck();
  await expect(page.getByTestId('rate')).toContainText(['€100', '€120']);
  await expect(bookIn(rateWith(page, 'Pillowpath'))).toBeDisabled();

  await context.setOffline(false);
  await expect(bookIn(rateWith(page, 'Pillowpath'))).toBeEnabled();
});

test('Retry follows a failure of every source, and a refresh finds the hotel sold out', async ({
  page,
}) => {
  const { checkIn } = STAYS.failure;
  const path = hotelPath(await findHotel(`city_id = '${HALLSTATT}'`), STAYS.failure);
  await stock(STAYS.failure, { wayfarely: [{ total: 120_00 }] });
  await steer('*', { checkIn, mode: 'fail', times: 1 });
  await page.goto(`${path}&refresh=1`);
  await expect(heading(page, "Prices didn't load")).toBeVisible();
  await button(hotelFooter(page), 'Retry').click();
  await expect(priceStatus(page)).toContainText('1 offer from 1 source');

  await steer('wayfarely', { checkIn, offers: [] });
  await page.goto(`${path}&refresh=2`);
  await expect(heading(page, 'Sold out on these dates')).toBeVisible();
  await expectAccessible(page);
  await button(hotelFooter(page), 'Try other dates').click();
  await expect(page.getByRole('dialog', { name: 'Your stay' })).toBeVisible();
});

test('expired offers say so, and refresh in one tap', async ({ page }) => {
  await stock(STAYS.old, { wayfarely: [{ total: 120_00 }] });
  await page.clock.install();
  await page.goto(hotelPath(await findHotel(`city_id = '${HALLSTATT}'`), STAYS.old));
  await expect(priceStatus(page)).toContainText('1 offer');

  await page.clock.fastForward('16:00');
  await expect(priceStatus(page)).toContainText('These prices have expired');
  await expect(rateWith(page, 'Wayfarely')).toContainText('Expired');
  await button(page, 'Refresh prices').click();
  await expect(priceStatus(page)).toContainText('1 offer');
  await expect(rateWith(page, 'Wayfarely')).not.toContainText('Expired');
});
