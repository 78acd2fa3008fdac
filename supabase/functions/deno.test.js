import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

const readJson = (path) => JSON.parse(readFileSync(new URL(path, import.meta.url)));

test('the functions run the same package versions that the lockfile tests', () => {
  const { packages } = readJson('../../package-lock.json');
  for (const specifier of Object.values(readJson('deno.json').imports)) {
    const [, name, version] = /^npm:(@?[^@]+)@([^/]+)/.exec(specifier);
    assert.equal(version, packages[`node_modules/${name}`].version, name);
  }
});
