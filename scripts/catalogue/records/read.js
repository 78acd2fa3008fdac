import { CommandError } from '../../lib/command.js';
import { readRows } from '../read/rows.js';
import { Columns } from './columns.js';
import { Rejection } from './values.js';

/**
 * Streams a file's usable rows as clean records, each with its `row`.
 * @param {import('../kinds/index.js').Kind} kind
 * @param {string} path
 * @param {{ columns?: Record<string, string> }} options Chosen columns by field, the kind's own
 *   options, and those of `readRows`.
 * @param {import('../tally.js').Tally} tally Counts the rows, and takes those that are rejected.
 */
export async function* readRecords(kind, path, options, tally) {
  const columns = new Columns(kind, options.columns ?? {});
  const clean = kind.cleaner(options);
  for await (const { row, cells, fault } of readRows(path, columns, options)) {
    tally.read += 1;
    let records = [];
    try {
      if (fault) throw new Rejection(fault);
      records = clean(columns.pick(cells));
    } catch (error) {
      if (error instanceof CommandError) throw new CommandError(`Row ${row}: ${error.message}`);
      if (!(error instanceof Rejection)) throw error;
      tally.reject({ row, ...error });
    }
    tally.first ??= records[0];
    for (const record of records) yield Object.assign(record, { row });
  }
}
