import { join } from 'node:path';
import { readSettings, ROOT } from '../../scripts/lib/settings.js';

/**
 * A local copy of everything, with its own data and its own block of ten ports.
 * @typedef {object} Instance
 * @property {string} project
 * @property {string} dir Where its generated files go.
 * @property {number} firstPort
 * @property {number} apiPort
 * @property {number} fakesPort
 * @property {number} webPort
 * @property {Record<string, string>} [appSettings] Used in place of those in `.env`.
 * @property {string} host The address at which the app reaches this computer.
 */

const { DEV_HOST, TEST_SLOT = '0' } = readSettings();
const FAKES_OFFSET = 9;

const instance = (project, firstPort, overrides) => ({
  project,
  dir: join(ROOT, '.local', project),
  firstPort,
  apiPort: firstPort + 1,
  webPort: firstPort + 7,
  fakesPort: firstPort + FAKES_OFFSET,
  host: '127.0.0.1',
  ...overrides,
});

/** What `npm start` runs, on the ports in `supabase/config.toml`. */
export const DEV_INSTANCE = instance('roomwren', 54320, {
  webPort: 8081,
  ...(DEV_HOST && { host: DEV_HOST }),
});

const firstTestPort = 24320 + 10 * Number(TEST_SLOT);

/** What tests and benchmarks run against. TEST_SLOT lets several checkouts test at once. */
export const TEST_INSTANCE = instance(`roomwren-test-${TEST_SLOT}`, firstTestPort, {
  // Crash reports go to the fakes' port, where nothing takes them and tests can watch them.
  appSettings: {
    SENTRY_DSN: `http://key@127.0.0.1:${firstTestPort + FAKES_OFFSET}/1`,
    WEB_URL: '',
  },
});

/** Stands in for a new hosted project, in the test that sets one up from nothing. */
export const EMPTY_INSTANCE = instance(`roomwren-empty-${TEST_SLOT}`, firstTestPort + 1000);
