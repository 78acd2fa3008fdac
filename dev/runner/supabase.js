import { spawnSync } from 'node:child_process';
import { CommandError } from '../../scripts/lib/command.js';
import { localStatus } from '../../scripts/lib/settings.js';
import { answers, run, waitUntil } from './processes.js';
import { stageProject } from './staging.js';

const NO_SUPABASE = `Roomwren needs Supabase, and there is no \`supabase\` command on PATH. Either:
  - install the Supabase CLI (https://supabase.com/docs/guides/local-development), or
  - for \`npm start\`, copy .env.example to .env and set SUPABASE_URL and SUPABASE_PUBLISHABLE_KEY.`;

// The official CLI runs Docker and reads its ports from config.toml; others take a flag.
function isOfficialCli() {
  const help = spawnSync('supabase', ['--help'], { encoding: 'utf8' });
  if (help.error) throw new CommandError(NO_SUPABASE);
  return !help.stdout.includes('--port');
}

const flagsFor = ({ dir, apiPort }) => [
  '--workdir',
  dir,
  ...(isOfficialCli() ? [] : ['--port', String(apiPort)]),
];

/** This computer's name as the functions see it: a container has a loopback of its own. */
export const hostFromFunctions = () => (isOfficialCli() ? 'host.docker.internal' : '127.0.0.1');

/**
 * Starts and migrates an instance's local Supabase, and stops it on exit unless it was running.
 * No command here names a linked or remote project.
 * @param {import('./instances.js').Instance} instance
 * @param {{ secrets: Record<string, string>, reset?: boolean }} options
 */
export async function startSupabase(instance, { secrets, reset }) {
  const flags = flagsFor(instance);
  const supabase = (...words) => run('supabase', [...words, ...flags]);
  const functionsAnswer = () =>
    answers(`http://127.0.0.1:${instance.apiPort}/functions/v1/feedback`, { method: 'OPTIONS' });

  if (!(await functionsAnswer()))
    process.on('exit', () => spawnSync('supabase', ['stop', ...flags]));
  stageProject(instance, secrets);
  // A reset must work even where the old data no longer takes the migrations.
  if (reset) await Promise.allSettled([supabase('start')]);
  const report = await (reset ? supabase('db', 'reset') : supabase('start'));
  if (!reset) await supabase('migration', 'up');

  const log = /^Log\b.*: (.+)$/m.exec(report)?.[1] ?? null;
  await waitUntil(functionsAnswer, `The Edge Functions did not start. See ${log ?? 'their log'}.`);

  const status = localStatus(flags);
  // A server without Docker sets its data API up on the first request, which must come alone.
  const firstRead = [
    `${status.API_URL}/rest/v1/chains?limit=1`,
    { headers: { apikey: status.PUBLISHABLE_KEY } },
  ];
  await waitUntil(() => answers(...firstRead), 'The data API did not start.');

  return {
    apiUrl: status.API_URL.replace('127.0.0.1', instance.host),
    publishableKey: status.PUBLISHABLE_KEY,
    secretKey: status.SECRET_KEY,
    databaseUrl: status.DB_URL,
    mailUrl: status.INBUCKET_URL ?? null,
    log,
  };
}

/** Runs the pgTAP tests against a started instance. */
export const testDatabase = (instance) => run('supabase', ['test', 'db', ...flagsFor(instance)]);
