import { newAccount } from '../support/accounts.js';
import { BOOKED_ONCE, offerOnly, voidedFor } from '../support/sales.js';
import { sql } from '../support/stack.js';
import { signIn } from './support/account.js';
import {
  accountRecords,
  button,
  cardSheet,
  confirmation,
  field,
  giveCard,
  heading,
  openSale,
  payWith,
  reachPayment,
} from './support/booking.js';
import { expect, expectAccessible, test } from './support/test.js';

const BOOK = '**/functions/v1/book';

/** Lets each call to `book` reach the server, and loses its reply. */
const loseReplies = (page) =>
  page.route(BOOK, async (route) => {
    const saved = await page.evaluate(() => localStorage.getItem('roomwren.checkout'));
    expect(saved, 'the key is saved before any call').toContain('idempotencyKey');
    await route.fetch();
    await route.abort();
  });

async function restart(page) {
  await page.goto('about:blank');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.goto('/');
}

test('lost replies and restarts, before and after the card, end in one booking', async ({
  page,
}) => {
  await openSale(page, await offerOnly(190));
  const account = await reachPayment(page);
  await loseReplies(page);
  await button(page, /^Pay /).click();
  await expect(heading(page, 'Still confirming')).toBeVisible();
  await expectAccessible(page);

  await restart(page);
  await expect(heading(page, 'Finish your booking')).toBeVisible();
  await button(page, /^Pay /).click();
  await expect(field(cardSheet(page), 'Card number')).toBeVisible();
  await loseReplies(page);
  await giveCard(page);
  await expect(heading(page, 'Still confirming')).toBeVisible();

  await restart(page);
  await expect(confirmation(page)).toBeVisible();
  expect(await accountRecords(account)).toEqual([BOOKED_ONCE]);
});

test('an offer selected during an unresolved attempt replaces it once it is known to be unpaid', async ({
  page,
}) => {
  const sale = await offerOnly(193);
  const offers = [
    { room: 'Standard Twin', total: 200_00 },
    { room: 'Junior Suite', total: 500_00 },
  ];
  await sale.steerSeller({ offers });
  await openSale(page, sale);
  await reachPayment(page, /^Book Standard Twin/);
  await loseReplies(page);
  await button(page, /^Pay /).click();
  await expect(heading(page, 'Still confirming')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, /^Book Junior Suite/).click();
  await expect(page.getByText('Your earlier booking here comes first')).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });

  await expect(button(page, /^Pay €500.00/)).toBeVisible();
});

test('a silent gateway, a refusal and a silent seller each have a way on', async ({ page }) => {
  const sale = await offerOnly(191);
  await sale.steerGateway({ call: 'createIntent', mode: 'fail' });
  await sale.steerSeller({ call: 'book', mode: 'refuse' });
  await openSale(page, sale);
  const account = await reachPayment(page);
  await button(page, /^Pay /).click();
  await expect(heading(page, "We can't take cards just now")).toBeVisible();
  expect(await accountRecords(account)).toMatchObject([{ status: 'pending' }]);

  await sale.steerGateway();
  await button(page, 'Retry').click();
  await payWith(page);
  await expect(page.getByRole('alert')).toContainText('turned this booking down');

  await sale.steerSeller({ call: 'book', mode: 'drop_reply' });
  await sale.steerSeller({ call: 'verify', mode: 'lag' });
  await payWith(page);
  await expect(heading(page, 'Still confirming')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /^Book /).click();
  await expect(heading(page, 'Still confirming')).toBeVisible();

  await button(page, 'Follow it in Trips').click();
  await expect(page.getByTestId('trip')).toHaveText([/Confirming/]);
  await sale.steerSeller({ call: 'verify', mode: null });
  await expect(page.getByTestId('trip')).toHaveText([/Confirmed/]);
  expect(await accountRecords(account)).toEqual([voidedFor('refused'), BOOKED_ONCE]);
});

test('a sign-in that was ended elsewhere is asked for again, and returns to the offer', async ({
  page,
}) => {
  await openSale(page, await offerOnly(192));
  const account = await reachPayment(page);
  await sql('delete from auth.users where email = $1', [account.email]);
  await button(page, /^Pay /).click();
  await button(page, 'Sign in again').click();
  await signIn(page, await newAccount());
  await expect(button(page, 'Pay €192.01')).toBeVisible();
  await expect(field(page, 'Last name')).toHaveValue('');
});
