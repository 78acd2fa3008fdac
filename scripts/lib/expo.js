import { CommandError } from './command.js';
import { readSettings, ROOT } from './settings.js';

/** @typedef {{ apiUrl: string, publishableKey: string }} Project The Supabase that the app uses. */

/** @returns {Project | null} The project in `.env` or the environment, if there is one. */
export function projectInSettings() {
  const { SUPABASE_URL: apiUrl, SUPABASE_PUBLISHABLE_KEY: publishableKey } = readSettings();
  if (apiUrl && publishableKey) return { apiUrl, publishableKey };
  if (!apiUrl && !publishableKey) return null;
  throw new CommandError('Set both SUPABASE_URL and SUPABASE_PUBLISHABLE_KEY in .env, or neither.');
}

/**
 * Where, and with what settings, to run an `expo` command.
 * @param {Project} project
 */
export const expoOptions = ({ apiUrl, publishableKey }) => ({
  cwd: `${ROOT}mobile`,
  env: {
    SUPABASE_URL: apiUrl,
    SUPABASE_PUBLISHABLE_KEY: publishableKey,
    // Roomwren uses none of Expo's hosted services.
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: '1' }),
  },
});
