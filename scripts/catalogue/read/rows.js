import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import { CommandError } from '../../lib/command.js';
import { csvRows } from './csv.js';
import { geonamesFields, isGeonames } from './geonames.js';
import { isJson, isJsonLines, jsonLine, jsonRows } from './json.js';
import { readText } from './text.js';

/**
 * @typedef {object} Row
 * @property {number} row Its place in the file: the sheet's row, the line, or the record's number.
 * @property {[string, unknown][]} [cells] Column names, as the file has them, and values.
 * @property {string} [fault] Why it has no cells.
 */

const HEAD_CHARS = 256 * 1024;

/** The start of a stream of text, and the stream again from its start. */
async function peek(chunks) {
  let head = '';
  while (head.length < HEAD_CHARS) {
    const { value, done } = await chunks.next();
    if (done) break;
    head += value;
  }
  async function* whole() {
    yield head;
    yield* chunks;
  }
  return { head, text: Readable.from(whole()) };
}

async function* lineRows(input, readLine) {
  let row = 0;
  for await (const line of createInterface({ input, crlfDelay: Infinity })) {
    row += 1;
    if (line.trim()) yield { row, ...readLine(line) };
  }
}

// JSON has no header, so only its end shows which columns it lacks.
async function* checkedAtEnd(rows, columns) {
  const names = new Set();
  for await (const row of rows) {
    for (const [name] of row.cells ?? []) names.add(name);
    yield row;
  }
  if (names.size === 0) throw new CommandError('It holds no list of records.');
  columns.requireAmong([...names]);
}

const geonamesLine = (line) => ({ cells: Object.entries(geonamesFields(line)) });

/**
 * Streams a file's rows. Its content decides its format, whatever it is called.
 * @param {string} path
 * @param {import('../records/columns.js').Columns} columns Tells a header from the titles above it.
 * @param {{ encoding?: string, onProgress?: (share: number) => void }} options
 * @returns {AsyncIterable<Row>}
 */
export async function* readRows(path, columns, options) {
  try {
    const { head, text } = await peek(readText(path, options));
    if (isJsonLines(head)) yield* checkedAtEnd(lineRows(text, jsonLine), columns);
    else if (isJson(head)) yield* checkedAtEnd(jsonRows(text), columns);
    else if (isGeonames(head)) yield* lineRows(text, geonamesLine);
    else yield* csvRows(text, head, columns);
  } catch (error) {
    throw new CommandError(`Cannot read ${path}. ${error.message}`, { cause: error });
  }
}
