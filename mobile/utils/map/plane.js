import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

/**
 * A map here spans a city at most, so it is drawn on a flat plane around an origin of its own:
 * `x` kilometres east and `y` south. The date line is then nowhere special.
 * @typedef {import('@roomwren/rules/geo').Point} Point
 * @typedef {Point & { widthKm: number, heightKm: number }} Frame A centre and the ground around it.
 */

export const KM_PER_DEGREE = 111.195;
const REGION_MARGIN = 1.4;

const wrap = (lon) => ((((lon + 180) % 360) + 360) % 360) - 180;
const kmPerDegreeEast = ({ lat }) => KM_PER_DEGREE * Math.cos((lat * Math.PI) / 180);

export const toPlane = (origin, { lat, lon }) => ({
  x: wrap(lon - origin.lon) * kmPerDegreeEast(origin),
  y: (origin.lat - lat) * KM_PER_DEGREE,
});

export const fromPlane = (origin, { x, y }) => ({
  lat: origin.lat - y / KM_PER_DEGREE,
  lon: wrap(origin.lon + x / kmPerDegreeEast(origin)),
});

/** @returns {Frame} The smallest that holds all `points` and is at least `leastKm` each way. */
export function frameOf(points, leastKm = 0) {
  const spots = points.map((point) => toPlane(points[0], point));
  const [across, down] = ['x', 'y'].map((axis) => {
    const low = spots.reduce((least, spot) => Math.min(least, spot[axis]), 0);
    const high = spots.reduce((most, spot) => Math.max(most, spot[axis]), 0);
    return { middle: (low + high) / 2, span: Math.max(leastKm, high - low) };
  });
  return {
    ...fromPlane(points[0], { x: across.middle, y: down.middle }),
    widthKm: across.span,
    heightKm: down.span,
  };
}

/** A {@link Frame} as a react-native-maps region, with a margin for the tags at its edge. */
export const regionOf = (frame) => ({
  latitude: frame.lat,
  longitude: frame.lon,
  latitudeDelta: (frame.heightKm * REGION_MARGIN) / KM_PER_DEGREE,
  longitudeDelta: (frame.widthKm * REGION_MARGIN) / kmPerDegreeEast(frame),
});

/** An area's parts, each as its outline followed by its holes, as rings of {@link Point}s. */
export const partsOf = ({ polygon }) =>
  polygon.coordinates.map((part) => part.map((ring) => ring.map(([lon, lat]) => ({ lat, lon }))));

/** The area under a point. Where several overlap it is the smallest, so that each can be tapped. */
export function areaAt(areas, { lat, lon }) {
  function size(area) {
    const { widthKm, heightKm } = frameOf(partsOf(area).flat(2));
    return widthKm * heightKm;
  }
  return areas
    .filter(({ polygon }) => booleanPointInPolygon([lon, lat], polygon))
    .sort((a, b) => size(a) - size(b))[0];
}
