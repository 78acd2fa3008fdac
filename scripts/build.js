// `npm run build -- [options of expo export]`: the release bundles.
import { spawnSync } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { CommandError, runCommand } from './lib/command.js';
import { expoOptions, projectInSettings } from './lib/expo.js';
import { localStatus } from './lib/settings.js';

function runningProject() {
  const status = localStatus();
  if (!status) {
    throw new CommandError(
      'Set SUPABASE_URL and SUPABASE_PUBLISHABLE_KEY in .env, or run `npm start` for a local project.',
    );
  }
  return { apiUrl: status.API_URL, publishableKey: status.PUBLISHABLE_KEY };
}

await runCommand(() => {
  const project = projectInSettings() ?? runningProject();
  console.log(`Building for the Supabase project at ${project.apiUrl}.`);
  const args = [
    'export',
    // The Hermes compiler is unavailable on Arm Linux, and a native build compiles its own bundle.
    '--no-bytecode',
    // Metro's default is a single worker on a 2-core machine.
    `--max-workers=${availableParallelism()}`,
    ...process.argv.slice(2),
  ];
  const { cwd, env } = expoOptions(project);
  const options = { cwd, env: { ...process.env, ...env }, stdio: 'inherit' };
  process.exitCode = spawnSync('expo', args, options).status ?? 1;
});
