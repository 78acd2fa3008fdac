// Draws mobile/assets afresh: `node dev/pictures/brand/write.js`.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../../../scripts/lib/settings.js';
import { at, downward, rect, render } from '../svg.js';
import { both, business, hero, leisure, welcome } from './artwork.js';
import { emblem } from './wren.js';

const palette = JSON.parse(readFileSync(join(ROOT, 'mobile/constants/palette.json'), 'utf8'));
const asset = (name) => join(ROOT, 'mobile/assets', name);

const icon = (drawing) =>
  render(drawing, { width: 1024, height: 1024, scale: 1 }).png({ compressionLevel: 9 });
const picture = (name, drawing, height, scale) =>
  render(drawing, { width: 390, height, scale })
    .webp({ quality: 88, smartSubsample: true })
    .toFile(asset(`${name}.webp`));

await Promise.all([
  // The App Store refuses an icon with an alpha channel.
  icon([
    rect(0, 0, 1024, 1024, downward(palette.raised, palette.deepest)),
    at(506, 500, emblem(), 1.04),
  ])
    .removeAlpha()
    .toFile(asset('icon.png')),
  // Android may mask all but a circle of 61% of the width.
  icon(at(512, 500, emblem(), 0.66)).toFile(asset('icon-foreground.png')),
  picture('hero', hero(), 260, 3),
  picture('welcome', welcome(), 420, 3),
  ...Object.entries({ business, leisure, both }).map(([purpose, draw]) =>
    picture(`purpose-${purpose}`, draw(), 312, 360 / 390),
  ),
]);
