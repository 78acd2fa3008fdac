import { PART_POINTS, wholeParts } from '@roomwren/rules/match';
import { hasBudget } from '@roomwren/rules/profile';
import { formatPrice } from './money';
import { listAmenities } from './profile';
import { capitalised, formatDistance, plural } from './words';

// Budget points from which a price is only "just" outside the band.
const JUST_OUTSIDE_POINTS = 32;

function budgetWords({ nightly, match }, profile) {
  if (!hasBudget(profile)) return { note: 'Any price suits you' };
  const over = nightly - (profile.budgetMax ?? Infinity);
  const gap = Math.max(over, profile.budgetMin - nightly);
  if (gap <= 0) return { note: 'Within your budget', phrase: 'within budget' };
  const side = over > 0 ? 'over' : 'under';
  return {
    note: `${formatPrice(gap, profile.currency)} a night ${side}`,
    phrase: `${match.parts.budget >= JUST_OUTSIDE_POINTS ? 'just ' : ''}${side} budget`,
  };
}

function amenityWords({ missing }, { amenities }) {
  if (amenities.length === 0) return { note: 'None chosen' };
  if (missing.length === 0)
    return { note: listAmenities(amenities), phrase: 'all your must-haves' };
  const lacks = `no ${listAmenities(missing)}`.replace(/, ([^,]+)$/, ' or $1');
  return { note: lacks, phrase: lacks };
}

function loyaltyWords(programme, { loyaltyProgramIds }) {
  if (programme) return { note: programme.name, phrase: 'in your programme' };
  return { note: loyaltyProgramIds.length > 0 ? 'Not in your programmes' : 'No programme chosen' };
}

/**
 * A hotel's match in words: one line, and four parts whose points add up to the score.
 * @returns {{ reason: string, parts: { label: string, note: string, points: number, most: number }[] }}
 */
export function explainMatch({ hotel, nightly, match, programme }, profile) {
  const distance = formatDistance(hotel.distanceKm);
  const words = {
    budget: { label: 'Budget', ...budgetWords({ nightly, match }, profile) },
    amenities: { label: 'Must-haves', ...amenityWords(match, profile) },
    loyalty: { label: 'Loyalty', ...loyaltyWords(programme, profile) },
    proximity: { label: 'Distance', note: distance, phrase: `${distance} away` },
  };
  const phrases = [words.amenities, words.budget, words.loyalty, words.proximity].flatMap(
    ({ phrase }) => phrase ?? [],
  );
  return {
    reason: capitalised(phrases.slice(0, 2).join(', ')),
    parts: Object.entries(wholeParts(match)).map(([name, points]) => ({
      label: words[name].label,
      note: capitalised(words[name].note),
      points,
      most: PART_POINTS[name],
    })),
  };
}

/**
 * "Up to €230 a night adds 14 matches"
 * @param {import('@roomwren/rules/tuning').Change} change
 */
export function describeChange({ kind, subject, gain }, currency) {
  const action = {
    raise: () => `Up to ${formatPrice(subject, currency)} a night`,
    lower: () => `From ${formatPrice(subject, currency)} a night`,
    drop: () => `Doing without ${listAmenities([subject])}`,
    join: () => `Joining ${subject}`,
  }[kind]();
  return `${action} adds ${plural(gain, 'match', 'matches')}`;
}
