import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { chance } from '../../../dev/sellers/chance.js';
import {
  cancelBooking,
  resumeBooking,
  settleBookings,
  startBooking,
} from '../../../supabase/functions/_shared/booking/bookings.js';
import { bookRequest, passMinutes } from '../../support/booking.js';
import { sampleHotel, SELLER } from '../../support/sales.js';
import { sql } from '../../support/stack.js';
import { stayIn } from '../../support/stays.js';
import { createWorld, FAULTS } from './chaos.js';

const SEED = Number(process.env.FAULT_SEED ?? 1);
const TRAVELLERS = 800;
const RATE_ID = 'fault-test';
const OUTSIDE_CALLS = [
  ...['createIntent', 'lookup', 'confirm', 'void', 'refund'].map((call) => `gateway.${call}`),
  ...['book', 'verify', 'cancel'].map((call) => `seller.${call}`),
  ...['open_booking', 'request_cancellation', 'lease_booking', 'save_booking_step'].map(
    (call) => `sql.${call}`,
  ),
];

const world = createWorld();
const hotel = await sampleHotel();
const stay = stayIn(160);
const bookingsMade = () => sql('select * from bookings where rate_id = $1', [RATE_ID]);
const users = await sql(
  'insert into auth.users (id) select gen_random_uuid() from generate_series(1, $1) returning id',
  [TRAVELLERS],
);

after(async () => {
  await sql('delete from bookings where rate_id = $1', [RATE_ID]);
  await sql('delete from auth.users where id = any ($1)', [users.map(({ id }) => id)]);
});

function diceFor(player) {
  let throws = 0;
  const roll = () => chance(SEED, player, throws++);
  const odds = (share) => roll() < share;
  const pick = (options) => options[Math.floor(roll() * options.length)];
  const fault = (call) => odds(call.startsWith('sql') ? 0.06 : 0.3) && pick(FAULTS);
  return { odds, pick, fault };
}

/** One traveller tries for one stay: impatiently, on a bad line, and perhaps thinking again. */
async function travel({ id: authUid }, number) {
  const { odds, pick, fault } = diceFor(number);
  const caller = { id: `user:${authUid}`, authUid };
  const offer = {
    total: 10_000 + number,
    dueAtHotel: pick([0, 600]),
    currency: pick(['EUR', 'JPY', 'KWD']),
    cancelUntil: `${stay.checkIn}T00:00:00Z`,
  };
  const token = JSON.stringify({
    refusal: odds(0.12) && pick(['sold_out', 'price_changed', 'other']),
    keepsRoom: odds(0.2),
    lags: odds(0.3),
  });
  const mine = () =>
    sql('select bookings.* from bookings join users on users.id = user_id where auth_uid = $1', [
      authUid,
    ]);

  async function ask(act, request) {
    const once = () => world.attempt(fault, (ports) => act(ports, caller, request));
    const replies = await Promise.all(odds(0.25) ? [once(), once()] : [once()]);
    if (odds(0.7)) await passMinutes(1, await mine());
    const reply = replies.find(Boolean);
    const isAnswered = reply?.sheetUrl || reply?.booking.settled;
    return isAnswered || odds(0.2) ? reply : ask(act, request);
  }

  async function checkOut() {
    const sellerRate = { token, hotelId: hotel.id, stay };
    const quote = { rateId: RATE_ID, sourceId: SELLER, offer, sellerRate, lifetimeMs: 900_000 };
    const request = bookRequest(await world.soundPorts.rpc('save_quote', { caller, quote }));
    const { booking, sheetUrl } = (await ask(startBooking, request)) ?? {};
    if (!sheetUrl) return;
    const card = odds(0.75) ? 'approved' : pick(['declined', 'uncapturable', null]);
    const giveCard = () => card && world.ledger.presentCard(sheetUrl.split('/').pop(), card);
    if (odds(0.95)) giveCard();
    if (odds(0.92)) await ask(resumeBooking, { bookingId: booking.id, sheetClosed: true });
    giveCard();
  }

  await checkOut();
  if ((await mine())[0]?.status === 'pending' && odds(0.5)) {
    await checkOut().catch((error) => assert.equal(error.code, 'booking_in_progress'));
  }
  const confirmed = (await mine()).find(({ status }) => status === 'confirmed');
  if (confirmed && odds(0.6)) await ask(cancelBooking, { bookingId: confirmed.id });
  if (odds(0.1)) await passMinutes(15, await mine());
  if (odds(0.1)) await sql('delete from auth.users where id = $1', [authUid]);
}

async function settleAfterMinutes(minutes, fault) {
  await passMinutes(minutes, await bookingsMade());
  let report;
  do report = await world.attempt(fault, settleBookings);
  while (report?.attempted > 0);
}

/** What a booking's reservation and ledger entries must be, once all has settled. */
function assertSettled(booking, payments) {
  const { id, status, offer, needs_support: flag } = booking;
  const reservation = world.reservations.get(id);
  const entries = payments.flatMap((payment) => payment.entries).join(' ');
  const seen = JSON.stringify({ booking, reservation, payments }, null, 2);

  assert.ok(booking.due_at === null && payments.length <= 1, seen);
  for (const { amount, currency } of payments) {
    assert.deepEqual([amount, currency], [offer.total - offer.dueAtHotel, offer.currency], seen);
  }
  if (status === 'failed') {
    assert.ok(['', 'void', 'decline', 'hold void'].includes(entries), seen);
    assert.equal(reservation?.status === 'confirmed', flag === 'reservation_not_undone', seen);
  } else {
    const due = { confirmed: 'hold capture', cancelled: 'hold capture refund' }[status];
    assert.deepEqual(
      [entries, reservation.status, reservation.total, reservation.confirmationCode],
      [due, status, offer.total, booking.confirmation_code],
      seen,
    );
  }
  if (flag) assert.ok(reservation.keepsRoom, seen);
}

test('through faults at every call, money and rooms end up agreeing', async (t) => {
  await Promise.all(users.map(travel));
  const { fault } = diceFor(TRAVELLERS);
  await settleAfterMinutes(1, fault);
  world.lookupsLag = false;
  for (let round = 0; round < 3; round += 1) await settleAfterMinutes(5, fault);
  for (let round = 0; round < 3; round += 1) await settleAfterMinutes(31, () => null);

  const bookings = await bookingsMade();
  const payments = world.ledger.all();
  assert.deepEqual(world.bugs, []);
  for (const booking of bookings) {
    assertSettled(
      booking,
      payments.filter((it) => it.idempotencyKey.startsWith(booking.id)),
    );
  }
  // Each traveller's total is their own.
  const rooms = bookings
    .filter(({ status }) => status !== 'failed')
    .map(({ offer }) => offer.total);
  assert.equal(new Set(rooms).size, rooms.length, 'somebody was booked twice');

  const tally = {};
  for (const { status, failure, needs_support: flag } of bookings) {
    const ending = flag ?? failure ?? status;
    tally[ending] = (tally[ending] ?? 0) + 1;
  }
  t.diagnostic(`${bookings.length} bookings: ${JSON.stringify(tally)}`);
  assert.ok(bookings.length >= 500 && tally.confirmed >= 100 && tally.cancelled >= 100);
  assert.ok(tally.no_answer && tally.reservation_not_undone && tally.cancellation_refused);
  const pairs = OUTSIDE_CALLS.flatMap((call) => FAULTS.map((kind) => `${call}: ${kind}`));
  assert.deepEqual(
    pairs.filter((pair) => !world.suffered.has(pair)),
    [],
  );
});
