// A process of its own, so that the gigabyte that loading takes is given back afterwards.
import { runCommand } from '../../scripts/lib/command.js';
import { loadSample } from './load.js';

const [size, picturesUrl] = process.argv.slice(2);
await runCommand(() => loadSample({ picturesUrl, size }));
