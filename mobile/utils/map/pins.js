import { shallow } from 'zustand/shallow';
import { formatTotal } from '../money';
import { plural } from '../words';
import { frameOf } from './plane';

/**
 * All that a map needs of one result.
 * @typedef {object} Pin
 * @property {string} id
 * @property {string} name
 * @property {number} lat
 * @property {number} lon
 * @property {string} price The card's total, in the card's words.
 * @property {number} amount The same for comparing; the largest number where it has no conversion.
 * @property {number | undefined} score
 * @property {boolean} matches
 */

// Hotels closer than this cannot be parted by zooming in.
const ONE_SPOT_KM = 0.08;

const pinOf = ({ hotel: { id, name, lat, lon }, offer, match }) => ({
  id,
  name,
  lat,
  lon,
  price: formatTotal(offer),
  amount: offer.shown?.total ?? Number.MAX_VALUE,
  score: match?.score,
  matches: match?.matches ?? false,
});

/**
 * The pins for `rows`. Those in `previous` keep their place in the list and, if they look the same,
 * their identity: clusters depend on that order, and the rows' own changes with every poll.
 * @param {Pin[]} previous
 * @returns {Pin[]} `previous` itself where nothing changed.
 */
export function updatePins(previous, rows) {
  const fresh = new Map(rows.map((row) => [row.hotel.id, pinOf(row)]));
  const kept = previous.flatMap((pin) => {
    const update = fresh.get(pin.id);
    fresh.delete(pin.id);
    return update ? [shallow(pin, update) ? pin : update] : [];
  });
  const pins = [...kept, ...fresh.values()];
  return shallow(previous, pins) ? previous : pins;
}

export const cheapestFirst = (pins) => [...pins].sort((a, b) => a.amount - b.amount);

/** The frame to zoom to so that these pins come apart; null where they stand on one spot. */
export function frameToPart(pins) {
  const frame = frameOf(pins);
  const isOneSpot = Math.max(frame.widthKm, frame.heightKm) < ONE_SPOT_KM;
  return isOneSpot ? null : frameOf(pins, ONE_SPOT_KM);
}

/** What the tag for one pin, or for a cluster of them, shows and says. */
export function tagOf(pins) {
  const { name, price, score } = pins.reduce((low, pin) => (pin.amount < low.amount ? pin : low));
  const matching = pins.filter((pin) => pin.matches).length;
  const sentence = (...parts) => parts.filter(Boolean).join(', ');
  if (pins.length === 1) {
    const scored = score !== undefined && `match score ${score}`;
    const label = sentence(name, `${price} total`, scored, matching && 'Matches you');
    return { label, price, count: 1, score, matching };
  }
  const label = sentence(
    `${plural(pins.length, 'hotel')} from ${price} total`,
    matching && plural(matching, 'matches you', 'match you'),
  );
  return { label, price, count: pins.length, matching };
}
