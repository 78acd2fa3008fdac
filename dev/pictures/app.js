import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { drawPicture } from './draw.js';
import { readPictureName } from './names.js';

const HEADERS = {
  'content-type': 'image/webp',
  'cache-control': 'public, max-age=2592000, immutable',
};

/** Serves the sample hotels' pictures, drawing each the first time that it is asked for. */
export function createPicturesApp() {
  const drawn = new Map();
  return new Hono().use(cors()).get('/:name', async (context) => {
    const name = context.req.param('name');
    const picture = readPictureName(name);
    if (!picture) return context.notFound();
    if (!drawn.has(name)) drawn.set(name, drawPicture(picture));
    return context.body(await drawn.get(name), 200, HEADERS);
  });
}
