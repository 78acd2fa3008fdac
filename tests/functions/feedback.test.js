import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { newAccount } from '../support/accounts.js';
import { call, newClient, sql, stack } from '../support/stack.js';

const note = (changes) => ({
  id: randomUUID(),
  category: 'idea',
  message: 'Add a dark map.',
  ...changes,
});
const send = (body, client = newClient()) => call(client, 'feedback', { body });
const stored = ({ id }) => sql('select * from feedback where id = $1', [id]);

test('10 and 2,000 characters are stored as typed; 9 and 2,001 are refused', async () => {
  for (const message of ['<b>🛏🐦</b>!', `=1+1\n'; --${'🐦'.repeat(1989)} `]) {
    const sent = note({ message });
    assert.equal((await send(sent)).status, 200);
    assert.equal((await stored(sent))[0].message, message);
  }
  for (const [length, complaint] of [
    [9, /at least 10/],
    [2001, /2,000/],
  ]) {
    const sent = note({ message: '🐦'.repeat(length) });
    const { status, body } = await send(sent);
    assert.equal(status, 400);
    assert.match(body.error.message, complaint);
    assert.deepEqual(await stored(sent), []);
  }
});

test('a message is stored once however often it is sent, under its verified sender', async () => {
  const { client, userId } = await newAccount();
  const sent = note({ replyEmail: " o'neill@example.com " });
  await Promise.all([send(sent, client), send(sent, client)]);
  await send({ ...sent, message: 'Overwritten by a stranger' });
  const rows = await stored(sent);
  assert.deepEqual(
    rows.map((row) => [row.user_id, row.message, row.reply_email]),
    [[userId, sent.message, "o'neill@example.com"]],
  );
});

test('a caller may send 10 messages an hour, and more once the hour has passed', async () => {
  const client = newClient();
  const replies = await Promise.all(Array.from({ length: 11 }, () => send(note(), client)));
  assert.deepEqual(
    replies.filter(({ status }) => status !== 200),
    [
      {
        status: 429,
        body: {
          error: {
            code: 'rate_limited',
            message: 'The limit is 10 messages per hour. Please try again later.',
          },
        },
      },
    ],
  );
  await sql("update private.rate_counts set resets_at = now() where action = 'feedback'");
  assert.equal((await send(note(), client)).status, 200);
});

test('new install ids do not lift the ceiling on one network address', async () => {
  const address = randomUUID();
  const statuses = [];
  for (let sent = 0; sent < 101; sent += 1) {
    const client = newClient(stack.publishableKey, {
      'cf-connecting-ip': address,
      'x-forwarded-for': randomUUID(),
    });
    statuses.push((await send(note(), client)).status);
  }
  assert.equal(statuses.indexOf(429), 100);
});

test('any value in any field is stored as typed, or refused', () => {
  const field = fc.constantFrom('id', 'category', 'message', 'replyEmail');
  const value = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary', minLength: 8 }));
  const storedOrRefused = async (name, odd) => {
    const sent = note({ [name]: odd });
    const { status } = await send(sent);
    if (status !== 400) assert.equal((await stored(sent))[0].message, sent.message);
  };
  return fc.assert(fc.asyncProperty(field, value, storedOrRefused), { seed: 7, numRuns: 100 });
});
