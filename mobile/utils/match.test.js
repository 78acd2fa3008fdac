import { matchScore } from '@roomwren/rules/match';
import { emptyProfile } from '@roomwren/rules/profile';
import { explainMatch } from './match';

const PROFILE = {
  ...emptyProfile('EUR'),
  budgetMin: 100_00,
  budgetMax: 200_00,
  amenities: ['wifi', 'gym'],
};

function explain(nightly, amenities, profile = PROFILE) {
  const hotel = { amenities, distanceKm: 5.5 };
  const match = matchScore({ ...hotel, nightly, inProgramme: false }, profile);
  return explainMatch({ hotel, nightly, match, programme: null }, profile);
}

test('the reason says what decided the score', () => {
  expect(explain(207_00, ['wifi', 'gym']).reason).toBe('All your must-haves, just over budget');
  expect(explain(60_00, []).reason).toBe('No Wi-Fi or gym, under budget');
  expect(explain(60_00, [], emptyProfile('EUR')).reason).toBe('5.5 km away');
});

test('each part has its note and whole points', () => {
  expect(explain(250_00, ['wifi']).parts.map(Object.values)).toEqual([
    ['Budget', '€50 a night over', 20, 40],
    ['Must-haves', 'No gym', 13, 25],
    ['Loyalty', 'No programme chosen', 0, 20],
    ['Distance', '5.5 km', 7, 15],
  ]);
});
