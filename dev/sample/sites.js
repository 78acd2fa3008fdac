import { distanceKm } from '@roomwren/rules/geo';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { bearingTo, isOnLand, travel } from './land.js';

const TRIES = 12;

/**
 * @typedef {object} Site
 * @property {number} lat
 * @property {number} lon
 * @property {string} [locality] The popular area or airport that it belongs to.
 * @property {boolean} central
 * @property {boolean} atAirport
 * @property {number} side 0 in the middle of the city; 1 to 4 to its north, east, south or west.
 */

/** Most distances are short and a few are long, as hotels thin out from a centre. */
const fallOff = (meanKm, random) =>
  (-meanKm / 2) * Math.log(random.between(0.01, 1) * random.between(0.01, 1));

/** What draws a hotel, and how far from it the hotel stands. */
function attraction(city, random) {
  const { areas, places, airports, radiusKm } = city;
  if (random.chance(0.015 * airports.length)) {
    return { spot: random.pick(airports), km: random.between(1.8, 3.5) };
  }
  if (areas.length === 0) return { spot: city, km: fallOff(radiusKm / 7, random) };
  if (random.chance(0.1)) return { spot: random.pick(places), km: random.between(0.25, 0.9) };

  // The data lists a city's busiest areas first.
  const area = areas[random.weighted(areas.map((_, rank) => 1 / (rank + 5)))];
  const meanKm = random.chance(0.58) ? (area.lengthKm + area.widthKm) / 6 : radiusKm / 6;
  return { spot: area, km: fallOff(meanKm, random) };
}

/**
 * Finds dry ground for a hotel.
 * @param {import('./cities.js').CityPlan} city
 * @param {import('../random.js').Random} random
 * @returns {Site | null} Null on an islet, or in a suburb that a featured city covers.
 */
export function findSite(city, random) {
  for (let tried = 0; tried < TRIES; tried++) {
    const { spot, km } = attraction(city, random);
    const point = travel(spot, random.between(0, 2 * Math.PI), km);
    const trespasses = city.keepOut.some((other) => distanceKm(point, other) <= other.radiusKm);
    if (trespasses || !isOnLand(point)) continue;

    const atAirport = spot.kind === 'airport';
    const area = city.areas.find(({ geometry }) =>
      booleanPointInPolygon([point.lon, point.lat], geometry),
    );
    const inMiddle = distanceKm(city, point) < city.radiusKm / 8;
    const quarter = (Math.round(bearingTo(city, point) / (Math.PI / 2)) + 4) % 4;
    return {
      ...point,
      locality: atAirport ? spot.name : area?.name,
      central: inMiddle || Boolean(area),
      atAirport,
      side: inMiddle ? 0 : quarter + 1,
    };
  }
  return null;
}
