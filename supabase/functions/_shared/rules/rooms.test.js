import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';
import { forAll } from '../../../../tests/support/property.js';
import { NEEDS_PUBLIC_DATA, publicFile } from '../../../../tests/support/publicData.js';
import { getGroupIndexes } from '../../../../tests/support/rooms.js';
import { groupRooms } from './rooms.js';

const ONE_ROOM = {
  'Superior Queen': ['Superior Room, 1 Queen Bed', 'SUPERIOR QUEEN - Room Only'],
  'Superior Twin': ['Superior, Two Twin Beds', 'SUP TWN', 'Twin Room Superior'],
  'Superior Double': ['Chambre Double Supérieure', 'Superior Double Room'],
  'Deluxe King': [
    'DLX KNG NS',
    'Non-refundable: De Luxe King',
    'Deluxe King, $50 dining credit',
    'King Deluxe Advance Purchase 15% off',
    'Deluxe Room (1 King-Size Bed), 20 - 23 sqm, 2 adults',
    'Deluxe King Bed and Breakfast - Free cancellation until 12 March',
  ],
  'Deluxe King, courtyard view': [
    'Deluxe Room, 1 King Bed, Courtyard View',
    'Deluxe King overlooking the courtyard',
  ],
  'Deluxe Room, Eiffel Tower view': [
    'DELUXE EIFFEL TOWER VIEW',
    'Deluxe, view of the Eiffel Tower',
  ],
  'Deluxe Double or Twin': ['Deluxe Double or Twin Room (2 Twin Beds)', 'Twin/Double - Deluxe'],
  'Premium King or Queen, bay view': ['Premium King Or Two Queens, Bay View', 'Premium Bay View'],
  'Premier Room, 2 queen beds': ['Premier Queen Room with Two Queen Beds', 'PREMIER 2QN'],
  'Junior Suite, king bed, ocean view': ['JR STE 1 KING OCN VW', 'Junior Suite w/ Seaview'],
  '2-Bedroom Suite': ['Two-Bedroom Suite', 'Suite, 2 Bedrooms'],
  'Standard King, Coral Tower': ['Coral Tower King', 'Room, 1 King Bed (Coral) - No Resort Fee'],
  'Club King, lounge access': ['Club Level King', 'Club Room, 1 King Bed (Club Lounge Access)'],
  'Standard Queen, accessible, roll-in shower': [
    'Room, 1 Queen Bed, Accesible (Roll-in Shower)',
    'Queen Room - Disability Access',
  ],
  'Élysée Suite': ['Suite Élysée', 'Élysée Suite - Half Board'],
  'Three Bridges Suite': ['Three Bridges Suite', 'Suite (Three Bridges)'],
  'Costa Del Mar Suite': ['COSTA DEL MAR SUITE', 'Costa del Mar™ Suite 26/27'],
  'Comfort King': [
    'Comfort Room, 1 King Bed,NonSmoking',
    'Comfort Double room (full double bed) (bed type is subject to availability)',
    'Autumn Sale - Comfort King',
    'Comfort King - Family Getaway',
    'Comfort King - 3 Nights - Theatre Room Package',
    'Comfort King - Stay 4 Pay 3 - Gourmet Half Board',
    'Comfort King - includes harbour cruise, kids club access and welcome drinks',
    'Weekend Rate\nComfort Room, 1 King, Mini fridge, 28sqm/301sqft, Wireless internet',
  ],
  'Comfort Room, 2 queen beds': ['Comfort Double room (twin beds)', 'Comfort Room, 2 Queen Beds'],
  'Standard Twin': ['Guest room, 2 Twin/Single Bed(s)', 'Guest Twin Room'],
  'Standard King, Heron Tower, lake view': [
    'LAKE VIEW HERON TWR 1 KING 400 SQ FT - DESK-SAFE-IRON-CHAISE LOUNGE LAKE AND HILL VIEWS',
    'Room, 1 King Bed, Lake View, Tower (Heron)',
  ],
  'Grand Suite, harbour view': ['Grand Harbour Suite', 'Grand Suite with Harbor View'],
  'Standard King, oceanfront': ['Oceanfront King', 'Room, 1 King Bed, Ocean View, Oceanfront'],
  '2-Bedroom Overwater Villa, private pool': [
    'Overwater Villa, 2 Bedrooms, Private Pool',
    'Two Bedroom Water Pool Villa',
  ],
  'Premier Suite, garden and lake view': ['Premier Suite, Lake View (Garden View)'],
  'Penthouse Suite': ['Penthouse', 'Penthouse Suite'],
  'Forest Pavilion, king bed': ['Forest Pavilion', 'Forest Pavilion, 1 King Bed'],
  'Classic Room, partial view': ['Classic Room, Limited View', 'CLASSIC PARTIAL VIEW'],
  'Classic Room, type B': ['Classic Room Type B'],
  'Mixed 8-Bed Dormitory': ['Bed in Mixed 8-Bed Dorm'],
};

