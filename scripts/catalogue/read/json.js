import { Transform } from 'node:stream';
import Assembler from 'stream-json/Assembler.js';
import Parser from 'stream-json/Parser.js';
import { joined } from './text.js';

// Lists that publishers put beside their records.
const NOT_RECORDS = new Set(['links', 'fields', 'columns', 'errors', 'warnings', 'facet_groups']);

const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

/** A record's values by dotted path. A GeoJSON geometry stays whole. */
function cellsOf(record, prefix = '', cells = []) {
  for (const [key, value] of Object.entries(record)) {
    if (value === 'Feature') continue;
    const isGeometry = value?.type && (value.coordinates || value.geometries);
    if (isObject(value) && !isGeometry) cellsOf(value, `${prefix}${key}.`, cells);
    else cells.push([prefix + key, value]);
  }
  return cells;
}

/** Turns tokens into the objects in a document's outermost lists, holding one at a time. */
function outermostObjects() {
  const assembler = new Assembler();
  let listDepth = null;
  let isWanted = false;
  return new Transform({
    objectMode: true,
    transform(token, _encoding, next) {
      if (token.name === 'startArray' && listDepth === null) {
        listDepth = assembler.depth + 1;
        isWanted = !NOT_RECORDS.has(assembler.key);
      }
      assembler.consume(token);
      if (assembler.depth < listDepth) listDepth = null;
      if (token.name === 'endObject') {
        if (assembler.depth === listDepth && isWanted) this.push(assembler.current.pop());
        if (assembler.done && assembler.current.type === 'Feature') this.push(assembler.current);
      }
      next();
    },
  });
}

/** @returns {AsyncIterable<import('./rows.js').Row>} The records of a JSON or GeoJSON document. */
export async function* jsonRows(text) {
  let row = 0;
  const records = joined(text, new Parser({ streamValues: false }), outermostObjects());
  try {
    for await (const record of records) yield { row: ++row, cells: cellsOf(record) };
  } catch (error) {
    throw new Error(
      `It breaks off, or holds what JSON does not allow, such as NaN. ${error.message}`,
      { cause: error },
    );
  }
}

/** Whether a text begins as JSON does, and not with a title such as "[Draft] Hotels". */
export const isJson = (head) => /^\s*[[{]\s*[[\]{}"]/.test(head);

/** Whether a text begins with a whole object on a line of its own, and more follow. */
export const isJsonLines = (head) => /^\s*(?:\x1e|\{.*\}[ \t\r]*\n\s*\{)/.test(head);

/** One line of JSON Lines, or of a GeoJSON sequence, as the rest of a Row. */
export function jsonLine(line) {
  try {
    return { cells: cellsOf(JSON.parse(line.replace('\x1e', ''))) };
  } catch {
    return { fault: 'not a JSON object' };
  }
}
