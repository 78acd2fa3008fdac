import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { sql, stack } from '../../tests/support/stack.js';
import { launchOptions, PHONE } from '../runner/browser.js';
import * as booking from './booking.js';
import * as finding from './finding.js';
import * as profile from './profile.js';

// Long enough for a sheet to come to rest and its pictures to load.
const SETTLE_MS = 700;

/** Playwright's options for each size of page. */
export const SIZES = {
  phone: { deviceScaleFactor: 2 },
  small: { viewport: { width: 320, height: 568 }, deviceScaleFactor: 2 },
  wide: { viewport: { width: 1280, height: 800 } },
};

/**
 * Each scene drives a freshly installed app, and calls `shot(name)` wherever it wants a picture.
 * @type {Record<string, (page: object, shot: (name: string) => Promise<void>) => Promise<void>>}
 */
export const SCENES = { ...profile, ...finding, ...booking };

/** Plays the scenes at one size, and saves their pictures in `dir`. */
export async function takeTour(size, dir, scenes = Object.values(SCENES)) {
  // A scene that steers the sellers must not be given the answers of the last tour.
  await sql('truncate rates, search_queries');
  const browser = await chromium.launch(launchOptions());
  for (const play of scenes) {
    const options = { ...PHONE, ...size, baseURL: stack.webUrl, reducedMotion: 'reduce' };
    const page = await browser.newPage(options);
    await play(page, async (name) => {
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: join(dir, `${name}.png`) });
    });
    await page.close();
  }
  await browser.close();
}