for (const [label, names] of Object.entries(ONE_ROOM)) {
  test(`every wording of "${label}" is one room`, () => {
    assert.deepEqual(
      groupRooms(names).map((group) => group.label),
      [label],
    );
  });
}

const ALL_DIFFERENT = [
  ['Sea View', 'Partial Sea View', 'Seafront', 'Side Sea View', 'Garden View', 'Standard Room'],
  ['King Room', 'Accessible King Room', 'King Suite', 'King Junior Suite', 'King Studio'],
  ['Deluxe King', 'Deluxe King, Smoking', 'Deluxe King, Lounge Access', 'Deluxe King, High Floor'],
  ['Premier King', 'Premium King', 'Premier Plus King', 'Premier Zenith King'],
  ['North Tower King', 'South Tower King', 'King (Garden Wing)', 'King, Tower 2', 'King Room'],
  ['Garden Wing King, Pool View', 'Pool Wing King, Garden View'],
  ['Queen Room', 'Room, 2 Queen Beds', 'King Room', 'King or Queen Room', 'Single Room'],
  ['Double Room', 'Twin Room', 'Triple Room', 'Double Room (No Window)', 'Double (Basement)'],
  ['Double with Balcony', 'Double without Balcony'],
  ['One-Bedroom Suite', 'Two-Bedroom Suite'],
  ['Hearing Accessible King', 'Accessible King, tub', 'Accessible King, roll-in shower'],
  ['Room, 1 King Bed (Coral)', 'Room, 1 King Bed'],
  ['Suite - Sorolla non refundable', 'Suite - Picasso non refundable'],
  ['Suite - Sorolla breakfast included', 'Suite (Picasso)', 'Suite (Desert Nights)', 'King Suite'],
  ['King (Old Mill Side no resort fee)', 'King (New Quay with parking)', 'King Room'],
  ['Suite 45 sqm - Sorolla - Non-refundable, bed and breakfast', 'Suite 45 sqm'],
  ['Residential Suite', 'Presidential Suite', 'Healing Suite', 'Accessible Suite'],
  ['King with soaking tub', 'Smoking King with tub'],
  ['Non-refundable rate', 'Standard Room', 'Room, 3 Single Beds', 'Exclusive Room'],
  ['King - Club Member Rate', 'King - includes cocktails and club lounge access'],
  ['Heron Tower King', 'Heron Wing King', 'Garden Wing King', 'Garden King'],
  ['King, lake or garden view', 'King, lake and garden view', 'King, lake view'],
  ['Pool Suite', 'Suite, Pool View', 'Ocean Villa', 'Villa, Ocean View'],
  ['Beach Villa', 'Villa with beach access'],
  ['Twin Room 18 sqm', 'Twin Room 30 sqm', 'Chalet (4 adults)', 'Chalet (6 adults)'],
  ['Classic Room with double bed', 'Classic Room with 1 double bed and 1 sofa'],
  ['Comfort Double Room', 'Comfort Double room (twin beds)'],
  ['デラックスツイン', 'スタンダードダブル'],
];

for (const names of ALL_DIFFERENT) {
  test(`apart, as a list and two by two: ${names.join(' / ')}`, () => {
    assert.equal(groupRooms(names).length, names.length);
    for (const [at, first] of names.entries()) {
      for (const second of names.slice(at + 1)) {
        assert.equal(groupRooms([first, second]).length, 2, `${first} / ${second}`);
      }
    }
  });
}

test('beds tell two rooms of one class apart', () => {
  assert.deepEqual(
    getGroupIndexes(
      'Superior Room, 1 Queen Bed',
      'SUPERIOR QUEEN - Room Only',
      'Superior, Two Twin Beds',
    ),
    [[0, 1], [2]],
  );
});

test('a vague name joins a fuller one only where the hotel has no other that fits', () => {
  assert.deepEqual(getGroupIndexes('Deluxe Room', 'Deluxe King'), [[0, 1]]);
  assert.deepEqual(getGroupIndexes('Deluxe Room', 'Deluxe King', 'Deluxe Twin'), [[0], [1], [2]]);
  assert.deepEqual(getGroupIndexes('King with a view', 'Sea View'), [[0, 1]]);
  assert.deepEqual(getGroupIndexes('King with a view', 'Sea View', 'Garden View'), [[0], [1], [2]]);
});

