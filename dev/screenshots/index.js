// `npm run screenshots`: every screen and state of the release web build, at each size.
import { join } from 'node:path';
import { runCommand } from '../../scripts/lib/command.js';
import { ROOT } from '../../scripts/lib/settings.js';
import { buildApp, serveBuild } from '../runner/expo.js';
import { TEST_INSTANCE } from '../runner/instances.js';
import { startStack } from '../runner/stack.js';
import { writeShowcase } from './showcase.js';

const DIR = join(ROOT, '.local/screenshots');

await runCommand(async () => {
  await buildApp(TEST_INSTANCE, await startStack(TEST_INSTANCE), 'web');
  await serveBuild(TEST_INSTANCE);
  // This reads the instance's addresses as it loads.
  const { SIZES, takeTour } = await import('./tour.js');

  for (const [name, size] of Object.entries(SIZES)) {
    console.log(`Drawing ${join(DIR, name)}…`);
    await takeTour(size, join(DIR, name));
  }
  await writeShowcase(join(DIR, 'phone'), join(ROOT, 'docs/images/screens.webp'));
});
process.exit();
