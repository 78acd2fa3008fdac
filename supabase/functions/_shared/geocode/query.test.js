import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { forAll } from '../../../../tests/support/property.js';
import { readQuery } from './query.js';

test('a name may come before or after the words that place it', () => {
  const readings = readQuery(' Paris,  TEXAS ').readings.map(({ name, rest }) => `${name}/${rest}`);
  assert.deepEqual(readings, ['paris texas/', 'paris/texas', 'texas/paris']);
});

test('abbreviations are spelt out, unless they may be the start of a word', () => {
  assert.equal(readQuery('St. Moritz').typed, readQuery('Sankt Moritz').typed);
  assert.equal(readQuery('st').typed, 'st');
});

test("a hotel's key ignores word order and filler", () => {
  assert.equal(readQuery('Hôtel Sacher Wien').hotel_key, readQuery('wien, the sacher').hotel_key);
});

test('whatever is typed, the words sent to the database hold no operator of its text search', () => {
  forAll(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })), (q) => {
    const query = readQuery(q) ?? { readings: [], hotel_words: [] };
    for (const word of [...query.hotel_words, ...query.readings.flatMap(({ rest }) => rest)]) {
      assert.match(word, /^[\p{L}\p{M}\p{N}]+$/u);
    }
    assert.ok(query.readings.length <= 11);
  });
});
