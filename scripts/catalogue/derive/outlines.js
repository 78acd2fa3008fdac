import { pointOnFeature } from '@turf/point-on-feature';
import { simplify } from '@turf/simplify';

const MOST_POINTS_DRAWN = 300;
// In degrees: from about 2 m to about 1 km.
const TOLERANCES = Array.from({ length: 10 }, (_, step) => 0.00002 * 2 ** step);

/** A GeoJSON Polygon or MultiPolygon as a MultiPolygon. */
export const asMultiPolygon = ({ type, coordinates }) => ({
  type: 'MultiPolygon',
  coordinates: type === 'Polygon' ? [coordinates] : coordinates,
});

/** A position on any GeoJSON geometry: its middle, where that lies inside it. */
export function middleOf(geometry) {
  const point = geometry.type === 'Point' ? geometry : pointOnFeature(geometry).geometry;
  const [lon, lat] = point.coordinates;
  return { lat, lon };
}

// Rings go one by one, as lines: Turf refuses a whole polygon when one sliver of it collapses.
function simplifyParts(parts, tolerance) {
  const thin = (coordinates) => simplify({ type: 'LineString', coordinates }, { tolerance });
  const enclosesLand = (ring) => ring.length >= 4;
  return parts
    .map((rings) => rings.map((ring) => thin(ring).coordinates))
    .filter(([outline]) => enclosesLand(outline))
    .map((rings) => rings.filter(enclosesLand));
}

/** A MultiPolygon with few enough points for a phone to draw; null if it already has. */
export function simplified({ type, coordinates }) {
  let parts = coordinates;
  for (const tolerance of TOLERANCES) {
    if (parts.flat(2).length <= MOST_POINTS_DRAWN) break;
    const simpler = simplifyParts(parts, tolerance);
    if (simpler.length > 0) parts = simpler;
  }
  return parts === coordinates ? null : { type, coordinates: parts };
}
