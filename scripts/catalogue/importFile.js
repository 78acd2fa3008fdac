import { resolve } from 'node:path';
import { PassThrough } from 'node:stream';
import { Presets, SingleBar } from 'cli-progress';
import { CommandError } from '../lib/command.js';
import { writeCsv } from '../lib/csv.js';
import { withDatabase } from '../lib/database.js';
import { readRecords } from './records/read.js';
import { Tally } from './tally.js';

const BAR = {
  format: '{bar} {percentage}% {duration}s {step}',
  barsize: 24,
  clearOnComplete: true,
};
// Reading takes about as long as the database then needs to merge and index.
const READING_SHARE = 0.5;

async function readAndLoad(kind, path, options, tally) {
  const bar = new SingleBar(BAR, Presets.shades_classic);
  const onProgress = (share) => bar.update(share, { step: share < 1 ? 'reading' : 'saving' });
  const records = readRecords(kind, path, { ...options, onProgress }, tally);

  bar.start(options.dryRun ? 1 : 1 / READING_SHARE, 0, { step: 'starting' });
  try {
    if (options.dryRun) {
      while (!(await records.next()).done);
      return null;
    }
    const { rejections = [], ...outcome } = await withDatabase((client) =>
      kind.load(client, records, options),
    );
    for (const rejection of rejections) tally.reject(rejection);
    return outcome;
  } finally {
    bar.stop();
  }
}

/**
 * Imports one file, or with `dryRun` only reads it.
 * @param {import('./kinds/index.js').Kind} kind
 * @param {string} path
 * @param {{ dryRun?: boolean, rejects?: string }} options Also those of `readRecords`.
 * @returns {Promise<{ tally: Tally, outcome: import('./load/staging.js').Outcome | null }>}
 */
export async function importFile(kind, path, options) {
  if (options.rejects && resolve(options.rejects) === resolve(path)) {
    throw new CommandError('--rejects would overwrite the file being imported.');
  }
  const rejects = options.rejects ? new PassThrough({ objectMode: true }) : null;
  const tally = new Tally((rejection) => rejects?.write(rejection));
  const [outcome] = await Promise.all([
    readAndLoad(kind, path, options, tally).finally(() => rejects?.end()),
    rejects && writeCsv(rejects, ['row', 'reason', 'value'], options.rejects),
  ]);
  return { tally, outcome };
}
