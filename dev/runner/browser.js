import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from '@playwright/test';

const onPath = (name) => process.env.PATH.split(delimiter).map((dir) => join(dir, name));

/** The Chromium to drive: the one in CHROMIUM_PATH, on PATH, or Playwright's own. */
export const findChromium = () =>
  [
    process.env.CHROMIUM_PATH,
    ...['chromium', 'chromium-browser', 'google-chrome'].flatMap(onPath),
    chromium.executablePath(),
  ].find((path) => path && existsSync(path));

/** The commands that install one. Debian's package needs no download from Playwright's servers. */
export const chromiumInstallCommands = () =>
  process.getuid?.() === 0 && onPath('apt-get').some(existsSync)
    ? [
        ['apt-get', ['update']],
        ['apt-get', ['install', '-y', '--no-install-recommends', 'chromium', 'fonts-liberation']],
      ]
    : [['playwright', ['install', 'chromium']]];

/** Playwright's options for starting that browser. */
export const launchOptions = () => ({ executablePath: findChromium(), args: ['--disable-quic'] });

/** Playwright's options for a page the size of a phone. */
export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-IE',
  timezoneId: 'Europe/Dublin',
};
