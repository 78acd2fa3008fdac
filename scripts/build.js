// `npm run build -- [options of expo export]`: the release bundles.
import { spawnSync } from 'node:child_process';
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
  // Hermes's compiler is missing for Arm Linux, and a native build compiles its own bundle anyway.
  const words = ['export', '--no-bytecode', ...process.argv.slice(2)];
  const { cwd, env } = expoOptions(project);
  const options = { cwd, env: { ...process.env, ...env }, stdio: 'inherit' };
  process.exitCode = spawnSync('expo', words, options).status ?? 1;
});
