import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** The environment, with the project's `.env` filling what it leaves unset. */
export function readSettings() {
  if (existsSync(`${ROOT}.env`)) process.loadEnvFile(`${ROOT}.env`);
  return process.env;
}

/**
 * What `supabase status` says of a local project.
 * @param {string[]} [flags]
 * @returns {Record<string, string> | null} Null without the command, or with nothing running.
 */
export function localStatus(flags = []) {
  try {
    const options = { cwd: ROOT, encoding: 'utf8', stdio: ['ignore', 'pipe', 'ignore'] };
    return JSON.parse(execFileSync('supabase', ['status', '-o', 'json', ...flags], options));
  } catch {
    return null;
  }
}
