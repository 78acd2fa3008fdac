// `node dev/schemas/write.js`: rewrites docs/schemas after a change to a protocol.
import { writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';
import { SCHEMA_FILES } from './build.js';

for (const { path, schema } of SCHEMA_FILES) {
  const style = { ...(await resolveConfig(path)), filepath: path };
  await writeFile(path, await format(JSON.stringify(schema), style));
}
