import { stayParams } from '@roomwren/rules/searchLink';
import { TEST_CARDS } from '../../../dev/gateway/cards.js';
import { newAccount } from '../../support/accounts.js';
import { GUEST, recordsOf } from '../../support/sales.js';
import { sql } from '../../support/stack.js';
import { signIn } from './account.js';
import { expect, startWithProfile } from './test.js';

export const button = (page, name) => page.getByRole('button', { name });
export const heading = (page, name) => page.getByRole('heading', { name });
export const field = (page, name) => page.getByRole('textbox', { name });
export const confirmation = (page) => heading(page, "You're going to Paris");
export const cardSheet = (page) => page.getByTitle('Secure card form').contentFrame();

/** Waits until the card sheet has finished sliding in. */
export const cardSheetInView = (page) =>
  expect(cardSheet(page).owner()).toBeInViewport({ ratio: 1 });

/** Opens the hotel page of a sale from `offerOnly`. */
export async function openSale(page, { hotel, stay }, answers) {
  await startWithProfile(page, answers);
  await page.goto(`/hotel/${hotel.id}?${new URLSearchParams(stayParams(stay))}`);
}

/** Presses the button matching `bookButtonName` as a guest, signs in to a new account and fills the guest form. */
export async function reachPayment(page, bookButtonName = /^Book /) {
  const account = await newAccount();
  await button(page, bookButtonName).click();
  // The screen checks the price as it opens, and a test changes it only after that.
  await Promise.all([page.waitForResponse('**/functions/v1/recheck'), signIn(page, account)]);
  await field(page, 'First name').fill(GUEST.firstName);
  await field(page, 'Last name').fill(GUEST.lastName);
  await field(page, 'Phone').fill(GUEST.phone);
  return account;
}

/** Types one of the test cards into the open sheet, and submits it. */
export async function giveCard(page, kind = 'approved') {
  const sheet = cardSheet(page);
  await cardSheetInView(page);
  await field(sheet, 'Card number').fill(TEST_CARDS[kind].number);
  await field(sheet, 'Expiry').fill('12/49');
  await field(sheet, 'Security code').fill('123');
  await button(sheet, /^Pay /).click();
}

/** Presses Pay, and gives a card. */
export async function payWith(page, kind) {
  await button(page, /^Pay /).click();
  await giveCard(page, kind);
}

/** An account's rows in `bookings`, oldest first. */
export const bookingsOf = ({ userId }) =>
  sql('select * from bookings where user_id = $1 order by created_at', [userId]);

/** How each of an account's bookings stands in the database, at the seller and in the ledger. */
export const accountRecords = async (account) =>
  Promise.all((await bookingsOf(account)).map(recordsOf));
