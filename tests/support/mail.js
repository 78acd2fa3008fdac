import { readFileSync } from 'node:fs';
import { stack } from './stack.js';

async function newestMailTo(email) {
  if (stack.log)
    return readFileSync(stack.log, 'utf8')
      .split(email)
      .slice(1)
      .findLast((part) => /\b\d{6}\b/.test(part));
  const inbox = await fetch(`${stack.mailUrl}/api/v1/search?query=to:${email}`);
  return (await inbox.json()).messages[0]?.Snippet;
}

/** The last code mailed to `email`, from the local server's log or the official CLI's inbox. */
export const mailedCode = async (email) => /\b\d{6}\b/.exec(await newestMailTo(email))?.[0];
