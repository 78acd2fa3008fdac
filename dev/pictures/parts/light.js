import { LAMP, SHADOW, veil } from '../colours.js';
import { circle, ellipse, outward } from '../svg.js';

export const glow = (x, y, radius) =>
  circle(x, y, radius, outward(veil(LAMP, 0.7), veil(LAMP, 0.2), veil(LAMP, 0)));

/** The pool of shade under something that stands at the origin. */
export const footShadow = (radius) => ellipse(0, 0, radius, radius / 7, SHADOW);
