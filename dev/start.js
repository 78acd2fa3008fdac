// `npm start`: serves the app against the project in .env or, with none set, a local one.
import { once } from 'node:events';
import { runCommand } from '../scripts/lib/command.js';
import { projectInSettings } from '../scripts/lib/expo.js';
import { startDevServer } from './runner/expo.js';
import { DEV_INSTANCE } from './runner/instances.js';
import { scheduleSettle } from './runner/schedule.js';
import { startStack } from './runner/stack.js';

async function chooseProject() {
  const project = projectInSettings();
  if (project) {
    console.log(`Using the Supabase project at ${project.apiUrl}, as it is.`);
    return project;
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
  const [code] = await once(startDevServer(DEV_INSTANCE, await chooseProject()), 'exit');
  process.exitCode = code ?? 0;
});
process.exit();
