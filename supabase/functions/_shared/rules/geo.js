const EARTH_RADIUS_KM = 6371.0088;
const RADIANS = Math.PI / 180;

/** @typedef {{ lat: number, lon: number }} Point */

/**
 * The great-circle distance between two points.
 * @param {Point} from
 * @param {Point} to
 */
export function distanceKm(from, to) {
  const northward = Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2;
  const eastward = Math.sin(((to.lon - from.lon) * RADIANS) / 2) ** 2;
  const haversine =
    northward + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * eastward;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
