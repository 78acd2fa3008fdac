import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { forAll } from '../../../../tests/support/property.js';
import { MUST_HAVES } from './amenities.js';
import { matchScore, PART_POINTS, wholeParts } from './match.js';

const PROFILE = { budgetMin: 100, budgetMax: 200, amenities: ['wifi', 'gym'] };
const HOTEL = { nightly: 150, amenities: ['wifi', 'gym'], inProgramme: true, distanceKm: 0.5 };
const scored = (hotel, profile) => matchScore({ ...HOTEL, ...hotel }, { ...PROFILE, ...profile });

test('a near member hotel in budget with every must-have scores 100, and 80 for a non-member', () => {
  assert.equal(scored().score, 100);
  assert.equal(scored({ inProgramme: false }).score, 80);
});

test('half of three parts gives 60 and no badge', () => {
  const { score, matches, parts, missing } = scored({
    nightly: 250,
    amenities: ['wifi'],
    distanceKm: 5.5,
  });
  assert.deepEqual(parts, { budget: 20, amenities: 12.5, loyalty: 20, proximity: 7.5 });
  assert.deepEqual([score, matches, missing], [60, false, ['gym']]);
});

test('budget points fall from whichever edge was crossed', () => {
  const points = [50, 75, 100, 200, 300].map((nightly) => scored({ nightly }).parts.budget);
  assert.deepEqual(points, [0, 20, 40, 40, 0]);
});

test('an open edge, a skipped budget and no must-haves count as met', () => {
  assert.equal(scored({ nightly: 9000 }, { budgetMax: null }).score, 100);
  assert.equal(
    scored({ nightly: 1, amenities: [] }, { budgetMin: null, budgetMax: null, amenities: [] })
      .score,
    100,
  );
});

test('69.9 shows as 69 with no badge, and thirds that make 70 earn it', () => {
  const justShort = scored({ inProgramme: false, distanceKm: 7.06 });
  assert.deepEqual([justShort.score, justShort.matches], [69, false]);
  const thirds = scored(
    { amenities: ['wifi'], distanceKm: 9 },
    { amenities: ['wifi', 'gym', 'pool'] },
  );
  assert.deepEqual([thirds.score, thirds.matches], [70, true]);
});

const hotels = fc.record({
  nightly: fc.integer({ min: 1, max: 900 }),
  amenities: fc.subarray(MUST_HAVES),
  inProgramme: fc.boolean(),
  distanceKm: fc.nat(1500).map((tens) => tens / 100),
});
const profiles = fc.record({
  budgetMin: fc.option(fc.nat(200)),
  budgetMax: fc.option(fc.integer({ min: 200, max: 500 })),
  amenities: fc.subarray(MUST_HAVES),
});

test('the score stays within 0 to 100, and its whole parts add up to it', () => {
  forAll(hotels, profiles, (hotel, profile) => {
    const match = matchScore(hotel, profile);
    assert.ok(match.score >= 0 && match.score <= 100);
    assert.equal(match.matches, match.score >= 70);
    const parts = Object.entries(wholeParts(match));
    assert.equal(
      parts.reduce((sum, [, points]) => sum + points, 0),
      match.score,
    );
    for (const [name, points] of parts) {
      assert.ok(Math.abs(points - match.parts[name]) < 1 && points <= PART_POINTS[name]);
    }
  });
});

test('being nearer, having one more must-have, or membership never lowers the score', () => {
  forAll(hotels, profiles, fc.constantFrom(...MUST_HAVES), (hotel, profile, amenity) => {
    const gains = [
      { distanceKm: hotel.distanceKm * 0.8 },
      { amenities: [...hotel.amenities, amenity] },
      { inProgramme: true },
    ];
    for (const gain of gains) {
      assert.ok(
        matchScore({ ...hotel, ...gain }, profile).exact >= matchScore(hotel, profile).exact,
      );
    }
  });
});
