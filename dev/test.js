// `npm test [step…]`: sets up whatever the chosen steps need, on an instance of its own.
import { globSync } from 'tinyglobby';
import { CommandError } from '../scripts/lib/command.js';
import { chromiumInstallCommands, findChromium } from './runner/browser.js';
import { buildApp, serveBuild } from './runner/expo.js';
import { TEST_INSTANCE } from './runner/instances.js';
import { run } from './runner/processes.js';
import { startStack } from './runner/stack.js';
import { testDatabase } from './runner/supabase.js';

function once(start) {
  let started;
  return () => (started ??= start());
}

const stack = once(() => startStack(TEST_INSTANCE, { reset: true }));
const build = once(async () => buildApp(TEST_INSTANCE, await stack(), 'all'));

const nodeTests = (pattern, ...flags) =>
  run('node', [
    '--test',
    '--test-reporter=spec',
    // The app's modules, which some tests import, belong to a package that Metro needs typeless.
    '--disable-warning=MODULE_TYPELESS_PACKAGE_JSON',
    ...flags,
    ...globSync(pattern, { ignore: '**/node_modules' }),
  ]);

const STEPS = {
  lint: () => run('npm', ['run', 'lint']),
  unit: () => nodeTests('{bench,dev,scripts,supabase}/**/*.test.js'),
  component: () => run('jest', ['--config', 'mobile/jest.config.js']),
  async database() {
    await stack();
    return testDatabase(TEST_INSTANCE);
  },
  async functions() {
    await stack();
    // Some of these change the list of sources or the limits, which all of them share.
    return nodeTests('tests/{functions,operator}/**/*.test.js', '--test-concurrency=1');
  },
  async bundles() {
    await build();
    return nodeTests('tests/bundles/*.test.js');
  },
  async browser() {
    if (!findChromium()) for (const command of chromiumInstallCommands()) await run(...command);
    await build();
    await serveBuild(TEST_INSTANCE);
    return run('playwright', ['test']);
  },
};

// Steps in one round run concurrently. `bundles` uses every core, and `functions` and `browser`
// depend on real timeouts, so each of these runs alone.
const ROUNDS = [['lint', 'unit', 'database', 'component'], ['bundles'], ['functions'], ['browser']];

async function passes(name) {
  const started = Date.now();
  const report = (verdict, output) =>
    console.log(
      output,
      `\n── ${name} ${verdict} in ${Math.round((Date.now() - started) / 1000)} s\n`,
    );
  try {
    report('passed', await STEPS[name]());
    return true;
  } catch (error) {
    report('FAILED', error instanceof CommandError ? error.message : error);
    return false;
  }
}

const asked = process.argv.slice(2);
if (!asked.every((name) => name in STEPS)) {
  console.error(`The steps are: ${Object.keys(STEPS).join(', ')}.`);
  process.exit(2);
}

const failed = [];
for (const round of ROUNDS) {
  const names = round.filter((name) => asked.length === 0 || asked.includes(name));
  if (names.length > 0) console.log(`Running ${names.join(', ')}…`);
  await Promise.all(names.map(async (name) => (await passes(name)) || failed.push(name)));
}
console.log(failed.length > 0 ? `Failed: ${failed.join(', ')}.` : 'Every step passed.');
process.exit(failed.length > 0 ? 1 : 0);
