// `npm start`: serves the app against the project in .env or, with none set, a local one.
import { once } from 'node:events';
import { CommandError, runCommand } from '../scripts/lib/command.js';
import { readSettings } from '../scripts/lib/settings.js';
import { startDevServer } from './runner/expo.js';
import { DEV_INSTANCE } from './runner/instances.js';
import { scheduleSettle } from './runner/schedule.js';
import { startStack } from './runner/stack.js';

async function chooseBackend() {
  const { SUPABASE_URL: apiUrl, SUPABASE_PUBLISHABLE_KEY: publishableKey } = readSettings();
  if (apiUrl && publishableKey) {
    console.log(`Using the Supabase project at ${apiUrl}, as it is.`);
    return { apiUrl, publishableKey };
  }
  if (apiUrl || publishableKey) {
    throw new CommandError(
      'Set both SUPABASE_URL and SUPABASE_PUBLISHABLE_KEY in .env, or neither.',
    );
  }

  console.log('Starting a local Supabase…');
  const stack = await startStack(DEV_INSTANCE);
  scheduleSettle(stack);
  console.log(`
  Supabase      ${stack.apiUrl}
  Fake sellers  ${stack.fakesUrl}/sellers
  Sent mail     ${stack.mailUrl ?? stack.log}
  Roomwren      ${stack.webUrl}

  Test logins and cards are in dev/README.md. Ctrl-C stops everything.
`);
  return stack;
}

await runCommand(async () => {
  const [code] = await once(startDevServer(DEV_INSTANCE, await chooseBackend()), 'exit');
  process.exitCode = code ?? 0;
});
process.exit();
