import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { KINDS } from '../../scripts/catalogue/kinds/index.js';
import { readRecords } from '../../scripts/catalogue/records/read.js';
import { Tally } from '../../scripts/catalogue/tally.js';

const DIR = mkdtempSync(join(tmpdir(), 'roomwren-files-'));
process.on('exit', () => rmSync(DIR, { recursive: true }));
let written = 0;

/** Saves text or bytes in a file that lasts as long as the test run, and gives its path. */
export function fileOf(content, extension = 'txt') {
  const path = join(DIR, `${++written}.${extension}`);
  writeFileSync(path, content);
  return path;
}

/** Reads a file as the catalogue command does: its clean `records`, and the command's counts. */
export async function readFileAs(kind, path, options = {}) {
  const tally = new Tally();
  const records = [];
  for await (const record of readRecords(KINDS[kind], path, options, tally)) records.push(record);
  return { records, ...tally.toJSON() };
}

/** As `readFileAs`, for a file's content. */
export const readAs = (kind, content, options) => readFileAs(kind, fileOf(content), options);
