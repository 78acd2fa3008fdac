import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { newAccount } from '../support/accounts.js';
import {
  bookingCalls,
  passMinutes,
  removeAccounts,
  searchedOffer,
  settleAfter,
} from '../support/booking.js';
import { operatorCommand } from '../support/command.js';
import { GUEST, recordsOf, REFUNDED_ONCE } from '../support/sales.js';
import { call, sql } from '../support/stack.js';

const account = await newAccount();
const outputDirectory = mkdtempSync(join(tmpdir(), 'roomwren-'));
after(async () => {
  rmSync(outputDirectory, { recursive: true });
  await sql('delete from feedback where user_id = $1', [account.userId]);
  await removeAccounts(account);
});

const support = operatorCommand('support');

async function exported(...words) {
  assert.equal((await support(...words, '--csv', join(outputDirectory, 'out.csv'))).status, 0);
  const text = readFileSync(join(outputDirectory, 'out.csv'), 'utf8');
  assert.ok(text.startsWith('\uFEFF'));
  return parse(text, { bom: true, columns: true });
}

test('feedback stays text, in a terminal and in a spreadsheet', async () => {
  const messages = [
    '=SUM(1, 2) is my total',
    '  @first, "then"\n東京 🙂',
    'Clear \u001b[2J the screen',
  ];
  for (const message of messages) {
    await call(account.client, 'feedback', {
      body: { id: randomUUID(), category: 'bug', message },
    });
  }

  const rows = (await exported('feedback')).filter((row) => row.account === account.email);
  assert.deepEqual(
    rows.map((row) => row.message),
    [messages[2], '\'@first, "then"\n東京 🙂', "'=SUM(1, 2) is my total"],
  );
  assert.match((await support()).stdout, /message {3}Clear {2}\[2J the screen/);
  assert.equal(
    (await support('feedback', '--since', '2999-01-01')).stdout,
    'There is no feedback.\n',
  );
  assert.match((await support('feedback', '--since', 'May')).stderr, /YYYY-MM-DD/);
  assert.match((await support('feedback', '--csv', 'no/such/folder.csv')).stderr, /^Cannot write/);
});

test('flagged and stalled bookings are listed until they are dealt with', async () => {
  const [me, sale] = [bookingCalls(account.client), await searchedOffer(175)];
  await sale.steerSeller({ call: 'cancel', mode: 'refuse' });
  const flagged = await me.cancel(await me.checkOut(sale));
  await sale.steerGateway({ call: 'confirm', mode: 'fail' });
  const stalled = await me.checkOut(sale);
  async function listed() {
    const { stdout } = await support('bookings');
    return [flagged, stalled].map(({ id }) => stdout.includes(id));
  }
  assert.deepEqual(await listed(), [true, false]);

  const row = (await exported('bookings')).find(({ booking }) => booking === flagged.id);
  assert.match(row.problem, /the seller refused/);
  assert.deepEqual([row.charge, row.phone], ['EUR 175.01', `'${GUEST.phone}`]);

  await passMinutes(121, [stalled]);
  assert.equal((await support('resolve', flagged.id)).status, 0);
  assert.deepEqual(await listed(), [false, true]);
  assert.match((await support('resolve', 'nothing')).stderr, /^No flagged booking/);
});

test('once its seller relents, a refused cancellation goes through and is refunded', async () => {
  const [me, sale] = [bookingCalls(account.client), await searchedOffer(178)];
  await sale.steerSeller({ call: 'cancel', mode: 'refuse', times: 1 });
  const booking = await me.checkOut(sale);
  assert.match(
    (await support('retry-cancellation', booking.id)).stderr,
    /^No refused cancellation/,
  );

  await me.cancel(booking);
  await support('retry-cancellation', booking.id);
  await settleAfter(1, booking);
  assert.deepEqual(await recordsOf(booking), REFUNDED_ONCE);
});

test('a relative --csv path resolves against the directory in which npm was invoked', async () => {
  const body = { id: randomUUID(), category: 'idea', message: 'One row to export' };
  await call(account.client, 'feedback', { body });
  const runSupport = operatorCommand('support', { INIT_CWD: outputDirectory });
  await runSupport('feedback', '--csv', 'relative.csv');
  assert.ok(existsSync(join(outputDirectory, 'relative.csv')));
});
