import {
  button,
  cardSheetInView,
  confirmation,
  giveCard,
  openSale,
  payWith,
  reachPayment,
} from '../../tests/browser/support/booking.js';
import { offerOnly } from '../../tests/support/sales.js';

const OFFER = { room: 'Superior Queen', meal: 'breakfast', total: 486_00, dueAtHotel: 18_00 };

export async function checkout(page, shot) {
  const sale = await offerOnly(43, OFFER);
  await openSale(page, sale);
  await reachPayment(page);
  await shot('booking-guest');
  await page.getByText(sale.hotel.name).last().scrollIntoViewIfNeeded();
  await shot('booking');

  await sale.reprice(510_00);
  await button(page, /^Pay /).click();
  await shot('booking-price-change');
  await button(page, /^Accept/).click();
  await cardSheetInView(page);
  await shot('booking-card-sheet');
  await giveCard(page, 'declined');
  await page.getByText('Your card was declined').waitFor();
  await shot('booking-declined');
  await payWith(page);
  await confirmation(page).waitFor();
  await shot('confirmation');

  await button(page, 'View in Trips').click();
  await shot('trips');
  await page.getByTestId('trip').first().click();
  await shot('trip');
  await button(page, 'Cancel booking').click();
  await shot('trip-cancel');
  await button(page, 'Cancel and refund').click();
  await shot('trip-cancelled');
}

export async function slowSeller(page, shot) {
  const sale = await offerOnly(44, { currency: 'JPY', total: 1_284_000, cancelUntil: null });
  await sale.steerSeller({ call: 'book', mode: 'drop_reply' });
  await sale.steerSeller({ call: 'verify', mode: 'lag' });
  await openSale(page, sale);
  await reachPayment(page);
  await shot('booking-yen');
  await payWith(page);
  await page.getByText('Still confirming').first().waitFor();
  await shot('booking-still-confirming');
}

export async function handoff(page, shot) {
  await openSale(page, await offerOnly(45, OFFER, 'pillowpath'));
  await page.goto('/trips');
  await shot('trips-empty');
  await page.goBack();
  await Promise.all([page.waitForResponse('**/handoff'), button(page, /^Book /).click()]);
  await page.goto('/trips');
  await shot('trips-handoff');
}
