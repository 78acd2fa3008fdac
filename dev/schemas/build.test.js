import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { test } from 'node:test';
import { SCHEMA_FILES } from './build.js';

for (const { path, schema } of SCHEMA_FILES) {
  test(`docs/schemas/${basename(path)} is current; if not, run node dev/schemas/write.js`, () => {
    assert.deepEqual(JSON.parse(readFileSync(path, 'utf8')), schema);
  });
}
