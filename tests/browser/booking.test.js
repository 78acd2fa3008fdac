import { TEST_CARDS } from '../../dev/gateway/cards.js';
import { newAccount } from '../support/accounts.js';
import { ledgerOf } from '../support/gateway.js';
import { BOOKED_ONCE, GUEST, offerOnly, voidedFor } from '../support/sales.js';
import { reservations } from '../support/sellers.js';
import { sql } from '../support/stack.js';
import { signIn } from './support/account.js';
import {
  accountRecords,
  bookingsOf,
  button,
  cardSheet,
  cardSheetInView,
  confirmation,
  field,
  giveCard,
  heading,
  openSale,
  payWith,
  reachPayment,
} from './support/booking.js';
import { expect, expectAccessible, test } from './support/test.js';

const reservationOf = async ({ id }) => (await reservations()).find((it) => it.bookingId === id);

test('acceptance check 7: tips are listed, and an accepted one prefills the request', async ({
  page,
}) => {
  const sale = await offerOnly(180);
  const tips = await sql('select * from room_tips where hotel_id = $1', [sale.hotel.id]);
  const [{ id: programId }] = await sql(
    'select id from loyalty_programs where $1 = any (chain_codes)',
    [sale.hotel.chainCode],
  );
  await openSale(page, sale, {
    loyaltyProgramIds: [programId],
    memberNumbers: { [programId]: 'AB123456' },
  });
  for (const { kind, room_label: rooms, reason } of tips) {
    const hasText = `${{ request: 'Request', avoid: 'Avoid' }[kind]} ${rooms}`;
    await expect(page.getByTestId('insider-tip').filter({ hasText })).toContainText(reason);
  }

  const wanted = tips.find(({ kind }) => kind === 'request').room_label;
  await page.getByRole('checkbox', { name: `Request ${wanted}` }).click();
  const account = await reachPayment(page);
  const specialRequest = `If possible, I would like ${wanted}.`;
  await expect(field(page, 'Special request')).toHaveValue(specialRequest);

  await payWith(page);
  await expect(confirmation(page)).toBeVisible();
  expect(await reservationOf((await bookingsOf(account))[0])).toMatchObject({
    specialRequest,
    membership: { programId, number: 'AB123456' },
  });
});

test('acceptance check 9: an approved card confirms the booking and shows its code', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const sentToUs = [];
  page.on(
    'request',
    (request) => request.url().includes('/v1/') && sentToUs.push(request.postData()),
  );
  await openSale(page, await offerOnly(181, { total: 48_600, dueAtHotel: 1800 }));
  const account = await reachPayment(page);
  await expectAccessible(page);
  await button(page, 'Pay €468.00').dblclick();
  await expect(heading(cardSheet(page), '€468.00')).toBeVisible();
  await expectAccessible(page);
  await giveCard(page);

  await expect(confirmation(page)).toBeVisible();
  await expectAccessible(page);
  const [booking] = await bookingsOf(account);
  const { confirmationCode } = await reservationOf(booking);
  await expect(page.getByTestId('confirmation-code')).toHaveText(confirmationCode);
  await button(page, 'Copy the code').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(confirmationCode);
  expect(await accountRecords(account)).toEqual([BOOKED_ONCE]);
  expect(await ledgerOf(booking.id)).toMatchObject([{ amount: 46_800, currency: 'EUR' }]);
  expect(sentToUs.join()).not.toContain(TEST_CARDS.approved.number);
});

test('acceptance check 10: a declined card fails the booking, with no charge', async ({ page }) => {
  await openSale(page, await offerOnly(182));
  const account = await reachPayment(page);
  await field(page, 'Special request').fill('Arriving late');
  await payWith(page, 'declined');

  await expect(page.getByRole('alert')).toContainText('Your card was declined');
  const declined = { status: 'failed: declined', reservations: [], ledger: ['decline'] };
  expect(await accountRecords(account)).toEqual([declined]);
  await expect(field(page, 'Last name')).toHaveValue(GUEST.lastName);
  await expect(field(page, 'Special request')).toHaveValue('Arriving late');

  await payWith(page, 'approved');
  await button(page, 'View in Trips').click();
  await expect(page.getByTestId('trip')).toHaveText([/Confirmed/]);
  expect(await accountRecords(account)).toEqual([declined, BOOKED_ONCE]);
});

