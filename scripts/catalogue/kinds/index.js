import { areas } from './areas.js';
import { hotelIds } from './hotelIds.js';
import { hotels } from './hotels.js';
import { places } from './places.js';
import { rates } from './rates.js';
import { tips } from './tips.js';

/**
 * @typedef {object} Kind One sort of thing that files can hold.
 * @property {string} summary
 * @property {Record<string, import('../records/columns.js').Field>} fields
 * @property {string[][]} needs A file must have one field from each list.
 * @property {{ flags, description, choices?, mandatory? }[]} [options] Beyond those for columns.
 * @property {(options: object) => (values: object) => object[]} cleaner Makes the function that
 *   turns each row of one file into records, or throws a Rejection.
 * @property {(client, records, options) => Promise<import('../load/staging.js').Outcome>} load
 */

/** @type {Record<string, Kind>} By the name of its command. */
export const KINDS = { hotels, areas, places, tips, 'hotel-ids': hotelIds, rates };
