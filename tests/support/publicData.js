import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { ROOT } from '../../scripts/lib/settings.js';

// Third parties' files, under licences of their own, so they are kept outside the project.
const DIR = resolve(ROOT, process.env.PUBLIC_DATA_DIR ?? '../shared/data');

/** The path of a public test file, such as `hotels/paris-osm.geojson`. */
export const publicFile = (name) => resolve(DIR, name);

/** Options for a test that reads public files: where they are absent it skips, and says why. */
export const NEEDS_PUBLIC_DATA = {
  skip: !existsSync(DIR) && 'the public test files are absent; set PUBLIC_DATA_DIR',
};
