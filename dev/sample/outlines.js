import { distanceKm } from '@roomwren/rules/geo';
import { seededRandom } from '../random.js';
import { bearingTo, isOnLand, travel } from './land.js';

const CORNERS = 28;
const STREET_KM = 0.03;
const TURN = 2 * Math.PI;

/** How far an area reaches on a bearing, as a round-cornered block along its main axis. */
function reach({ lengthKm, widthKm, axis }, bearing) {
  const along = Math.abs(Math.cos(bearing - axis)) / (lengthKm / 2);
  const across = Math.abs(Math.sin(bearing - axis)) / (widthKm / 2);
  return (along ** 3 + across ** 3) ** (-1 / 3);
}

/** How far an area may reach before it meets the street that parts it from a neighbour. */
function reachBefore(neighbour, area, bearing) {
  const towards = bearingTo(area, neighbour);
  const share = reach(area, towards) / (reach(area, towards) + reach(neighbour, towards));
  const approach = Math.cos(bearing - towards);
  return approach > 0 ? (distanceKm(area, neighbour) * share - STREET_KM) / approach : Infinity;
}

/**
 * An uneven outline around an area's true centre, which stops at the coast and at its neighbours.
 * @param {import('./cities.js').Area} area
 * @param {import('./cities.js').Area[]} neighbours
 * @returns {object} A GeoJSON Polygon.
 */
export function outline(area, neighbours) {
  const random = seededRandom(`${area.name} ${area.lat}`);
  const waves = [3, 4, 7].map((count) => ({ count, phase: random.between(0, TURN) }));

  const ring = Array.from({ length: CORNERS }, (_, corner) => {
    // GeoJSON winds anticlockwise, against the compass.
    const bearing = (-TURN * random.around(corner, 0.45)) / CORNERS;
    const swell = waves.reduce(
      (sum, { count, phase }) => sum + (0.28 / count) * Math.sin(count * bearing + phase),
      random.around(1, 0.09),
    );
    let km = Math.min(
      reach(area, bearing) * swell,
      ...neighbours.map((neighbour) => reachBefore(neighbour, area, bearing)),
    );
    while (km > 2 * STREET_KM && !isOnLand(travel(area, bearing, km))) km -= STREET_KM;
    const { lat, lon } = travel(area, bearing, km);
    return [lon, lat];
  });
  return { type: 'Polygon', coordinates: [[...ring, ring[0]]] };
}
