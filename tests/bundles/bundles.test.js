import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { globSync } from 'tinyglobby';
import { bundlesDir } from '../../dev/runner/expo.js';
import { TEST_INSTANCE } from '../../dev/runner/instances.js';
import { SELLERS } from '../../dev/sellers/sellers.js';
import { stack } from '../support/stack.js';

const NEVER_SHIPPED = [
  ...SELLERS.map(({ id }) => id),
  ...Object.values(stack.secrets),
  stack.secretKey,
  stack.databaseUrl,
  'roomwren.test',
  '4242 4242',
  '42424242',
];

for (const platform of ['web', 'ios', 'android']) {
  test(`the ${platform} bundle holds the app, and no secret, fake or test login`, () => {
    const files = globSync(`_expo/static/js/${platform}/*.js`, {
      cwd: bundlesDir(TEST_INSTANCE),
      absolute: true,
    });
    const code = files.map((file) => readFileSync(file, 'utf8')).join('\n');
    assert.ok(code.includes('Matches you'));
    assert.deepEqual(
      NEVER_SHIPPED.filter((text) => code.includes(text)),
      [],
    );
  });
}
