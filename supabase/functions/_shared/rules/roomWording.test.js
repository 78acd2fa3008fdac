import assert from 'node:assert/strict';
import { test } from 'node:test';
import { groupRooms } from './rooms.js';

const MERGED_CASES = {
  'a leading "1 x"': ['1 x Deluxe King', 'Deluxe King'],
  'a leading room index in brackets': ['[1]Deluxe King', 'Deluxe King'],
  'a sort index joined to the first word': ['03Premium Twin', 'Premium Twin'],
  'a trailing occupancy code': ['Twin Club Room /TW', 'Club Twin'],
  'a labelled bed field': ['Deluxe Room [BedType: 2 Single]', 'Deluxe Twin'],
  'a labelled amenity field': ['Suite | Amenities: bicycle hire', 'Suite'],
  'an abbreviated occupancy': ['Superior King 2AD', 'Superior King'],
  'an excluded extra bed': ['Family Room [No ExtraBed]', 'Family Room'],
  'a modifier before a rate noun': ['Deluxe King Summer Sale', 'Deluxe King'],
  'a percentage discount': ['Executive Suite 20% off laundry', 'Executive Suite'],
  "a perk's time range": ['Suite with cocktails 1800 - 2000 hrs', 'Suite'],
  'a perk between two room facts': ['Deluxe 2 complimentary beers 1 King Bed', 'Deluxe King'],
  'a long list of perks': ['Suite, airport transfer, fruit basket, pressing', 'Suite'],
  'a meal plan code': ['Deluxe King - MAP', 'Deluxe King'],
  'an abbreviation without vowels': ['KING W/MCRWV', 'King Room'],
  'a truncated word': ['King Room, Refrig', 'King Room'],
  'unknown items before the first furnishing': ['1 KING,VIS ALRM/PHN ALRT/HDTV', 'King Room'],
  'two concatenated words': ['King with BalconyCity View', 'King, Balcony, City View'],
  'transposed letters': ['Cottage, Graden View', 'Cottage, Garden View'],
  'a doubled letter in a six-letter word': ['Tripple Room', 'Triple Room'],
  'another spelling of a long proper name': ['Favourite Suite', 'Favorite Suite'],
  '"suite" after "studio" and a comma': ['Studio, Suite, King Bed', 'King Studio'],
  'a Spanish bed size': ['Habitación, 1 cama de matrimonio grande', 'King Room'],
};

for (const [description, names] of Object.entries(MERGED_CASES)) {
  test(`matches a name despite ${description}`, () => {
    assert.equal(groupRooms(names).length, 1);
  });
}

const SEPARATE_CASES = {
  'a view after an unknown class name': ['Prestige View Double', 'Prestige Double'],
  'a bed count joined to its size': ['2Queen Room', 'Queen Room'],
  'a season that is a proper name': ['Summer Suite', 'Suite'],
  'a proper name after two furnishings': ['King, Fridge & Microwave, Picasso', 'King Room'],
  'a long proper name after a rate': ['King - Member Rate - Casa del Sol', 'King Room'],
  'a restriction in a list of perks': ['Twin, wifi, fruit basket, shared toilet', 'Twin Room'],
  'a second bed after the title': ['King and 1 Double Bed', 'King Room'],
  'a view after a list of perks': ['King, free wifi, fruit basket, pressing, sea view', 'King'],
  'the last vowel of a proper name': ['Maharana Suite', 'Maharani Suite'],
  'an abbreviation with two expansions': ['Grnd King', 'Grand King'],
  'a vowel in a short proper name': ['Mara Suite', 'Mira Suite'],
  "a proper name with a class's consonants": ['Granada Suite', 'Grand Suite'],
  '"super" before a class': ['Super Deluxe Room', 'Superior Deluxe Room', 'Deluxe Room'],
  'the last letter of "triplex"': ['Triplex Suite', 'Triple Suite'],
};

for (const [description, names] of Object.entries(SEPARATE_CASES)) {
  test(`distinguishes rooms by ${description}`, () => {
    assert.equal(groupRooms(names).length, names.length);
  });
}
