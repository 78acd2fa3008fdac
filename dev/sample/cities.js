import { distanceKm } from '@roomwren/rules/geo';
import { readData } from './data.js';
import { outline } from './outlines.js';

/**
 * @typedef {{ name: string, lat: number, lon: number }} Spot
 * @typedef {Spot & { lengthKm: number, widthKm: number, axis: number, geometry: object }} Area
 * @typedef {Spot & { id: string, country: string, timeZone: string, population: number,
 *   radiusKm: number }} City A row of the destinations.
 * @typedef {City & { continent: string, hotelCount: number, building?: string, areas: Area[],
 *   places: Spot[], airports: Spot[], keepOut: City[] }} CityPlan
 */

const FEATURED = new Map(
  Object.entries({ ...readData('cities'), ...readData('resorts') }).map(
    ([name, { id, ...facts }]) => [`city-${id}`, { name, ...facts }],
  ),
);

// Hotels in a city of a million people, by the first part of its time zone's name.
const HOTELS_PER_MILLION = { Europe: 135, America: 85, Asia: 52, Africa: 36 };
const ISLAND_HOTELS_PER_MILLION = 150;

/** Whether the small sample holds this city's hotels. */
export const isInSmallSample = ({ id }) => FEATURED.get(id)?.small === true;

const spots = (facts = {}, kind) =>
  Object.entries(facts).map(([name, [lat, lon, ...otherNames]]) => ({
    name,
    lat,
    lon,
    kind,
    otherNames,
  }));

function outlinedAreas(facts = {}) {
  const areas = Object.entries(facts).map(([name, [lat, lon, lengthKm, widthKm, degrees]]) => ({
    name,
    lat,
    lon,
    lengthKm,
    widthKm,
    axis: (degrees * Math.PI) / 180,
  }));
  return areas.map((area, index) => ({
    ...area,
    geometry: outline(area, areas.toSpliced(index, 1)),
  }));
}

/**
 * What to build in each city. Other cities keep out of a featured city's radius, so that its
 * hotels are the same whichever of its suburbs are loaded.
 * @param {City[]} cities
 * @returns {CityPlan[]} Only the cities that get a hotel.
 */
export function planCities(cities) {
  const featured = cities.filter(({ id }) => FEATURED.has(id));
  return cities.flatMap((city) => {
    const facts = FEATURED.get(city.id);
    const [continent] = city.timeZone.split('/');
    const perMillion = HOTELS_PER_MILLION[continent] ?? ISLAND_HOTELS_PER_MILLION;
    const hotelCount = facts?.hotels ?? Math.round(perMillion * (city.population / 1e6) ** 0.85);
    if (hotelCount === 0) return [];

    const overlaps = (other) => distanceKm(city, other) < city.radiusKm + other.radiusKm;
    return {
      ...city,
      name: facts?.name ?? city.name,
      continent,
      hotelCount,
      building: facts?.building,
      areas: outlinedAreas(facts?.areas),
      places: [...spots(facts?.landmarks, 'landmark'), ...spots(facts?.stations, 'station')],
      airports: spots(facts?.airports, 'airport'),
      keepOut: facts ? [] : featured.filter(overlaps),
    };
  });
}
