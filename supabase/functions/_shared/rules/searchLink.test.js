import assert from 'node:assert/strict';
import { test } from 'node:test';
import { stayFromParams, stayParams, whereFromParams, whereParams } from './searchLink.js';

const STAY = { checkIn: '2027-06-13', checkOut: '2027-06-14', rooms: 2, guests: 3 };

test('a search comes back from its link as it went in', () => {
  assert.deepEqual(stayFromParams(stayParams(STAY)), STAY);
  for (const where of [
    { destinationIds: ['area-a', 'area-b'] },
    { near: { lat: -16.8, lon: 0 } },
  ]) {
    assert.deepEqual(whereFromParams(whereParams(where)), where);
  }
});

test('a broken link gives no stay and no place', () => {
  for (const damage of [
    { checkOut: '2027-06' },
    { rooms: '9' },
    { guests: 'two' },
    { checkIn: undefined },
  ]) {
    assert.equal(stayFromParams({ ...stayParams(STAY), ...damage }), null);
  }
  for (const near of [undefined, '', '48.8', '48.8,', '91,0'])
    assert.equal(whereFromParams({ near }), null);
});
