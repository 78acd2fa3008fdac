import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { emptyProfile } from '@roomwren/rules/profile';

export { expect };

// Logged by the browser, the SDK and Reanimated about what the tests themselves arrange.
const ARRANGED = /^Failed to load resource|^TypeError: Failed to fetch|Reduced motion setting/;

/** Puts a saved store on the device before the app first opens. */
export const saveOnDevice = (page, name, state) =>
  page.addInitScript(
    ([key, value]) => {
      if (window.location.hostname !== 'localhost' || localStorage.getItem(key)) return;
      localStorage.setItem(key, value);
    },
    [`roomwren.${name}`, JSON.stringify({ version: 1, state })],
  );

/** Opens the app as someone who has been through the quiz and gave these answers, or none. */
export const startWithProfile = (page, answers = {}) =>
  saveOnDevice(page, 'profile', {
    profile: { ...emptyProfile('EUR'), ...answers },
    welcomed: true,
  });

/** Fails where axe finds a serious or critical fault on the page. */
export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const faults = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  expect(faults).toEqual([]);
}

/** Playwright's `test`, which also fails on any crash or console warning of the app's. */
export const test = base.extend({
  expectedConsole: [null, { option: true }],
  page: async ({ page, expectedConsole }, run) => {
    const complaints = [];
    page.on('pageerror', (error) => complaints.push(error.message));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) complaints.push(message.text());
    });
    await run(page);
    const unexpected = (text) => !ARRANGED.test(text) && !expectedConsole?.test(text);
    expect(complaints.filter(unexpected)).toEqual([]);
  },
});
