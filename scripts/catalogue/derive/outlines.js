import { pointOnFeature } from '@turf/point-on-feature';
import { simplify } from '@turf/simplify';

const MOST_POINTS_DRAWN = 300;
// In degrees: from about 2 m to about 1 km.
const TOLERANCES = Array.from({ length: 10 }, (_, step) => 0.00002 * 2 ** step);

const pointCount = (multiPolygon) => multiPolygon.coordinates.flat(2).length;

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

/** A MultiPolygon with few enough points for a phone to draw; null if it already has. */
export function simplified(multiPolygon) {
  let simple = null;
  for (const tolerance of TOLERANCES) {
    if (pointCount(simple ?? multiPolygon) <= MOST_POINTS_DRAWN) break;
    simple = simplify(simple ?? multiPolygon, { tolerance });
  }
  return simple;
}
