import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';
import { ROOT } from '../../scripts/lib/settings.js';
import { launch, run } from './processes.js';

/** @typedef {{ apiUrl: string, publishableKey: string }} Backend */

const expoOptions = ({ appSettings }, { apiUrl, publishableKey }) => ({
  cwd: join(ROOT, 'mobile'),
  env: {
    ...appSettings,
    SUPABASE_URL: apiUrl,
    SUPABASE_PUBLISHABLE_KEY: publishableKey,
    // Roomwren uses none of Expo's hosted services.
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: '1' }),
  },
});

/** Starts Expo's development server, for the web and for phones. */
export const startDevServer = (instance, backend) =>
  launch('expo', ['start', '--port', String(instance.webPort)], expoOptions(instance, backend));

/** The folder that holds an instance's release bundles. */
export const bundlesDir = ({ dir }) => join(dir, 'dist');

/**
 * Makes the release bundles, as `npm run build` does.
 * @param {import('./instances.js').Instance} instance
 * @param {Backend} backend
 * @param {'web' | 'all'} platform
 */
export const buildApp = (instance, backend, platform) =>
  run(
    'npm',
    ['run', 'build', '--', '--platform', platform, '--output-dir', bundlesDir(instance)],
    expoOptions(instance, backend),
  );

/** Serves the built web app as a static host would, for as long as this process has other work. */
export async function serveBuild(instance) {
  const files = sirv(bundlesDir(instance), { single: true, dotfiles: true });
  await once(createServer(files).listen(instance.webPort, 'localhost').unref(), 'listening');
}
