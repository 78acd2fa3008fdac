import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { CommandError } from '../../scripts/lib/command.js';
import { gatewaySecrets } from '../gateway/secrets.js';
import { registerSellers, sellerSecrets } from '../sellers/register.js';
import { answers, launch, waitUntil } from './processes.js';
import { hostFromFunctions, startSupabase } from './supabase.js';

async function loadSample({ databaseUrl, fakesUrl }, size) {
  const loader = launch('node', ['dev/sample/index.js', size, `${fakesUrl}/pictures`], {
    env: { SUPABASE_DB_URL: databaseUrl },
  });
  const [code] = await once(loader, 'exit');
  if (code !== 0) throw new CommandError('The sample catalogue did not load.');
}

/**
 * Starts an instance's Supabase, sample catalogue and fake partners. They stop with this process.
 * Their addresses and keys are returned, and saved in `stack.json` for tests to read.
 * @param {import('./instances.js').Instance} instance
 * @param {{ reset?: boolean, sample?: 'full' | 'small' }} [options]
 */
export async function startStack(instance, { reset = false, sample = 'full' } = {}) {
  const fakesUrl = `http://${instance.host}:${instance.fakesPort}`;
  const fakesFromFunctions = `http://${hostFromFunctions()}:${instance.fakesPort}`;
  const secrets = {
    ...sellerSecrets(),
    ...gatewaySecrets(`${fakesFromFunctions}/gateway`),
    SETTLE_SECRET: randomUUID(),
  };
  const stack = {
    ...(await startSupabase(instance, { secrets, reset })),
    fakesUrl,
    webUrl: `http://localhost:${instance.webPort}`,
    secrets,
  };

  const { databaseUrl } = stack;
  await loadSample(stack, sample);
  await registerSellers({
    databaseUrl,
    sellersUrl: `${fakesFromFunctions}/sellers`,
    siteUrl: `${fakesUrl}/sellers`,
  });

  launch('node', ['dev/fakes.js'], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { FAKES_URL: fakesUrl, FAKES_DB_URL: databaseUrl },
  });
  await waitUntil(() => answers(fakesUrl), 'The fake partners did not start.');

  writeFileSync(join(instance.dir, 'stack.json'), JSON.stringify(stack, null, 2));
  return stack;
}