test('a vague view or bed stays apart where a room with other beds puts it in doubt', () => {
  assert.equal(
    getGroupIndexes('King with a view', 'King, Garden View', 'Twin, Sea View').length,
    3,
  );
  assert.equal(
    getGroupIndexes('Double room (full double bed)', 'King Room', 'Queen Room').length,
    3,
  );
  assert.equal(
    getGroupIndexes('Double room (full double bed)', 'Queen Room', '2 Queen Beds').length,
    3,
  );
});

test("an ending that follows several classes of room is a rate plan's name", () => {
  const rooms = ['Classic King', 'Deluxe King', 'Deluxe Twin'];
  const onPlan = rooms.map((room) => `${room} - Wren Circle flexible - WCF`);
  assert.deepEqual(getGroupIndexes(...rooms, ...onPlan), [
    [0, 3],
    [1, 4],
    [2, 5],
  ]);

  const beds = ['King', 'Queen', 'Twin'];
  const ofOneClass = beds.map((bed) => `${bed} - Prestige non refundable`);
  assert.equal(getGroupIndexes(...beds, ...ofOneClass).length, 6);
});

test('a label claims no view that its seller did not', () => {
  const labels = groupRooms(['Harbour Master Suite', 'King, Harbour View']).map(
    ({ label }) => label,
  );
  assert.ok(labels.includes('Harbour Master Suite'), labels.join(' / '));
});

test('thousands of variants of one room still find their own other wordings', () => {
  const names = Array.from({ length: 1000 }, (_, at) => [
    `Deluxe King, ${at + 100} view`,
    `DLX KNG ${at + 100} VW - BB`,
  ]);
  const groups = groupRooms(names.flat());
  assert.equal(groups.length, names.length);
  assert.ok(groups.every((group) => group.names.length === 2));
});

const roomName = fc
  .tuple(
    fc.constantFrom('', 'Standard', 'Deluxe', 'Club'),
    fc.constantFrom('Room', 'Suite', 'King', 'Double', 'Twin', '2 Queen Beds', 'King or Twin'),
    fc.constantFrom('', '', 'with sofa bed', ', Sea View', 'with view', '(Coral)', ', Accessible'),
  )
  .map((parts) => parts.join(' '));
const hotelNames = fc.uniqueArray(roomName, { maxLength: 25, size: 'max' });

test('the order of the names changes nothing', () => {
  const twoOrders = hotelNames.chain((names) =>
    fc.tuple(fc.constant(names), fc.shuffledSubarray(names, { minLength: names.length })),
  );
  forAll(twoOrders, ([names, shuffled]) => {
    assert.deepEqual(groupRooms(shuffled), groupRooms(names));
  });
});

test('meal and cancellation wording never parts a room from itself', () => {
  const suffix = fc.constantFrom(' - Room Only', ' (Non-refundable)', ', breakfast included');
  forAll(hotelNames, suffix, (names, noise) => {
    const groups = groupRooms([...names, ...names.map((name) => name + noise)]);
    const groupOf = (name) => groups.find((group) => group.names.includes(name));
    for (const name of names) assert.equal(groupOf(name + noise), groupOf(name));
  });
});

test('any text at all lands in exactly one labelled group', () => {
  const hostile = fc.constantFrom('', '__proto__', '('.repeat(1e5), '1 king or '.repeat(1e4));
  forAll(fc.array(fc.oneof(fc.string({ unit: 'binary' }), roomName, hostile)), (names) => {
    const groups = groupRooms(names);
    assert.deepEqual(groups.flatMap((group) => group.names).sort(), [...new Set(names)].sort());
    assert.ok(groups.every(({ label }) => label.trim()));
  });
});

test("a real hotel's wholesale names meet the targets", NEEDS_PUBLIC_DATA, () => {
  const rows = parse(readFileSync(publicFile('rooms/one-hotel.csv')), { from: 2 });
  const groups = groupRooms(rows.map(([name]) => name));
  const labelled = rows
    .filter(([, room]) => room !== 'ambiguous')
    .map(([name, room]) => ({ room, group: groups.find(({ names }) => names.includes(name)) }));
  const pairs = labelled.flatMap((a, at) => labelled.slice(at + 1).map((b) => [a, b]));
  const shareMerged = (sameRoom) => {
    const some = pairs.filter(([a, b]) => (a.room === b.room) === sameRoom);
    return some.filter(([a, b]) => a.group === b.group).length / some.length;
  };
  assert.ok(shareMerged(true) >= 0.9);
  assert.ok(shareMerged(false) <= 0.02);
});
