import { parse } from 'csv-parse';
import { parse as parseAll } from 'csv-parse/sync';
import { joined } from './text.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MOST_TITLE_ROWS = 30;
const DIALECT = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  // Room for a detailed outline in one cell, but not for the rest of a file after a stray quote.
  max_record_size: 20_000_000,
};

const filled = (cells) => cells.filter((cell) => cell.trim());

/** The delimiter and the row under which most columns are known, or failing that, are named. */
function findHeader(head, columns) {
  const options = { ...DIALECT, to: MOST_TITLE_ROWS + 1, skip_records_with_error: true };
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parseAll(head, { ...options, delimiter }).map((names, index) => ({
      delimiter,
      names,
      row: index + 1,
      known: columns.countKnown(names),
      width: filled(names).length,
    })),
  );
  return candidates.sort((a, b) => b.known - a.known || b.width - a.width)[0] ?? { names: [] };
}

/** @returns {AsyncIterable<import('./rows.js').Row>} The rows under the header, numbered as in a sheet. */
export async function* csvRows(text, head, columns) {
  const header = findHeader(head, columns);
  columns.requireAmong(filled(header.names));

  let row = 0;
  for await (const cells of joined(text, parse({ ...DIALECT, delimiter: header.delimiter }))) {
    row += 1;
    const width = cells.findLastIndex((cell) => cell.trim()) + 1;
    if (row <= header.row || width === 0) continue;
    yield width > header.names.length
      ? { row, fault: `more cells than the header has (an unquoted "${header.delimiter}"?)` }
      : { row, cells: header.names.map((name, index) => [name, cells[index]]) };
  }
}
