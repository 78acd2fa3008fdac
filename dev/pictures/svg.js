// A drawing is SVG text, or a nested list of drawings in which false stands for nothing.
import { hash } from 'node:crypto';
import sharp from 'sharp';

const markup = (drawing) => [drawing].flat(Infinity).filter(Boolean).join('');

function element(name, attributes, children) {
  const pairs = Object.entries(attributes).map(([key, value]) => `${key}="${value}"`);
  return `<${name} ${pairs.join(' ')}>${markup(children)}</${name}>`;
}

/** A gradient or clip. It is named after its content, so it can be written wherever it is used. */
function definition(name, attributes, children) {
  const id = `d${hash('sha1', element(name, attributes, children)).slice(0, 10)}`;
  return { url: `url(#${id})`, text: element(name, { id, ...attributes }, children) };
}

const stops = (colours) =>
  colours.map((colour, index) =>
    element('stop', { offset: index / (colours.length - 1), 'stop-color': colour }),
  );

export const downward = (...colours) =>
  definition('linearGradient', { x2: 0, y2: 1 }, stops(colours));
export const rightward = (...colours) => definition('linearGradient', {}, stops(colours));
export const outward = (...colours) => definition('radialGradient', {}, stops(colours));

/** `fill` is a colour or a gradient. */
const shape = (name, attributes, fill) => [
  fill.text,
  element(name, { ...attributes, fill: fill.url ?? fill }),
];

export const rect = (x, y, width, height, fill, rx = 0) =>
  shape('rect', { x, y, width, height, rx }, fill);
export const ellipse = (cx, cy, rx, ry, fill) => shape('ellipse', { cx, cy, rx, ry }, fill);
export const circle = (cx, cy, radius, fill) => ellipse(cx, cy, radius, radius, fill);
export const path = (d, fill) => shape('path', { d }, fill);
export const line = (d, stroke, width = 1) =>
  element('path', { d, stroke, 'stroke-width': width, fill: 'none' });

/** Path data for a rectangle, and for one with a round top. */
export const box = (x, y, width, height) => `M${x} ${y}h${width}v${height}h${-width}z`;
export const arch = (x, y, width, height) =>
  `M${x} ${y + height}V${y + width / 2}a1 1 0 0 1 ${width} 0V${y + height}z`;

const transform = (value, drawing) => element('g', { transform: value }, drawing);

export const at = (x, y, drawing, scale = 1) =>
  transform(`translate(${x} ${y}) scale(${scale})`, drawing);
export const turned = (degrees, drawing) => transform(`rotate(${degrees})`, drawing);
export const flipped = (drawing) => transform('scale(-1 1)', drawing);
export const bothSides = (drawing) => [drawing, flipped(drawing)];
export const faint = (opacity, drawing) => element('g', { opacity }, drawing);

export function within(d, drawing) {
  const clip = definition('clipPath', {}, element('path', { d }));
  return [clip.text, element('g', { 'clip-path': clip.url }, drawing)];
}

export const times = (count, draw) => Array.from({ length: count }, (_, index) => draw(index));

/** `count` drawings side by side, `step` apart and centred on x = 0. */
export const row = (count, step, draw) =>
  times(count, (index) => at((index - (count - 1) / 2) * step, 0, draw(index)));

/**
 * @param {{ width: number, height: number, scale: number }} canvas `scale` is pixels to a unit.
 * @returns {import('sharp').Sharp}
 */
export function render(drawing, { width, height, scale }) {
  const attributes = {
    xmlns: 'http://www.w3.org/2000/svg',
    viewBox: `0 0 ${width} ${height}`,
    width: width * scale,
    height: height * scale,
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
  };
  return sharp(Buffer.from(element('svg', attributes, drawing)));
}
