import { LINEN, shade, tint, veil } from '../colours.js';
import { glow } from '../parts/light.js';
import { shrub } from '../parts/plants.js';
import { lounger, parasol } from '../parts/poolside.js';
import { HEIGHT, view, WIDTH } from '../parts/sky.js';
import { at, bothSides, downward, ellipse, line, path, rect, row, times, within } from '../svg.js';

const DECK = 142;
const BASINS = [
  'M52 172H338L400 262H-10z',
  'M-10 172H300q22 0 32 18l46 90H-10z',
  'M30 196C40 168 130 170 190 174S340 164 366 198S330 262 200 260S16 236 30 196z',
];

const swimRing = ({ lit, scheme }) => [
  ellipse(2, 6, 21, 7, veil('#0b6f9c', 0.3)),
  line('M-14 0a14 5.5 0 1 0 0-.01', lit(LINEN), 7),
  line('M-13-2q-2 2 0 4M13-2q2 2 0 4M-1 5.5h2M-1-5.5h2', lit(shade(scheme.accent, 0.02)), 7),
];

function water(look) {
  const { hour, lit, random } = look;
  const basin = random.pick(BASINS);
  const ripple = () => {
    const y = random.between(184, 262);
    const wave = line('M0 0q4-2 8 0t8 0 8 0', veil(LINEN, random.between(0.25, 0.65)), 0.9);
    return at(random.between(0, WIDTH), y, wave, (y - 130) / 80);
  };
  return [
    line(basin, lit(LINEN), 9),
    path(basin, downward('#62dbdc', lit('#1ba2cc'))),
    within(basin, [
      at(0, 2, line(basin, veil('#0b6f9c', 0.3), 9)),
      hour.lamps > 0.5 && times(4, (lamp) => glow(75 + lamp * 80, 180, 24)),
      times(30, ripple),
    ]),
    at(random.between(90, 200), 199, swimRing(look)),
    at(
      268,
      168,
      line('M0 0v-8a4 4 0 0 1 8 0v26M13 0v-8a4 4 0 0 1 8 0v26M8 6h13M8 13h13', lit('#f1f5fa'), 1.6),
    ),
  ];
}

export function pool(look) {
  const { lit, scheme, random } = look;
  const stone = lit(tint(scheme.facade, 0.25));
  const sunbeds = () => [parasol(look), bothSides(at(-25, 2, lounger(look)))];
  // In town the pool is on the roof; elsewhere it lies in front of the hotel.
  const poolside = look.inTown
    ? at(WIDTH / 2, 159, random.chance(0.5) ? row(3, 102, sunbeds) : row(2, 140, sunbeds), 0.95)
    : [at(118, DECK + 6, look.building(look), 0.6), at(278, 160, sunbeds())];
  return [
    view(look, DECK, random.between(215, 300)),
    times(12, (index) =>
      at(index * 35, DECK + 1, shrub(look, scheme.trim), look.inTown ? 0.55 : 0.4),
    ),
    rect(0, DECK, WIDTH, HEIGHT - DECK, downward(shade(stone, 0.08), stone)),
    poolside,
    [14, 372].map((x) => at(x, 160, look.tree(look), random.between(0.8, 1))),
    water(look),
  ];
}
