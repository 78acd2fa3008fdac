import { newAccount } from '../support/accounts.js';
import { BOOKED_ONCE, offerOnly, recordsOf, REFUNDED_ONCE } from '../support/sales.js';
import { sql, stack } from '../support/stack.js';
import { signIn } from './support/account.js';
import { bookingsOf, button, heading, openSale, payWith, reachPayment } from './support/booking.js';
import { expect, expectAccessible, startWithProfile, test } from './support/test.js';

/** Books a day's only offer, and ends on the Trips tab. */
async function bookTrip(page, day, fields) {
  await openSale(page, await offerOnly(day, fields));
  const account = await reachPayment(page);
  await payWith(page);
  await button(page, 'View in Trips').click();
  await expect(page.getByTestId('trip')).toBeVisible();
  return { account, booking: (await bookingsOf(account))[0] };
}

test("acceptance check 8: an On site offer opens the seller's page, and shows in Trips", async ({
  page,
  context,
}) => {
  const sale = await offerOnly(195, {}, 'pillowpath');
  await openSale(page, sale);
  await expect(page.getByTestId('rate')).toContainText('On site');
  const logged = page.waitForResponse('**/functions/v1/handoff');
  const opened = context.waitForEvent('page');
  await button(page, /^Book /).click();

  const sellerPage = await opened;
  await expect(heading(sellerPage, sale.hotel.name)).toBeVisible();
  expect(await sellerPage.evaluate(() => window.opener)).toBeNull();
  await sellerPage.close();
  const { id } = await (await logged).json();
  expect(await sql('select user_id, source, stay from handoffs where id = $1', [id])).toEqual([
    { user_id: null, source: 'pillowpath', stay: sale.stay },
  ]);

  await page.goto('/trips');
  await expect(page.getByTestId('handoff')).toContainText(sale.hotel.name);
  await expect(page.getByTestId('handoff')).toContainText('Opened on Pillowpath');
  await expect(page.getByText('Confirmed', { exact: true })).toHaveCount(0);
  await expectAccessible(page);
});

test('a hand-off that could not be logged opens, is sent later, and joins the account', async ({
  page,
  context,
}) => {
  const sale = await offerOnly(196, {}, 'pillowpath');
  await page.route('**/functions/v1/handoff', (route) => route.abort(), { times: 1 });
  await openSale(page, sale);
  const failed = page.waitForEvent('requestfailed', (request) => request.url().endsWith('handoff'));
  await Promise.all([context.waitForEvent('page'), button(page, /^Book /).click()]);
  const { id } = (await failed).postDataJSON();
  const owners = () => sql('select user_id from handoffs where id = $1', [id]);
  expect(await owners()).toEqual([]);

  await page.goto('/sign-in?next=/trips');
  await expect.poll(owners).toEqual([{ user_id: null }]);
  const account = await newAccount();
  await signIn(page, account);
  await expect.poll(owners).toEqual([{ user_id: account.userId }]);
  await expect(page.getByTestId('handoff')).toHaveCount(1);
  expect(await bookingsOf(account)).toEqual([]);
});

test('acceptance check 12: offline, Trips shows bookings and Search says so', async ({
  page,
  context,
}) => {
  const { booking } = await bookTrip(page, 197, { total: 13_800 });
  // The app's own files are on a phone already, so here they come from outside the browser.
  await page.route(`${stack.webUrl}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  // Expo's dev server would reload the page on losing its socket.
  await page.routeWebSocket(/\/(hot|message)$/, () => {});
  await context.setOffline(true);
  await page.reload();

  await expect(page.getByTestId('offline-banner')).toBeVisible();
  await expect(page.getByTestId('trip')).toContainText(
    `Code${booking.confirmation_code}Paid€138.00Due at the hotel€0.00`,
  );
  await expectAccessible(page);
  await page.getByTestId('trip').click();
  for (const contact of [booking.hotel.address, booking.seller.phone, booking.seller.email]) {
    await expect(button(page, contact)).toBeVisible();
  }
  await expect(button(page, 'Go online to cancel')).toBeDisabled();
  expect(await recordsOf(booking)).toEqual(BOOKED_ONCE);

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Search' }).click();
  await button(page, /^Where/).click();
  await page.getByRole('textbox').fill('Paris');
  await expect(heading(page, "You're offline")).toBeVisible();
});

test('on another device, a booking is shared, then cancelled once its refund is stated', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const { account, booking } = await bookTrip(page, 198, { total: 30_000, dueAtHotel: 1200 });
  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await button(page, 'Sign in to see your bookings').click();
  await signIn(page, account);
  await page.getByTestId('trip').click();
  await expect(button(page, 'Cancel booking')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Cancel booking').click();
  await expect(heading(page, 'Cancel and get €288.00 back?')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Keep my booking').click();
  expect(await recordsOf(booking)).toEqual(BOOKED_ONCE);
  await button(page, 'Share').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain(`Confirmation code ${booking.confirmation_code}`);

  await button(page, 'Cancel booking').click();
  await button(page, 'Cancel and refund').click();
  await expect(page.getByText('We have refunded €288.00').first()).toBeVisible();
  expect(await recordsOf(booking)).toEqual(REFUNDED_ONCE);
  await button(page, 'Back').click();
  await expect(heading(page, 'Past and cancelled')).toBeVisible();
  await expect(heading(page, 'Upcoming')).toHaveCount(0);
});

test('with no trips, the tab leads to Search', async ({ page }) => {
  await startWithProfile(page);
  await page.goto('/trips');
  await expect(heading(page, 'No trips yet')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Search hotels').click();
  await expect(page.getByRole('tab', { name: 'Search', selected: true })).toBeVisible();
});
