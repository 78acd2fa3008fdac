import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { PassThrough, pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { decodeStream } from 'iconv-lite';
import { openPromise as openZip } from 'yauzl';
import { CommandError } from '../../lib/command.js';

const DATA_FILE = /\.(?:csv|tsv|txt|(?:geo|nd)?json\w*)$/i;
const PACKAGING = /readme|licen[cs]e|^__MACOSX/i;

/** Pipes streams together. A failure in any of them reaches whoever reads the last. */
export const joined = (...streams) => pipeline(...streams, () => {});

async function openZipped(path) {
  const zip = await openZip(path, { autoClose: false });
  const entries = [];
  for await (const entry of zip.eachEntry()) {
    if (DATA_FILE.test(entry.fileName) && !PACKAGING.test(entry.fileName)) entries.push(entry);
  }
  if (entries.length !== 1) {
    throw new CommandError(`It holds ${entries.length} data files. Unpack it and name one.`);
  }
  const stored = await zip.openReadStreamPromise(entries[0]);
  zip.close();
  return { stored, size: entries[0].uncompressedSize };
}

async function openStored(path) {
  if (/\.(?:xlsx?|ods|numbers)$/i.test(path))
    throw new CommandError('Save the sheet as CSV first.');
  if (/\.zip$/i.test(path)) return openZipped(path);
  const { size } = await stat(path);
  return { stored: createReadStream(path), size };
}

async function hasUtf16Mark(bytes) {
  await once(bytes, 'readable');
  const start = bytes.read(2);
  if (!start) throw new CommandError('It is empty.');
  bytes.unshift(start);
  return ['fffe', 'feff'].includes(start.toString('hex'));
}

/**
 * Streams the text of a file, which may be zipped or gzipped.
 * @param {string} path
 * @param {{ encoding?: string, onProgress?: (share: number) => void }} options
 */
export async function* readText(path, { encoding = 'utf-8', onProgress }) {
  const { stored, size } = await openStored(path);
  let done = 0;
  const counted = stored.map((chunk) => {
    done += chunk.length;
    onProgress?.(done / size);
    return chunk;
  });
  const bytes = joined(counted, /\.gz$/i.test(path) ? createGunzip() : new PassThrough());
  const charset = (await hasUtf16Mark(bytes)) ? 'utf-16' : encoding;
  try {
    yield* joined(bytes, decodeStream(charset, { fatal: true }));
  } catch (error) {
    if (error.code !== 'ERR_ENCODING_INVALID_ENCODED_DATA') throw error;
    throw new CommandError(
      `It is not ${charset} text. Name its encoding, as in --encoding windows-1252.`,
    );
  }
}
