import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { newAccount } from '../../support/accounts.js';
import {
  bookingCalls,
  bookRequest,
  removeAccounts,
  searchedOffer,
  settleAfter,
} from '../../support/booking.js';
import { ledgerOf, presentCard } from '../../support/gateway.js';
import { BOOKED_ONCE, GUEST, recordsOf, voidedFor } from '../../support/sales.js';
import { reservations } from '../../support/sellers.js';
import { sql } from '../../support/stack.js';

const accounts = [];
after(() => removeAccounts(...accounts));

async function traveller() {
  accounts.push(await newAccount());
  return bookingCalls(accounts.at(-1).client);
}

test('the guest, the request and the member number reach the seller', async () => {
  const [me, sale] = [await traveller(), await searchedOffer(140)];
  const booking = await me.checkOut(sale, {
    guest: { ...GUEST, firstName: ' 美咲 ', phone: '+33 (0)6 12 34 56 78' },
    specialRequest: '<b>Room 501</b>, "please" 🙏',
    memberNumber: '1234 5678',
  });

  const made = (await reservations()).find(({ bookingId }) => bookingId === booking.id);
  const [programme] = await sql('select id from loyalty_programs where $1 = any (chain_codes)', [
    sale.hotel.chainCode,
  ]);
  assert.deepEqual(made.guest, { ...GUEST, firstName: '美咲' });
  assert.equal(made.specialRequest, '<b>Room 501</b>, "please" 🙏');
  assert.deepEqual(made.membership, { programId: programme.id, number: '12345678' });
  assert.deepEqual([made.checkIn, made.checkOut], [sale.stay.checkIn, sale.stay.checkOut]);
  assert.equal(booking.confirmationCode, made.confirmationCode);
  assert.deepEqual(await recordsOf(booking), BOOKED_ONCE);
});

test('of JPY 10,000 with 600 due at the hotel, the gateway is asked for 9400', async () => {
  const sale = await searchedOffer(141, { currency: 'JPY', total: 10_000, dueAtHotel: 600 });
  const booking = await (await traveller()).checkOut(sale);
  assert.deepEqual(await ledgerOf(booking.id), [
    { amount: 9400, currency: 'JPY', entries: ['hold', 'capture'] },
  ]);
});

test('a room that has sold out gets no quote', async () => {
  const [me, sale] = [await traveller(), await searchedOffer(142)];
  await sale.steerSeller({ mode: 'sold_out' });
  await assert.rejects(me.recheck(sale.rateId), { status: 409, code: 'sold_out' });
  await sale.steerSeller({ mode: 'rubbish' });
  await assert.rejects(me.recheck(sale.rateId), { status: 502, code: 'seller_unavailable' });
  await assert.rejects(me.recheck('no such rate'), { status: 410, code: 'rate_gone' });
});

test('taps at once, and retries after a lost reply, make one reservation and one charge', async () => {
  const [me, sale] = [await traveller(), await searchedOffer(143)];
  const quote = await me.recheck(sale.rateId);
  const request = bookRequest(quote);
  const taps = () => Promise.all([request, request, bookRequest(quote)].map(me.book));

  const started = await Promise.all([request, request].map(me.book));
  await presentCard(started.find((reply) => reply.sheetUrl).sheetUrl);
  await taps();
  const [first, ...repeats] = await taps();

  for (const repeat of repeats) assert.deepEqual(repeat, first);
  assert.deepEqual(await recordsOf(first.booking), BOOKED_ONCE);
  const withOtherQuote = { ...request, quoteId: (await me.recheck(sale.rateId)).quoteId };
  await assert.rejects(me.book(withOtherQuote), { code: 'key_reused' });
});

test('a seller that books and goes silent is asked what happened, and never books twice', async () => {
  const [me, sale] = [await traveller(), await searchedOffer(144)];
  await sale.steerSeller({ call: 'book', mode: 'drop_reply' });
  await sale.steerSeller({ call: 'verify', mode: 'lag', times: 3 });

  const booking = await me.checkOut(sale);
  assert.deepEqual([booking.status, booking.confirmationCode], ['pending', null]);
  const secondTry = bookRequest(await me.recheck(sale.rateId));
  await assert.rejects(me.book(secondTry), { status: 409, code: 'booking_in_progress' });
  await settleAfter(29, booking);
  assert.equal((await recordsOf(booking)).status, 'pending');

  assert.equal((await me.resume(booking)).status, 'confirmed');
  await assert.rejects(me.book(secondTry), { code: 'booking_in_progress' });
  assert.deepEqual(await recordsOf(booking), BOOKED_ONCE);
});

test('"not found" becomes final after the cut-off, and the hold is voided', async () => {
  const [me, sale] = [await traveller(), await searchedOffer(145)];
  await sale.steerSeller({ call: 'book', mode: 'drop' });
  const booking = await me.checkOut(sale);
  await settleAfter(31, booking);
  assert.deepEqual(await recordsOf(booking), voidedFor('no_answer'));
});

