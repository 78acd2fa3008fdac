import { execFile } from 'node:child_process';
import { ROOT } from '../../scripts/lib/settings.js';
import { stack } from './stack.js';

/**
 * One of the operator's commands, pointed at the test instance.
 * @param {'catalogue' | 'partner' | 'support'} name
 * @param {Record<string, string>} [settings]
 * @returns {(...words: string[]) => Promise<{ status: number, stdout: string, stderr: string }>}
 */
export const operatorCommand =
  (name, settings) =>
  (...words) =>
    new Promise((resolve) => {
      const env = {
        ...process.env,
        ...stack.secrets,
        SUPABASE_DB_URL: stack.databaseUrl,
        ...settings,
      };
      execFile(
        'node',
        [`${ROOT}scripts/${name}/index.js`, ...words],
        { env },
        (error, stdout, stderr) => resolve({ status: error ? error.code : 0, stdout, stderr }),
      );
    });
