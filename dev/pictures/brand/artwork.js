// The pictures that the app itself shows.
import { BRASS, IRON, LINEN, shade, tint } from '../colours.js';
import { createLook } from '../look.js';
import { band, lantern, railing } from '../parts/facade.js';
import { suitcase } from '../parts/interior.js';
import { footShadow } from '../parts/light.js';
import { palm, shrub } from '../parts/plants.js';
import { lounger, parasol } from '../parts/poolside.js';
import { stars, view, WIDTH } from '../parts/sky.js';
import { at, downward, flipped, line, path, rect } from '../svg.js';
import { wren } from './wren.js';

const SAND = downward('#f7e3b8', '#eccb94');

const lookAt = (building, hour, seed) => createLook({ building, hour, seed, scheme: 0 });

/** A hotel at dusk, with clear sky at the top left for the wordmark. */
export function hero() {
  const look = lookAt('mansard', 'dusk', 'hero');
  return [
    view(look, 236, 350),
    stars(look, 70),
    rect(0, 236, WIDTH, 24, look.hour.near),
    at(204, 238, look.building(look), 1.1),
    [
      [14, 0.9],
      [56, 0.68],
      [346, 0.62],
      [384, 0.8],
    ].map(([x, scale]) => at(x, 244, look.tree(look), scale)),
  ];
}

/** The wren on a balcony, looking across at its hotel. */
export function welcome() {
  const look = lookAt('mansard', 'dusk', 'welcome');
  return [
    view(look, 330, 112),
    stars(look, 130),
    rect(0, 330, WIDTH, 90, downward(look.hour.near, shade(look.hour.near, 0.6))),
    at(286, 334, look.building(look), 1.05),
    [166, 388].map((x) => at(x, 342, look.tree(look), 0.75)),
    at(WIDTH / 2, 420, railing(WIDTH + 20, 112, IRON, 20)),
    at(104, 305, wren(), 0.21),
    at(350, 292, lantern(look), 2.6),
    [20, 110, 200, 290, 380].map((x) => at(x, 424, shrub(look, '#ffa285'), 2.3)),
  ];
}

const briefcase = (leather) => [
  footShadow(64),
  line('M-18-72v-9q0-7 7-7h22q7 0 7 7v9', shade(leather, 0.35), 6),
  band(108, -72, 72, downward(leather, shade(leather)), 10),
  path('M-54-62q0-10 10-10h88q10 0 10 10v18Q0-24-54-44z', tint(leather, 0.16)),
  band(16, -42, 16, tint(BRASS, 0.3), 3),
];

// The three purposes are 390 by 312, and shown at under a third of that, so their props are large.
export function business() {
  const look = lookAt('tower', 'morning', 'business');
  return [
    view(look, 262, 330),
    rect(0, 262, WIDTH, 50, downward(tint(look.hour.near, 0.4), look.hour.near)),
    at(160, 264, look.building(look), 1.3),
    at(296, 296, briefcase('#c8552f'), 1.25),
  ];
}

export function leisure() {
  const look = lookAt('pavilion', 'noon', 'leisure');
  return [
    at(-110, 0, view(look, 140, 250), 1.6),
    path('M0 222q200-14 390 4v86H0z', SAND),
    line('M0 222q200-14 390 4', LINEN, 5),
    at(62, 280, palm(look), 2.1),
    at(262, 280, parasol(look), 2.5),
    at(218, 292, lounger(look), 2.7),
  ];
}

export function both() {
  const look = lookAt('tower', 'dusk', 'both');
  return [
    at(-60, 0, view(lookAt('pavilion', 'dusk', 'both'), 164, 200), 1.6),
    rect(0, 260, WIDTH, 52, SAND),
    at(64, 264, look.building(look), 1.2),
    at(346, 284, flipped(palm(look)), 2.1),
    at(244, 298, [footShadow(16), suitcase(look.scheme.accent)], 3.2),
  ];
}
