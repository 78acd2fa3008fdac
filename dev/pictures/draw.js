import { HOURS, SCHEMES } from './colours.js';
import { createLook } from './look.js';
import { pictureName, SCENES } from './names.js';
import { HEIGHT, WIDTH } from './parts/sky.js';
import { breakfast } from './scenes/breakfast.js';
import { front } from './scenes/front.js';
import { lobby } from './scenes/lobby.js';
import { pool } from './scenes/pool.js';
import { room } from './scenes/room.js';
import { terrace } from './scenes/terrace.js';
import { at, flipped, render } from './svg.js';

// A card shows only y = 59 to 211 of a scene, so each keeps its subject there.
const PAINTERS = { front, room, pool, lobby, terrace, breakfast };

/**
 * @param {import('./names.js').Picture} picture
 * @returns {Promise<Buffer>} A WebP image.
 */
export function drawPicture(picture) {
  const { scene, building, variant } = picture;
  const hours = scene === 'breakfast' ? ['morning', 'noon'] : Object.keys(HOURS);
  // A hotel's pictures share their colours, and move through the day.
  const hour = hours[(Math.floor(variant / SCHEMES.length) + SCENES.indexOf(scene)) % hours.length];
  const scheme = variant % SCHEMES.length;
  const look = createLook({ building, scheme, hour, seed: pictureName(picture) });

  const drawing = PAINTERS[scene](look);
  // The sign over the door would read backwards.
  const mirrored = !['front', 'pool'].includes(scene) && look.random.chance(0.5);
  return render(mirrored ? at(WIDTH, 0, flipped(drawing)) : drawing, {
    width: WIDTH,
    height: HEIGHT,
    scale: 2.6,
  })
    .webp({ quality: 86, effort: 1 })
    .toBuffer();
}
