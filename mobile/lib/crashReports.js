import { SETTINGS } from './settings';

// Loaded only where a DSN is set, and beside the first screen rather than before it. If it cannot
// be loaded, reports are dropped, as they are when Sentry cannot be reached.
const sentry = SETTINGS.sentryDsn ? import('./sentry').catch(() => null) : null;

/** Reports an error that the app caught. Those that it did not catch are reported by themselves. */
export async function reportCrash(error) {
  (await sentry)?.captureException(error);
}
