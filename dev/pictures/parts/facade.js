// The pieces that buildings share. Each is centred on x = 0.
import { IRON, LAMP, LEAF, LINEN, SHADOW, shade, tint, veil } from '../colours.js';
import { arch, at, box, circle, downward, line, path, rect, row, times } from '../svg.js';
import { glow } from './light.js';

const HOTEL =
  'M0 0v7M5 0v7M0 3.5h5M11.5 0a3 3.5 0 1 0 .01 0M17 0h6M20 0v7M30.5 0H26v7h4.5M26 3.5h3.5M34 0v7h4.5';

export const LIT_GLASS = downward('#ffe6a6', '#f8b95f');

/** A slab of wall, ledge or beam, with its top at `y`. */
export const band = (width, y, height, fill, radius) =>
  rect(-width / 2, y, width, height, fill, radius);

/** A ledge, with the shadow that it casts on the wall below. */
export const ledge = (width, y, colour) => [
  band(width, y + 3, 2.5, SHADOW),
  band(width + 6, y, 3, colour, 1),
];

export const glass = ({ hour, random }) =>
  random.chance(hour.lamps) ? LIT_GLASS : downward(hour.glass, tint(hour.glass, 0.22));

/** A window with its sill on y = 0. `outline` is `box` or `arch`. */
export function casement(look, width, height, outline = box) {
  const frame = outline(-width / 2, -height, width, height);
  const bars = `M0 0v${-height}M${-width / 2} ${-height * 0.66}h${width}`;
  return [path(frame, glass(look)), line(frame + bars, look.lit(LINEN), 1)];
}

/** A railing that stands on y = 0. */
export function railing(width, height, colour, gap = 3) {
  const count = Math.round(width / gap);
  const bars = times(count + 1, (bar) => `M${(bar / count - 0.5) * width} 0v${-height}`);
  return [
    line(bars.join(''), colour, gap / 5),
    line(`M${-width / 2} 0h${width}m0 ${-height}h${-width}`, colour, gap / 2.6),
  ];
}

export const windowBox = ({ lit }, count) => [
  row(count, 4, () => circle(0, 0, 2.8, lit(LEAF))),
  row(count, 4, (index) => circle(0.5, index % 2 ? -1.8 : 0, 1.4, lit('#f2545b'))),
];

/** A striped awning that hangs from y = 0. */
export function awning({ lit, scheme }, stripes) {
  const stripe = (index) => {
    const x = (index - stripes / 2) * 4;
    const colour = lit(index % 2 ? LINEN : scheme.accent);
    return [
      path(`M${x * 0.8} 0h3.2L${x + 4} 8h-4z`, colour),
      path(`M${x} 8h4v1.5a2 2 0 0 1-4 0z`, shade(colour, 0.12)),
    ];
  };
  return times(stripes, stripe);
}

export const sign = () => [band(44, -6, 12, IRON, 2), at(-16.4, -3, line(HOTEL, LAMP, 1.3), 0.85)];

export const lantern = ({ hour }) => [
  hour.lamps > 0.5 && glow(0, 0, 15),
  path('M-3-3h6l-1 7h-4z', LAMP),
  path('M-4-3l4-4 4 4zM-2.5 4h5v1.2h-5z', IRON),
];

/** Lit double doors on y = 0, between two lanterns. */
export function entrance(look, outline = arch) {
  const doors = outline(-10, -27, 20, 27);
  return [
    path(outline(-13, -30, 26, 30), look.lit(LINEN)),
    path(doors, LIT_GLASS),
    band(20, -7, 7, veil(look.scheme.wood, 0.8)),
    line(`${doors}M0 0v-19M-10-19h20`, shade(look.scheme.wood, 0.4), 1.3),
    row(2, 36, () => at(0, -20, lantern(look), 0.8)),
  ];
}
