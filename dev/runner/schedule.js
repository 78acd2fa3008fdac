const EVERY_MS = 60_000;

/** Calls `settle` every minute, as pg_cron does on a hosted project. */
export function scheduleSettle({ apiUrl, publishableKey, secrets }) {
  const settle = () =>
    fetch(`${apiUrl}/functions/v1/settle`, {
      method: 'POST',
      headers: { apikey: publishableKey, 'x-settle-secret': secrets.SETTLE_SECRET },
    }).catch((error) => console.warn(`The settle function was not reached: ${error.message}`));
  setInterval(settle, EVERY_MS).unref();
}
