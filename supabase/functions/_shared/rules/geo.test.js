import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceKm } from './geo.js';

test('distance follows the globe, across the date line too', () => {
  assert.equal(
    distanceKm({ lat: -16.8, lon: 179.99 }, { lat: -16.8, lon: -179.99 }).toFixed(1),
    '2.1',
  );
  assert.equal(Math.round(distanceKm({ lat: 0, lon: 0 }, { lat: 90, lon: 0 })), 10_008);
});
