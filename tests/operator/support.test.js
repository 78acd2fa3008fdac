import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { ROOT } from '../../scripts/lib/settings.js';
import { newAccount } from '../support/accounts.js';
import {
  bookingCalls,
  GUEST,
  passMinutes,
  removeAccounts,
  searchedOffer,
} from '../support/booking.js';
import { call, sql, stack } from '../support/stack.js';

const account = await newAccount();
const folder = mkdtempSync(join(tmpdir(), 'roomwren-'));
after(async () => {
  rmSync(folder, { recursive: true });
  await sql('delete from feedback where user_id = $1', [account.userId]);
  await removeAccounts(account);
});

const support = (...words) =>
  spawnSync('node', [`${ROOT}scripts/support/index.js`, ...words], {
    encoding: 'utf8',
    env: { ...process.env, SUPABASE_DB_URL: stack.databaseUrl },
  });

function exported(...words) {
  assert.equal(support(...words, '--csv', join(folder, 'out.csv')).status, 0);
  const text = readFileSync(join(folder, 'out.csv'), 'utf8');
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

  const rows = exported('feedback').filter((row) => row.account === account.email);
  assert.deepEqual(
    rows.map((row) => row.message),
    [messages[2], '\'@first, "then"\n東京 🙂', "'=SUM(1, 2) is my total"],
  );
  assert.match(support().stdout, /message {3}Clear {2}\[2J the screen/);
  assert.equal(support('feedback', '--since', '2999-01-01').stdout, 'There is no feedback.\n');
  assert.match(support('feedback', '--since', 'May').stderr, /YYYY-MM-DD/);
  assert.match(support('feedback', '--csv', 'no/such/folder.csv').stderr, /^Cannot write/);
});

test('flagged and stalled bookings are listed until they are dealt with', async () => {
  const [me, sale] = [bookingCalls(account.client), await searchedOffer(175)];
  await sale.steerSeller({ call: 'cancel', mode: 'refuse' });
  const flagged = await me.cancel(await me.checkOut(sale));
  await sale.steerGateway({ call: 'confirm', mode: 'fail' });
  const stalled = await me.checkOut(sale);
  const listed = () => [flagged, stalled].map(({ id }) => support('bookings').stdout.includes(id));
  assert.deepEqual(listed(), [true, false]);

  const row = exported('bookings').find(({ booking }) => booking === flagged.id);
  assert.match(row.problem, /the seller refused/);
  assert.deepEqual([row.charge, row.phone], ['EUR 175.01', `'${GUEST.phone}`]);

  await passMinutes(121, [stalled]);
  assert.equal(support('resolve', flagged.id).status, 0);
  assert.deepEqual(listed(), [false, true]);
  assert.match(support('resolve', 'nothing').stderr, /^No flagged booking/);
});
