import { stayParams, whereParams } from '@roomwren/rules/searchLink';
import { getDeviceTimeZone } from '../constants/device';

/**
 * Where a traveller has chosen to look, as the form and the recent searches keep it.
 * @typedef {object} Destination
 * @property {import('@roomwren/rules/searchLink').Where} where
 * @property {string} kind `city`, `area`, `near`, or a place's kind.
 * @property {string} label
 * @property {string} timeZone
 * @property {string | null} pickerCityId The city whose areas can be picked, if it has any.
 */

const GROUP_TITLES = { city: 'City', area: 'Popular area', place: 'Place' };
const ICONS = {
  city: 'business',
  area: 'map',
  district: 'map',
  airport: 'airplane',
  station: 'train',
  landmark: 'flag',
  hotel: 'bed',
};
const NAMED_AREAS = 2;

/** The filled Ionicon for a kind of destination. */
export const iconFor = (kind) => ICONS[kind] ?? 'location';

/** Groups `geocode` results by type. Groups follow their best result, so the best of all is first. */
export const groupSuggestions = (results) =>
  [...new Set(results.map(({ type }) => type))].map((type) => ({
    title: GROUP_TITLES[type],
    results: results.filter((result) => result.type === type),
  }));

/** What tells a `geocode` result from its namesakes: "Texas, United States". */
export function whereabouts({ type, cityName, region, countryName }) {
  const parts = [type !== 'city' && cityName, region, countryName];
  return [...new Set(parts.filter(Boolean))].join(', ');
}

/**
 * @param {{ id: string, name: string, timeZone: string }} city
 * @param {{ id: string, name: string }[]} areas None stands for the whole city.
 * @returns {Destination}
 */
export function destinationInCity(city, areas) {
  const names = areas.slice(0, NAMED_AREAS).map(({ name }) => name);
  const more = areas.length > NAMED_AREAS ? ` +${areas.length - NAMED_AREAS}` : '';
  return {
    where: { destinationIds: (areas.length ? areas : [city]).map(({ id }) => id).sort() },
    kind: areas.length ? 'area' : 'city',
    label: areas.length ? `${city.name} · ${names.join(', ')}${more}` : city.name,
    timeZone: city.timeZone,
    pickerCityId: city.id,
  };
}

/** @returns {Destination} The one that a `geocode` result stands for. */
export function destinationOf({ id, type, kind, name, timeZone, cityId, cityName, hasAreas }) {
  if (type === 'city' && hasAreas) return destinationInCity({ id, name, timeZone }, []);
  if (type === 'area' && cityId) {
    return destinationInCity({ id: cityId, name: cityName, timeZone }, [{ id, name }]);
  }
  const where = { destinationIds: [id] };
  return { where, kind: kind ?? type, label: name, timeZone, pickerCityId: null };
}

/** @returns {Destination} The traveller's own position, where the phone's clock is the local one. */
export const destinationNear = (near) => ({
  where: { near },
  kind: 'near',
  label: 'Near me',
  timeZone: getDeviceTimeZone(),
  pickerCityId: null,
});

/** Equal for two destinations that look in the same place. */
export const destinationKey = ({ where }) => where.destinationIds?.join() ?? 'near';

/** The route to the results of a search. */
export const resultsLink = ({ destination, stay }) => ({
  pathname: '/results',
  params: { ...whereParams(destination.where), ...stayParams(stay) },
});
