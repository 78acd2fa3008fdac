import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { emptyProfile } from '@roomwren/rules/profile';
import { newAccount } from '../../support/accounts.js';
import { bookingCalls, removeAccounts, searchedOffer, settleAfter } from '../../support/booking.js';
import { BOOKED_ONCE, recordsOf, REFUNDED_ONCE, voidedFor } from '../../support/sales.js';
import { call, newClient, sql } from '../../support/stack.js';

const PERSONAL_TABLES = [
  'auth.users',
  ...['users', 'preference_profiles', 'bookings', 'quotes', 'handoffs', 'feedback'],
];
const [{ everyTable }] = await sql(
  `select array_agg(format('%I.%I', schemaname, tablename)) as "everyTable" from pg_tables
   where schemaname not in ('pg_catalog', 'information_schema')`,
);
const [{ start }] = await sql('select pg_current_xact_id()::xid as start');

/** Those of the tables that hold any of the texts. Rows older than the person are not read. */
async function holding(texts, tables) {
  const pattern = texts.join('|');
  const holds = await Promise.all(
    tables.map((name) =>
      sql(`select from ${name} held where age(xmin) <= (select age($2::xid)) and held::text ~ $1`, [
        pattern,
        start,
      ]),
    ),
  );
  return tables.filter((_, at) => holds[at].length > 0);
}

test('a deleted account leaves no trace of the person, and its money still settles', async (t) => {
  const [person, bystander] = [await newAccount(), await newAccount()];
  const [{ auth_uid: authUid }] = await sql('select * from users where id = $1', [person.userId]);
  const me = bookingCalls(person.client);
  const guest = {
    firstName: 'Xanthippe',
    lastName: 'Quillfeather',
    email: person.email,
    phone: '+33698765432',
  };
  const details = { guest, specialRequest: 'A cot for Barnabyx', memberNumber: 'MX90817263' };
  const traces = [
    ...['Xanthippe', 'Quillfeather', '33698765432', 'Barnabyx', details.memberNumber],
    ...[person.email, person.userId, authUid],
  ];

  const profile = { ...emptyProfile('EUR'), memberNumbers: { 'all-accor': details.memberNumber } };
  await person.client.rpc('save_profile', { profile }).throwOnError();
  const notes = [randomUUID(), randomUUID()];
  for (const [at, client] of [person.client, newClient()].entries()) {
    const body = {
      id: notes[at],
      category: 'idea',
      message: 'More hotels',
      replyEmail: person.email,
    };
    await call(client, 'feedback', { body });
  }

  const sale = await searchedOffer(166);
  t.after(async () => {
    await sql('delete from feedback where id = any ($1)', [notes]);
    await sql('delete from handoffs where rate_id = $1', [sale.rateId]);
    await sql('delete from bookings where rate_id = $1', [sale.rateId]);
    await removeAccounts(bystander);
  });
  await me.handOff(sale.rateId);
  const theirs = await bookingCalls(bystander.client).checkOut(sale);
  const confirmed = await me.checkOut(sale, details);
  await sale.steerGateway({ call: 'refund', mode: 'fail' });
  const refunding = await me.cancel(await me.checkOut(sale, details));
  const held = await me.giveCard(sale, details);

  assert.deepEqual(await holding(traces, PERSONAL_TABLES), PERSONAL_TABLES);
  await person.client.rpc('delete_my_account').throwOnError();

  assert.deepEqual(await holding(traces, everyTable), []);
  assert.equal((await sql('select from feedback where id = any ($1)', [notes])).length, 2);
  assert.equal((await sql('select from handoffs where rate_id = $1', [sale.rateId])).length, 1);
  assert.deepEqual(await bookingCalls(bystander.client).resume(theirs), theirs);
  await assert.rejects(me.recheck(sale.rateId), { status: 401 });
  assert.ok((await newClient().auth.signInWithPassword(person)).error);

  await sale.steerGateway();
  await settleAfter(1, refunding, held);
  assert.deepEqual(await Promise.all([confirmed, refunding, held].map(recordsOf)), [
    BOOKED_ONCE,
    REFUNDED_ONCE,
    voidedFor('abandoned'),
  ]);
});
