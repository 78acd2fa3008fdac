import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { newAccount } from '../../support/accounts.js';
import { bookingCalls, bookRequest, removeAccounts, searchedOffer } from '../../support/booking.js';
import { ledgerOf } from '../../support/gateway.js';
import { BOOKED_ONCE, recordsOf } from '../../support/sales.js';
import { call, newClient, sql } from '../../support/stack.js';

const NOT_ALLOWED = '42501';

const [owner, other] = [await newAccount(), await newAccount()];
const guestClient = newClient();
const [mine, theirs, guest] = [owner.client, other.client, guestClient].map(bookingCalls);
const sale = await searchedOffer(162);
const booking = await mine.checkOut(sale);
const handoff = await mine.handOff(sale.rateId);
after(() => removeAccounts(owner, other));

const idsIn = async (client, table) => (await client.from(table).select('id')).data ?? [];

test('a guest can neither quote, book nor cancel, and only the schedule settles', async () => {
  const refused = { status: 401, code: 'sign_in_required' };
  await assert.rejects(guest.recheck(sale.rateId), refused);
  await assert.rejects(guest.book(bookRequest(await mine.recheck(sale.rateId))), refused);
  await assert.rejects(guest.resume(booking), refused);
  await assert.rejects(guest.cancel(booking), refused);
  for (const headers of [{}, { 'x-settle-secret': 'wrong' }]) {
    assert.equal((await call(owner.client, 'settle', { headers })).status, 401);
  }
});

test("another account cannot use the owner's quote, key or booking", async () => {
  const [used] = await sql(
    'select quote_id as "quoteId", idempotency_key as "idempotencyKey" from bookings where id = $1',
    [booking.id],
  );
  await assert.rejects(theirs.book(bookRequest(await mine.recheck(sale.rateId))), { status: 410 });
  await assert.rejects(theirs.book(bookRequest(used, used)), { status: 410 });
  await assert.rejects(theirs.resume(booking, { sheetClosed: true }), { status: 404 });
  await assert.rejects(theirs.cancel(booking), { status: 404 });
  assert.deepEqual(await recordsOf(booking), BOOKED_ONCE);
});

test('only the owner reads a booking or a hand-off, and never its internals', async () => {
  const rows = { bookings: booking, booking_details: booking, handoffs: handoff };
  for (const [table, { id }] of Object.entries(rows)) {
    assert.deepEqual(await idsIn(owner.client, table), [{ id }]);
    assert.deepEqual(await idsIn(other.client, table), []);
    assert.deepEqual(await idsIn(guestClient, table), []);
  }
  assert.deepEqual((await other.client.rpc('my_trips')).data, { bookings: [], handoffs: [] });

  for (const column of ['seller_rate', 'sheet_url', 'payment_intent_id', 'lease_token']) {
    assert.equal((await owner.client.from('bookings').select(column)).error?.code, NOT_ALLOWED);
  }
  assert.deepEqual(await idsIn(owner.client, 'quotes'), []);
  const seen = [await mine.recheck(sale.rateId), (await owner.client.rpc('my_trips')).data];
  assert.doesNotMatch(JSON.stringify(seen), /"token"/);
});

test('nobody writes to the tables', async () => {
  const changes = {
    bookings: { status: 'cancelled' },
    booking_details: { amount: 1 },
    quotes: { offer: {} },
    handoffs: { user_id: other.userId },
  };
  for (const client of [owner.client, other.client, guestClient]) {
    for (const [table, change] of Object.entries(changes)) {
      for (const write of [
        client.from(table).insert(change),
        client.from(table).update(change).not('id', 'is', null),
        client.from(table).delete().not('id', 'is', null),
      ]) {
        assert.equal((await write).error?.code, NOT_ALLOWED, table);
      }
    }
  }
});

test("no client may call the SQL functions that act on a named caller or a worker's word", async () => {
  const open = await sql(
    `select rolname || ' ' || proname as grant from pg_proc, pg_roles
     where pronamespace = 'public'::regnamespace and prosrc ~ 'bookings|quotes|handoffs|auth.users|recheck'
       and rolname in ('anon', 'authenticated') and has_function_privilege(rolname, pg_proc.oid, 'execute')
     order by 1`,
  );
  assert.deepEqual(
    open.map((row) => row.grant),
    ['claim_handoffs', 'delete_my_account', 'my_trips'].map((name) => `authenticated ${name}`),
  );
  const { error } = await owner.client.rpc('lease_booking', { booking_id: booking.id });
  assert.equal(error?.code, NOT_ALLOWED);
});

test('an amount, a status or a claim of payment in a request counts for nothing', async () => {
  const claims = { amount: 1, total: 1, currency: 'IDR', status: 'confirmed', paid: true };
  const started = await theirs.book(bookRequest(await theirs.recheck(sale.rateId), claims));
  assert.equal((await theirs.resume(started.booking, claims)).status, 'pending');
  assert.deepEqual(await ledgerOf(started.booking.id), [
    { amount: sale.amount, currency: 'EUR', entries: [] },
  ]);
});

test("a guest's hand-off is stored once and joins one account, and no other can take it", async () => {
  const id = randomUUID();
  await guest.handOff(sale.rateId, id);
  await guest.handOff(sale.rateId, id);
  await owner.client.rpc('claim_handoffs', { ids: [id] });
  await other.client.rpc('claim_handoffs', { ids: [id] });
  await theirs.handOff(sale.rateId, id);

  assert.deepEqual(
    await sql("select user_id, stay, offer -> 'total' as total from handoffs where id = $1", [id]),
    [{ user_id: owner.userId, stay: sale.stay, total: sale.amount }],
  );
});
