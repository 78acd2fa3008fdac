import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isDay } from '@roomwren/rules/stay';
import * as fc from 'fast-check';
import { readAs } from '../../../tests/support/catalogueFiles.js';
import { forAll } from '../../../tests/support/property.js';
import { CommandError } from '../../lib/command.js';
import { KINDS } from '../kinds/index.js';
import { Columns } from './columns.js';
import { Rejection } from './values.js';

const OUTLINE = 'POLYGON((0 0,1 0,1 1,0 0))';
const HOTEL_FACTS =
  'id stars address street postcode brand amenities wifi photos review_score shop';
const ROWS = [
  ['hotels', { name: 'Inn', lat: '1', lon: '1' }, `${HOTEL_FACTS} tourism`],
  ['hotels', { name: 'Inn', coordinates: '1, 1' }, 'latlon lonlat geometry'],
  ['areas', { name: 'Quay', geometry: OUTLINE }, 'alt_name'],
  ['places', { name: 'Pier', geometry: OUTLINE }, 'kind featurecode name:en'],
  ['tips', { hotel_id: '1', kind: 'avoid', room: '2', reason: 'Noise' }, 'date hotel_ref'],
  ['hotel-ids', { hotel_id: '1', partner_id: 'A' }, 'hotel_ref'],
  ['rates', { currency: 'USD', rate: '1.1', date: '2027-01-14' }, 'base'],
].map(([kind, row, others]) => ({ kind, row, names: [...Object.keys(row), ...others.split(' ')] }));

const PIECES = `0|1|48|2027|1e999|.|,|;| |-|/|°|'|"|N|*|%|(|)|[|{|\0|\ud800|Jan|POINT|POLYGON|EMPTY|https://`;
const { nested } = fc.letrec((tie) => ({
  nested: fc.array(fc.oneof({ maxDepth: 3 }, fc.nat(3), tie('nested')), { maxLength: 5 }),
}));
const anyValue = fc.oneof(
  fc.string({ unit: fc.constantFrom(...PIECES.split('|')) }),
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom([{ toString: 1 }], [1], 'POINT EMPTY', 'POLYGON((1 1,1 1,1 1,1 1))'),
  fc.record({
    type: fc.constantFrom('Point', 'MultiPoint', 'LineString', 'Polygon', 'MultiPolygon'),
    coordinates: nested,
  }),
);

function assertSound({ lat = 0, lon = 0, stars, reviewScore, perEuro = 1, ...record }) {
  assert.ok(Math.abs(lat) <= 90 && Math.abs(lon) <= 180);
  assert.ok((stars ?? 1) >= 1 && (stars ?? 1) <= 5 && (reviewScore ?? 1) <= 10);
  assert.ok(perEuro > 0 && perEuro < Infinity);
  for (const day of [record.asOf, record.updatedAt]) assert.ok(day === undefined || isDay(day));
  for (const text of Object.values(record).filter((value) => typeof value === 'string')) {
    assert.ok(text.isWellFormed() && !text.includes('\0'));
  }
}

/** Gives the check that a row, with one cell changed, is read soundly or refused with a reason. */
function cellChecker({ kind, row }) {
  const columns = new Columns(KINDS[kind], {});
  const clean = KINDS[kind].cleaner({});
  return (name, value) => {
    try {
      clean(columns.pick(Object.entries({ ...row, [name]: value }))).forEach(assertSound);
    } catch (error) {
      if (!(error instanceof Rejection || error instanceof CommandError)) throw error;
    }
  };
}

test('any value in any column gives a sound record or a reason', () => {
  for (const sample of ROWS) {
    const check = cellChecker(sample);
    forAll(anyValue, (value) => sample.names.forEach((name) => check(name, value)));
  }
});

// A pattern that backtracks stalls on these.
test('a long run of one character does not stall an import', { timeout: 60_000 }, async () => {
  const runs = [' ', '1', ',', '\n', '<', '('].map((unit) => `${unit.repeat(50_000)}!`);
  for (const sample of ROWS) {
    const check = cellChecker(sample);
    for (const run of runs) sample.names.forEach((name) => check(name, run));
  }
  for (const text of runs.flatMap((run) => [run, `{}${run}`, `name${run}`])) {
    await assert.rejects(readAs('hotels', text), CommandError);
  }
});