test('a declined card fails the booking, and the quote can then take another', async () => {
  const [me, sale] = [await traveller(), await searchedOffer(146)];
  const quote = await me.recheck(sale.rateId);
  const payWith = async (card) => {
    const { booking, sheetUrl } = await me.book(bookRequest(quote));
    await presentCard(sheetUrl, card);
    return recordsOf(await me.resume(booking));
  };
  const declined = { status: 'failed: declined', reservations: [], ledger: ['decline'] };
  assert.deepEqual(await payWith('declined'), declined);
  assert.deepEqual(await payWith('approved'), BOOKED_ONCE);
});

for (const [failure, rule] of Object.entries({
  price_changed: { priceFactor: 1.005 },
  sold_out: { mode: 'sold_out' },
  refused: { mode: 'refuse' },
})) {
  test(`the hold is voided when the seller answers: ${failure}`, async () => {
    const [me, sale] = [await traveller(), await searchedOffer(147)];
    const booking = await me.giveCard(sale);
    await sale.steerSeller(rule);
    assert.deepEqual(await recordsOf(await me.resume(booking)), voidedFor(failure));
  });
}

for (const claims of [{ amount: 1 }, { currency: 'IDR' }]) {
  test(`a hold with another ${Object.keys(claims)} books nothing`, async () => {
    const [me, sale] = [await traveller(), await searchedOffer(148)];
    await sale.steerGateway({ call: 'lookup', claims });
    assert.deepEqual(await recordsOf(await me.checkOut(sale)), voidedFor('payment_failed'));
  });
}

test('while the gateway is unreachable the booking stays pending, and a retry finishes it', async () => {
  const [me, sale] = [await traveller(), await searchedOffer(149)];
  const request = bookRequest(await me.recheck(sale.rateId));
  await sale.steerGateway({ call: 'createIntent', mode: 'lose_reply' });
  const { booking, sheetUrl } = await me.book(request);
  assert.deepEqual([booking.status, sheetUrl], ['pending', null]);

  await sale.steerGateway({ call: 'confirm', mode: 'lose_reply' });
  await presentCard((await me.book(request)).sheetUrl);
  assert.equal((await me.resume(booking)).status, 'pending');

  await sale.steerGateway();
  assert.deepEqual(await recordsOf(await me.resume(booking)), BOOKED_ONCE);
  assert.equal((await ledgerOf(booking.id)).length, 1);
});

test('where the money cannot be taken, the room is given back or support is told', async () => {
  const [me, sale] = [await traveller(), await searchedOffer(150)];
  const failed = voidedFor('payment_failed');
  const undone = await me.checkOut(sale, { card: 'uncapturable' });
  assert.deepEqual(await recordsOf(undone), { ...failed, reservations: ['cancelled'] });
  assert.deepEqual([undone.needsSupport, undone.confirmationCode], [null, null]);

  await sale.steerSeller({ call: 'cancel', mode: 'refuse' });
  const stuck = await me.checkOut(sale, { card: 'uncapturable' });
  assert.deepEqual(await recordsOf(stuck), { ...failed, reservations: ['confirmed'] });
  assert.equal(stuck.needsSupport, 'reservation_not_undone');
});

test('a sheet that was closed, replaced or forgotten takes no card afterwards', async () => {
  const [me, sale] = [await traveller(), await searchedOffer(151)];
  const open = async () => me.book(bookRequest(await me.recheck(sale.rateId)));
  const closed = await open();
  await me.resume(closed.booking, { sheetClosed: true });
  const [replaced, forgotten] = [await open(), await open()];
  await settleAfter(16, forgotten.booking);

  const abandoned = { status: 'failed: abandoned', reservations: [], ledger: ['void'] };
  for (const { booking, sheetUrl } of [closed, replaced, forgotten]) {
    await presentCard(sheetUrl);
    assert.deepEqual(await recordsOf(booking), abandoned);
  }
  assert.deepEqual((await accounts.at(-1).client.rpc('my_trips')).data.bookings, []);
});

test('settle finishes a paid booking while its quote is live, and voids an older hold', async () => {
  const sale = await searchedOffer(152);
  const prompt = await (await traveller()).giveCard(sale);
  await settleAfter(1, prompt);
  assert.deepEqual(await recordsOf(prompt), BOOKED_ONCE);

  const late = await (await traveller()).giveCard(sale);
  await settleAfter(16, late);
  assert.deepEqual(await recordsOf(late), voidedFor('expired'));
});

test('an expired quote cannot be booked', async () => {
  const [me, sale] = [await traveller(), await searchedOffer(153)];
  const quote = await me.recheck(sale.rateId);
  await sql('update quotes set expires_at = now() where id = $1', [quote.quoteId]);
  await assert.rejects(me.book(bookRequest(quote)), { status: 410, code: 'quote_expired' });
});
