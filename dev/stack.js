// `npm run stack`: keeps the test instance up, so that single test files can run against it.
import { parseArgs } from 'node:util';
import { runCommand } from '../scripts/lib/command.js';
import { startDevServer } from './runner/expo.js';
import { TEST_INSTANCE } from './runner/instances.js';
import { startStack } from './runner/stack.js';

const { values: options } = parseArgs({
  options: {
    reset: { type: 'boolean' },
    sample: { type: 'string' },
    web: { type: 'boolean' },
  },
});

await runCommand(async () => {
  const stack = await startStack(TEST_INSTANCE, options);
  if (options.web) startDevServer(TEST_INSTANCE, stack);
  console.log(`The test instance is up at ${stack.apiUrl}. Ctrl-C stops it.`);
});
if (process.exitCode) process.exit();
