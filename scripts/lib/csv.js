import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';
import { CommandError } from './command.js';

/**
 * Writes rows as CSV that a spreadsheet opens safely: accents intact, and no text run as a formula.
 * @param {Iterable<object> | AsyncIterable<object>} rows
 * @param {string[]} columns
 * @param {string} [path] Standard output when left out.
 */
export async function writeCsv(rows, columns, path) {
  const csv = stringify({ columns, header: true, bom: true, escape_formulas: true });
  try {
    await pipeline(rows, csv, path ? createWriteStream(path) : process.stdout);
  } catch (error) {
    throw error.syscall ? new CommandError(`Cannot write the file. ${error.message}`) : error;
  }
}
