import { distanceKm } from '@roomwren/rules/geo';
import Flatbush from 'flatbush';
import { find as zonesAt, setCache } from 'geo-tz/all';
import { LRUCache } from 'lru-cache';
import { CommandError } from '../../lib/command.js';

const KM_PER_DEGREE = 111;
const NEAREST_TOWNS = 30;
const BATCH_SIZE = 50_000;
// How far past a town's radius its name is still the best one for a hotel's whereabouts.
const COUNTRYSIDE_KM = 25;
// A town is part of a neighbour that reaches it and has this many times its people.
const SUBURB_RATIO = 3;

// By default geo-tz keeps every border that it has read, which comes to most of a gigabyte.
setCache({ store: new LRUCache({ max: 50 }) });

/** How far a city's hotels lie from its centre: from 5 km for a village to 25 km. */
export const cityRadiusKm = (population) =>
  Math.min(25, Math.round(5 + Math.sqrt(population) / 110));

const least = (items, measure) =>
  items.reduce((best, item) => (measure(item) < measure(best) ? item : best));

const zoneOf = ({ timeZone, lat, lon }) => timeZone ?? zonesAt(lat, lon)[0];

function fillZones(batch) {
  const byStrip = (a, b) => Math.floor(a.lon / 3) - Math.floor(b.lon / 3) || a.lat - b.lat;
  for (const record of batch.toSorted(byStrip)) record.timeZone = zoneOf(record);
  return batch;
}

/**
 * Passes records on in their order, with `timeZone` set. Looking up a batch from south to north,
 * strip by strip, reads each stretch of border once, where a shuffled file would reread it.
 */
export async function* withTimeZones(records) {
  const batch = [];
  for await (const record of records) {
    if (batch.push(record) === BATCH_SIZE) yield* fillZones(batch.splice(0));
  }
  yield* fillZones(batch);
}

/** Says which city, country and time zone a position belongs to. */
export class Atlas {
  #cities;
  #byId;
  #reaches;

  /** @param {{ id, name, region, country, lat, lon, timeZone, population, radiusKm }[]} cities */
  constructor(cities) {
    this.#cities = cities;
    this.#byId = new Map(cities.map((city) => [city.id, city]));
    this.#reaches = new Flatbush(cities.length);
    for (const { lat, lon, radiusKm } of cities) {
      const height = radiusKm / KM_PER_DEGREE;
      const width = height / Math.cos((lat * Math.PI) / 180);
      this.#reaches.add(lon - width, lat - height, lon + width, lat + height);
    }
    this.#reaches.finish();
  }

  /** The atlas of the cities in the catalogue. */
  static async read(client) {
    const { rows } = await client.query(`
      select id, name, region, country, lat, lon, time_zone as "timeZone", population,
        radius_km as "radiusKm"
      from public.destinations where type = 'city' order by id`);
    if (rows.length > 0) return new Atlas(rows);
    throw new CommandError(
      'The catalogue has no cities yet. Run `npm run catalogue -- destinations` first.',
    );
  }

  #reaching(point) {
    return this.#reaches
      .search(point.lon, point.lat, point.lon, point.lat)
      .map((index) => this.#cities[index])
      .filter((city) => distanceKm(city, point) <= city.radiusKm);
  }

  #townAt(point, timeZone) {
    // Zones end at borders, so a town in the same zone is on the right side of one.
    const inZone = (city) => city.timeZone === timeZone;
    const reaching = this.#reaching(point).filter(inZone);
    // A town's width grows with the root of its population, so the edge of Paris is still Paris.
    const remoteness = (city) => distanceKm(city, point) / Math.sqrt(city.population + 500);
    if (reaching.length > 0) return least(reaching, remoteness);

    const nearest = this.#reaches
      .neighbors(point.lon, point.lat, NEAREST_TOWNS)
      .map((index) => this.#cities[index]);
    const choices = nearest.some(inZone) ? nearest.filter(inZone) : nearest;
    return least(choices, (city) => distanceKm(city, point));
  }

  #city(id) {
    if (!this.#byId.has(id)) throw new CommandError(`The catalogue has no city "${id}".`);
    return this.#byId.get(id);
  }

  /**
   * Works out what a record leaves unsaid. `city` is null far from any town.
   * @param {{ lat: number, lon: number, cityId?: string, country?: string, timeZone?: string }} record
   * @returns {{ city: object | null, country: string, timeZone: string }}
   */
  locate(record) {
    const zone = zoneOf(record);
    const town = record.cityId ? this.#city(record.cityId) : this.#townAt(record, zone);
    const isNear =
      Boolean(record.cityId) || distanceKm(town, record) <= town.radiusKm + COUNTRYSIDE_KM;
    const isOffshore = zone.startsWith('Etc/');
    return {
      city: isNear ? town : null,
      country: record.country ?? town.country,
      timeZone: isOffshore && isNear ? town.timeZone : zone,
    };
  }

  /** Like `locate`, but a suburb gives way to its great city, as travellers think of it. */
  locateInGreatCity(record) {
    const found = this.locate(record);
    if (record.cityId || !found.city) return found;
    const { country, population } = found.city;
    const greater = [...this.#reaching(record), ...this.#reaching(found.city)].filter(
      (city) => city.country === country && city.population > population * SUBURB_RATIO,
    );
    return { ...found, city: least([found.city, ...greater], (city) => -city.population) };
  }
}