test('acceptance check 11: a price raised by 5% needs a yes, before or after the card', async ({
  page,
}) => {
  const sale = await offerOnly(183, { total: 20_000 });
  await openSale(page, sale);
  const account = await reachPayment(page);
  await sale.reprice(21_000);
  await button(page, 'Pay €200.00').click();

  const dialog = page.getByRole('dialog', { name: 'The price has gone up' });
  await expect(dialog).toContainText('was €200.00€210.00');
  await expectAccessible(page);
  expect(await bookingsOf(account)).toEqual([]);
  await button(dialog, 'Accept and pay €210.00').click();

  await expect(heading(cardSheet(page), '€210.00')).toBeVisible();
  await sale.reprice(21_100);
  await giveCard(page);
  await expect(dialog).toContainText('was €210.00€211.00');
  expect(await accountRecords(account)).toEqual([voidedFor('price_changed')]);

  await button(dialog, 'Accept and pay €211.00').click();
  await giveCard(page);
  await expect(confirmation(page)).toBeVisible();
  expect(await ledgerOf((await bookingsOf(account))[1].id)).toEqual([
    { amount: 21_100, currency: 'EUR', entries: BOOKED_ONCE.ledger },
  ]);
});

test('from 200.00: 202.01 and 190.00 ask, 202.00 does not, and sold out leads back', async ({
  page,
}) => {
  const sale = await offerOnly(184, { total: 20_000 });
  await openSale(page, sale);
  const account = await reachPayment(page);
  const payAt = async (total) => {
    await sale.reprice(total);
    await button(page, 'Pay €200.00').click();
  };

  for (const [total, words] of [
    [20_201, /gone up.*€202\.01/],
    [19_000, /gone down.*€190\.00/],
  ]) {
    await payAt(total);
    await expect(page.getByRole('dialog')).toContainText(words);
    await page.keyboard.press('Escape');
  }
  await payAt(20_200);
  await expect(button(cardSheet(page), 'Pay €202.00')).toBeVisible();
  await button(page, 'Close').click();
  await expect(page.getByText('Payment not finished')).toBeVisible();

  await sale.steerSeller({ mode: 'sold_out' });
  await button(page, 'Pay €202.00').click();
  await expect(page.getByRole('alert')).toContainText('sold out');
  await button(page, 'See other offers').click();
  await expect(heading(page, sale.hotel.name).first()).toBeVisible();
  await expect(button(page, /^Book /)).toHaveCount(0);
  expect(await accountRecords(account)).toEqual([
    { status: 'failed: abandoned', reservations: [], ledger: ['void'] },
  ]);
  await page.goto('/trips');
  await expect(heading(page, 'No trips yet')).toBeVisible();
});

test('a non-refundable yen offer is booked by keyboard alone, with pop-ups blocked', async ({
  page,
}) => {
  await page.addInitScript(() => (window.open = () => null));
  const terms = { currency: 'JPY', total: 10_000, dueAtHotel: 600, cancelUntil: null };
  await openSale(page, await offerOnly(185, terms));
  const account = await newAccount();
  await expect(button(page, /^Book /)).toBeEnabled();
  await button(page, /^Book /).press('Enter');
  await signIn(page, account);

  async function tabTo(target, typed) {
    const hasFocus = () => target.evaluate((node) => node.matches(':focus'));
    for (let tabs = 0; tabs < 15 && !(await hasFocus()); tabs += 1)
      await page.keyboard.press('Tab');
    await expect(target).toBeFocused();
    await page.keyboard.type(typed);
  }
  const pay = button(page, /^Pay .*¥9,400 · non-refundable$/);
  await tabTo(pay, '\n');
  await expect(field(page, 'First name')).toBeFocused();
  await expect(page.getByRole('alert')).toHaveCount(3);

  await tabTo(field(page, 'First name'), '美咲');
  await tabTo(field(page, 'Last name'), '田中');
  await tabTo(field(page, 'Phone'), '0081 90-1234-5678');
  await tabTo(pay, '\n');
  await cardSheetInView(page);
  await tabTo(field(cardSheet(page), 'Card number'), TEST_CARDS.approved.number);
  await tabTo(field(cardSheet(page), 'Expiry'), '1249');
  await tabTo(field(cardSheet(page), 'Security code'), '123\n');

  await expect(confirmation(page)).toBeVisible();
  const [booking] = await bookingsOf(account);
  expect(booking).toMatchObject({ guest_name: '美咲 田中', guest_phone: '+819012345678' });
  expect(await ledgerOf(booking.id)).toMatchObject([{ amount: 9400, currency: 'JPY' }]);
});
