import { LINEN, mix, veil } from '../colours.js';
import { at, circle, downward, faint, line, path, rect, times } from '../svg.js';

export const WIDTH = 390;
export const HEIGHT = 270;

const MOON = '#fff3cf';

const halo = (radius, colour) =>
  [2.3, 1.55].map((size) => circle(0, 0, radius * size, veil(colour, 0.15)));

export const sun = ({ colour, radius }) => [halo(radius, colour), circle(0, 0, radius, colour)];

const moon = () => [
  faint(0.4, halo(14, MOON)),
  path('M3-13a13 13 0 1 0 10 17A11 11 0 0 1 3-13z', MOON),
];

export const stars = ({ random }, depth) =>
  times(46, () =>
    circle(
      random.between(0, WIDTH),
      random.between(0, depth),
      random.between(0.35, 1),
      veil(LINEN, random.between(0.3, 0.9)),
    ),
  );

export const cloud = ({ hour }) =>
  path(
    'M-34 0a6 6 0 0 1 4-10h6a12 12 0 0 1 22-7a10 10 0 0 1 17 6h13a5.5 5.5 0 0 1 2 11z',
    veil(mix(LINEN, hour.sky.at(-2), hour.lamps * 0.7), 0.8 - hour.gloom * 1.6),
  );

const birds = ({ hour }) =>
  line('M0 0q3-3 5 1q2-4 5-1M15-8q2-2 4 1q2-3 4-1M19 5q2-2 3 1q1-3 3-1', hour.near, 0.9);

/** The sky and the distance down to `horizon`, with the sun or moon at `sunX`. */
export function view(look, horizon, sunX) {
  const { hour, random } = look;
  return [
    rect(0, 0, WIDTH, horizon + 1, downward(...hour.sky)),
    hour.sun
      ? at(sunX, horizon - hour.sun.height * (horizon / 150), sun(hour.sun))
      : [stars(look, horizon - 30), at(sunX, horizon * 0.45, moon())],
    times(3, (index) =>
      at(
        index * 140 + random.between(10, 100),
        horizon * random.between(0.2, 0.52),
        cloud(look),
        random.between(0.6, 1.1),
      ),
    ),
    hour.sun && at(WIDTH - sunX, horizon * 0.42, birds(look)),
    at(0, horizon, look.distance(look)),
  ];
}
