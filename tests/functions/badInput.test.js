// What holds for every function. Each one's own tests put bad values in its fields.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { newAccount } from '../support/accounts.js';
import { call } from '../support/stack.js';

const TAKE_A_BODY = 'geocode search search/poll recheck book cancel handoff feedback'.split(' ');
const INNER_DETAIL = /\.js|postgres|pgrst|syntax|undefined|\[object|\n/i;

const { client } = await newAccount();

async function assertRefused(name, options, expected) {
  const { status, body } = await call(client, name, options);
  assert.equal(status, expected);
  assert.deepEqual(Object.keys(body.error), ['code', 'message']);
  assert.doesNotMatch(body.error.message, INNER_DETAIL);
}

const JUNK = [
  ...fc.sample(
    fc.oneof(
      fc.uint8Array({ minLength: 1 }).map((bytes) => bytes.buffer),
      fc.json({ stringUnit: 'binary' }),
      fc.json().map((text) => `${text.slice(0, -1)} `),
    ),
    { seed: 9, numRuns: 25 },
  ),
  '['.repeat(30_000) + ']'.repeat(30_000),
  '{"__proto__":{"q":"paris"},"constructor":1}',
];

for (const name of TAKE_A_BODY) {
  test(`${name} refuses junk, a body over 64 KB and another method, in the one shape`, async () => {
    for (const body of JUNK) await assertRefused(name, { body }, 400);
    await assertRefused(name, { body: ' '.repeat(65_536) }, 400);
    await assertRefused(name, { body: ' '.repeat(65_537) }, 413);
    await assertRefused(name, { method: 'DELETE' }, 405);
  });
}

test('settle refuses any guess at its secret', async () => {
  for (const guess of fc.sample(fc.string(), { seed: 9, numRuns: 20 })) {
    await assertRefused('settle', { headers: { 'x-settle-secret': guess } }, 401);
  }
});
