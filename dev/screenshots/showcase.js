import { join } from 'node:path';
import sharp from 'sharp';

const SHOWN = ['search-filled', 'results-areas', 'hotel-rates', 'results-areas-map'];
const [WIDTH, HEIGHT] = [585, 1266];
const ROUND_CORNERS = Buffer.from(
  `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" rx="42"/></svg>`,
);

const asPhone = (path) =>
  sharp(path)
    .resize(WIDTH, HEIGHT)
    .composite([{ input: ROUND_CORNERS, blend: 'dest-in' }])
    .toBuffer();

/** Sets the best few screenshots in `dir` side by side, for the README. */
export async function writeShowcase(dir, path) {
  const phones = await Promise.all(SHOWN.map((name) => asPhone(join(dir, `${name}.png`))));
  const row = { across: phones.length, shim: 36, background: 'transparent' };
  await sharp(phones, { join: row }).webp({ quality: 88 }).toFile(path);
}
