import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { delimiter, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { CommandError } from '../../scripts/lib/command.js';
import { ROOT } from '../../scripts/lib/settings.js';

const PATH = [join(ROOT, 'node_modules/.bin'), process.env.PATH].join(delimiter);
const children = new Set();

// A signal skips the exit handlers unless it is turned into an exit.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(130));
process.on('exit', () => children.forEach((child) => child.kill()));

/** Starts a program that ends no later than this process does. */
export function launch(command, args, { env, ...options } = {}) {
  const child = spawn(command, args, {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, PATH, ...env },
    ...options,
  });
  children.add(child);
  return child.on('exit', () => children.delete(child));
}

/** Runs a program to its end and returns what it printed, which a failure shows as its message. */
export async function run(command, args, options) {
  const child = launch(command, args, { stdio: ['ignore', 'pipe', 'pipe'], ...options });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  const [code] = await once(child, 'close');
  if (code !== 0) throw new CommandError(`${output}\n\`${command} ${args[0]}\` failed.`);
  return output;
}

/** Whether a server answers `url` with success. */
export const answers = (url, init) =>
  fetch(url, init).then(
    (response) => response.ok,
    () => false,
  );

/** Waits up to a minute for `isReady`, then fails with `complaint`. */
export async function waitUntil(isReady, complaint) {
  const deadline = Date.now() + 60_000;
  while (!(await isReady())) {
    if (Date.now() > deadline) throw new CommandError(complaint);
    await sleep(150);
  }
}
