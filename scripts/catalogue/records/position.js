import { wktToGeoJSON } from 'betterknown';
import * as v from 'valibot';
import { middleOf } from '../derive/outlines.js';
import { swapGuard } from './swapped.js';
import { Rejection, toText } from './values.js';

/** @type {Record<string, import('./columns.js').Field>} */
export const GEOMETRY_FIELDS = {
  geometry: {
    option: 'geometry',
    names: 'geometry geom thegeom wkt geomwkt wktgeom geometrywkt geoshape geojson shape polygon',
  },
};

/** @type {Record<string, import('./columns.js').Field>} */
export const POSITION_FIELDS = {
  latitude: {
    option: 'lat',
    names: `latitude lat latitud latitudine breitengrad breite breedtegraad enlem широта 緯度 纬度 위도
      geolat gpslat latdd wgs84lat latwgs84 ylat y pointy ycoord coordy`,
    like: /^(?!.*longitud).*latitud/,
  },
  longitude: {
    option: 'lon',
    names: `longitude lon lng long longitud longitudine langengrad lange lengtegraad boylam долгота
      経度 经度 經度 경도 geolon geolong geolng gpslon gpslng londd wgs84lon lonwgs84 xlong x pointx xcoord coordx`,
    like: /^(?!.*latitud).*longitud/,
  },
  latLon: {
    option: 'lat-lon',
    names: 'latlon latlng latlong latitudelongitude geopoint2d geopoint',
  },
  lonLat: { option: 'lon-lat', names: 'lonlat lnglat longlat longitudelatitude' },
  pair: {
    names: `coordinates coordinate coords coord coordonnees coordonneesgps coordenadas koordinaten geolocation
      geolocalisation gps geo position point location`,
  },
  ...GEOMETRY_FIELDS,
};

const IN_ONE_COLUMN = ['latLon', 'lonLat', 'pair', 'geometry'];
export const POSITION_NEEDS = [
  ['latitude', ...IN_ONE_COLUMN],
  ['longitude', ...IN_ONE_COLUMN],
];

const OFF_THE_GLOBE = 'coordinates are not WGS 84 degrees';
const isOnGlobe = ([lon, lat]) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180;

const point = v.pipe(v.tuple([v.number(), v.number()]), v.check(isOnGlobe, OFF_THE_GLOBE));
const line = v.pipe(v.array(point), v.nonEmpty());
const ring = v.pipe(
  line,
  v.transform((spots) => (`${spots[0]}` === `${spots.at(-1)}` ? spots : [...spots, spots[0]])),
  v.minLength(4),
);
const polygon = v.pipe(v.array(ring), v.nonEmpty());
const shaped = (type, coordinates) => v.object({ type: v.literal(type), coordinates });
const geometrySchema = v.variant('type', [
  shaped('Point', point),
  shaped('MultiPoint', line),
  shaped('LineString', line),
  shaped('MultiLineString', v.pipe(v.array(line), v.nonEmpty())),
  shaped('Polygon', polygon),
  shaped('MultiPolygon', v.pipe(v.array(polygon), v.nonEmpty())),
]);

const UNREADABLE = 'unreadable geometry';

function parseGeometry(text) {
  try {
    return text.startsWith('{') ? JSON.parse(text) : wktToGeoJSON(text);
  } catch {
    throw new Rejection(UNREADABLE, text);
  }
}

/** A GeoJSON geometry, from one or from its text or WKT, with its rings closed. */
export function toGeometry(value) {
  if (value === undefined) throw new Rejection('no coordinates');
  const given = typeof value === 'string' ? parseGeometry(value.trim()) : value;
  const result = v.safeParse(geometrySchema, given, { abortEarly: true, message: UNREADABLE });
  if (!result.success) throw new Rejection(result.issues[0].message);
  return result.output;
}

const DEGREES =
  /^([NSEW])? ?([+-])?(\d+(?:\.\d+)?) ?[°º]? ?(?:([\d.]+) ?['′’] ?)?(?:([\d.]+) ?(?:["″”]|'') ?)?([NSEW])?$/i;

/** Degrees from "48.85", "48,85", "2.35° W" or "48°51'24"N". */
function toDegrees(value) {
  if (typeof value === 'number') return value;
  const text = toText(value).replace(',', '.').replace(/[−–]/, '-');
  const plain = Number(text.normalize('NFKC'));
  if (text && Number.isFinite(plain)) return plain;

  const match = text.length < 40 && DEGREES.exec(text);
  if (!match) throw new Rejection('unreadable coordinates', value);
  const [, before = '', sign = '', degrees, minutes = 0, seconds = 0, after = ''] = match;
  const size = Number(degrees) + minutes / 60 + seconds / 3600;
  return /[-SW]/i.test(before + sign + after) ? -size : size;
}

function toPair(value) {
  const text = toText(value).replace(/[()[\]]/g, '');
  // The bare comma comes last, as it may be a decimal mark.
  const splits = [';', ', ', ' ', ','].map((separator) => text.split(separator));
  const pair = Array.isArray(value) ? value : splits.find(({ length }) => length === 2);
  if (!(pair?.length >= 2)) throw new Rejection('unreadable coordinates', value);
  return pair.slice(0, 2).map(toDegrees);
}

// Overpass gives a way's outline as a list of { lat, lon }.
const fromOverpass = (nodes) => ({
  type: 'MultiPoint',
  coordinates: nodes.map((node) => [node?.lon, node?.lat]),
});

function fromGeometry(value) {
  const { lat, lon } = middleOf(toGeometry(Array.isArray(value) ? fromOverpass(value) : value));
  return [lat, lon];
}

function fromUnlabelledPair(value) {
  if (value.type || /^(?:point|\{)/i.test(toText(value))) return fromGeometry(value);
  // People write latitude first, and GeoJSON's lists have it last.
  return Array.isArray(value) ? toPair(value).reverse() : toPair(value);
}

// Each gives [lat, lon], or nothing where the row lacks its columns.
const READERS = [
  ({ latitude, longitude }) =>
    latitude !== undefined && longitude !== undefined && [latitude, longitude].map(toDegrees),
  ({ latLon }) => latLon && toPair(latLon),
  ({ lonLat }) => lonLat && toPair(lonLat).reverse(),
  ({ geometry }) => geometry && fromGeometry(geometry),
  ({ pair }) => pair && fromUnlabelledPair(pair),
];

/**
 * Reads one file's positions, each from the first of a row's POSITION_FIELDS that is in degrees:
 * publishers often give one in a national grid as well.
 * @param {Record<string, string>} [columns] Those that options name, whose order is then trusted.
 * @returns {(values: object) => { lat: number, lon: number }}
 */
export function positionReader(columns = {}) {
  const isChosen = Object.keys(POSITION_FIELDS).some((field) => columns[field]);
  const guard = isChosen ? null : swapGuard();
  return (values) => {
    let offGlobe;
    for (const read of READERS) {
      const [lat, lon] = read(values) || [0, 0];
      // 0, 0 is also what a failed geocoder leaves behind.
      if (lat === 0 && lon === 0) continue;
      if (isOnGlobe([lon, lat])) {
        guard?.(lat, lon);
        return { lat, lon };
      }
      offGlobe = [lat, lon];
    }
    if (!offGlobe) throw new Rejection('no coordinates');
    guard?.(...offGlobe);
    throw new Rejection(OFF_THE_GLOBE, offGlobe.join(', '));
  };
}
