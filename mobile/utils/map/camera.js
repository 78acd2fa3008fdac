import { toPlane } from './plane';

/**
 * The drawn map's view of its plane: the spot in the middle, and the pixels to a kilometre.
 * @typedef {{ x: number, y: number, scale: number }} Camera
 * @typedef {Camera & { width: number, height: number }} View A camera and its window, in pixels.
 */

export const SCALES = { least: 2, most: 4000 };

// Left free around a frame, so that tags at its edge are whole and clear of the buttons.
const SPARE_PX = { across: 124, down: 76 };

const limited = (scale) => Math.min(SCALES.most, Math.max(SCALES.least, scale));

export const toScreen = (view, { x, y }) => ({
  x: (x - view.x) * view.scale + view.width / 2,
  y: (y - view.y) * view.scale + view.height / 2,
});

export const fromScreen = (view, { x, y }) => ({
  x: (x - view.width / 2) / view.scale + view.x,
  y: (y - view.height / 2) / view.scale + view.y,
});

/** @returns {Camera} The one that shows all of `frame` in a window of this size. */
export const cameraOn = (origin, frame, { width, height }) => ({
  ...toPlane(origin, frame),
  scale: limited(
    Math.min((width - SPARE_PX.across) / frame.widthKm, (height - SPARE_PX.down) / frame.heightKm),
  ),
});

/** @returns {Camera} Closer by `factor`, about the middle of the window. */
export const zoomed = ({ x, y, scale }, factor) => ({ x, y, scale: limited(scale * factor) });

/**
 * @param {View} view
 * @param {{ factor: number, dx: number, dy: number }} step A drag, pinch or turn of the wheel,
 *   which takes each pixel `p` to `p × factor + d`.
 * @returns {Camera}
 */
export function moved(view, { factor, dx, dy }) {
  const scale = limited(view.scale * factor);
  const allowed = scale / view.scale;
  // At a limit the shift shrinks with the zoom, or the map would slide from under the pointer.
  const share = scale === view.scale * factor ? 1 : (1 - allowed) / (1 - factor);
  const middle = {
    x: (view.width / 2 - dx * share) / allowed,
    y: (view.height / 2 - dy * share) / allowed,
  };
  return { ...fromScreen(view, middle), scale };
}

/** @returns {Camera} The one a `share` of the way through a flight, on a straight path on screen. */
export function between(from, to, share) {
  const mix = (a, b) => a + (b - a) * share;
  return {
    x: mix(from.x, to.x),
    y: mix(from.y, to.y),
    scale: limited(1 / mix(1 / from.scale, 1 / to.scale)),
  };
}
