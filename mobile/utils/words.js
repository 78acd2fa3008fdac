import { DEVICE } from '../constants/device';

export const KM_PER_MILE = 1.609344;
const counts = new Intl.NumberFormat(DEVICE.locale);
const tenths = new Intl.NumberFormat(DEVICE.locale, {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

/** "2,430" */
export const formatCount = (count) => counts.format(count);

/** "1 night", "2,000 hotels" */
export const plural = (count, one, many = `${one}s`) =>
  `${formatCount(count)} ${count === 1 ? one : many}`;

/** "1 room · 2 guests", counting the guests of all rooms. */
export const formatParty = ({ rooms, guests }) =>
  `${plural(rooms, 'room')} · ${plural(rooms * guests, 'guest')}`;

/** "0.6 km" or "0.4 mi", by region. */
export function formatDistance(km, region = DEVICE) {
  const length = region.usesMiles ? km / KM_PER_MILE : km;
  const figure = length < 10 ? tenths.format(length) : formatCount(Math.round(length));
  return `${figure} ${region.usesMiles ? 'mi' : 'km'}`;
}

/** The text with its first letter in capitals. */
export const capitalised = (text) => text.charAt(0).toUpperCase() + text.slice(1);
