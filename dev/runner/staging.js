import { cpSync, existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../../scripts/lib/settings.js';

const SOURCE = join(ROOT, 'supabase');

/**
 * Copies `supabase/` into an instance's folder, with that instance's ports and secrets, so that
 * two instances can run at once and nothing generated lands among the sources.
 * @param {import('./instances.js').Instance} instance
 * @param {Record<string, string>} secrets For the functions; `supabase/functions/.env` adds to them.
 */
export function stageProject({ dir, project, firstPort }, secrets) {
  const staged = join(dir, 'supabase');
  rmSync(staged, { recursive: true, force: true });
  cpSync(SOURCE, staged, {
    recursive: true,
    filter: (path) => !/(\.test\.js|node_modules)$/.test(path),
  });

  const config = readFileSync(join(SOURCE, 'config.toml'), 'utf8')
    .replace(/^project_id = .*/m, `project_id = "${project}"`)
    .replace(/\b5432(\d)\b/g, (_, offset) => firstPort + Number(offset));
  writeFileSync(join(staged, 'config.toml'), config);

  const functions = join(staged, 'functions');
  const envFile = join(functions, '.env');
  const ownSecrets = existsSync(envFile) ? readFileSync(envFile, 'utf8') : '';
  const lines = Object.entries(secrets).map(([name, value]) => `${name}=${value}\n`);
  writeFileSync(envFile, lines.join('') + ownSecrets);

  // A local server without Docker ignores `entrypoint` in config.toml and loads only index.ts.
  for (const name of readdirSync(functions)) {
    if (existsSync(join(functions, name, 'index.js'))) {
      writeFileSync(join(functions, name, 'index.ts'), "import './index.js';\n");
    }
  }
}
