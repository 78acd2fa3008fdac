import { items, readData } from './data.js';

/** @typedef {Record<string, string[]>} Culture The lists that `data/cultures.yaml` describes. */

const { international, ...regional } = readData('cultures');

/** A culture takes from the international one whatever lists it does not have. */
const toCulture = (lists) =>
  Object.fromEntries(
    Object.entries({ ...international, ...lists }).map(([name, list]) => [name, items(list)]),
  );

const INTERNATIONAL = toCulture({});
const BY_PLACE = new Map(
  Object.values(regional)
    .map(toCulture)
    .flatMap((culture) => culture.where.map((place) => [place, culture])),
);

/** @returns {Culture} */
export const cultureOf = ({ timeZone, country }) =>
  BY_PLACE.get(timeZone) ?? BY_PLACE.get(country) ?? INTERNATIONAL;
