import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';
import { expoOptions } from '../../scripts/lib/expo.js';
import { ROOT } from '../../scripts/lib/settings.js';
import { launch, run } from './processes.js';

function optionsFor({ appSettings }, project) {
  const { cwd, env } = expoOptions(project);
  return { cwd, env: { ...env, ...appSettings } };
}

/** Starts Expo's development server, for the web and for phones. */
export const startDevServer = (instance, project) =>
  launch('expo', ['start', '--port', String(instance.webPort)], optionsFor(instance, project));

/** The folder that holds an instance's release bundles. */
export const bundlesDir = ({ dir }) => join(dir, 'dist');

/**
 * Makes the release bundles, as `npm run build` does.
 * @param {import('./instances.js').Instance} instance
 * @param {import('../../scripts/lib/expo.js').Project} project
 * @param {'web' | 'all'} platform
 */
export const buildApp = (instance, project, platform) =>
  run(
    'node',
    [`${ROOT}scripts/build.js`, '--platform', platform, '--output-dir', bundlesDir(instance)],
    optionsFor(instance, project),
  );

/** Serves the built web app as a static host would, for as long as this process has other work. */
export async function serveBuild(instance) {
  const files = sirv(bundlesDir(instance), { single: true, dotfiles: true });
  await once(createServer(files).listen(instance.webPort, 'localhost').unref(), 'listening');
}
