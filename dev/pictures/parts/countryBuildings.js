// Each building is centred on the origin, where its door is.
import { CLAY, IRON, LEAF, LINEN, mix, SHADOW, shade, tint, veil } from '../colours.js';
import {
  arch,
  at,
  bothSides,
  box,
  circle,
  downward,
  ellipse,
  line,
  path,
  rect,
  row,
  times,
  within,
} from '../svg.js';
import {
  band,
  casement,
  entrance,
  lantern,
  ledge,
  LIT_GLASS,
  railing,
  sign,
  windowBox,
} from './facade.js';
import { glow } from './light.js';

/** A roof of tiles or thatch, whose ribs fan out from above the ridge to the eaves on y = 0. */
function ribbedRoof(outline, colour) {
  const ribs = times(61, (rib) => `M${(rib - 30) * 5} 2L${(rib - 30) * 3}-60`);
  return [
    path(outline, downward(tint(colour, 0.1), shade(colour, 0.12))),
    within(outline, line(ribs.join(''), SHADOW, 0.9)),
  ];
}

const shuttered = (look, height) => [
  bothSides(rect(6.5, -height, 5.5, height, look.lit(shade(look.scheme.accent, 0.1)), 0.6)),
  casement(look, 12, height),
];

export function villa(look) {
  const { lit, scheme, random } = look;
  const stucco = lit(scheme.facade);
  const tiles = (half) => [
    band(half * 2 - 14, 0, 5, SHADOW),
    ribbedRoof(`M${-half} 0l30-18H${half - 30}l30 18z`, lit(CLAY)),
    band(half * 2, -1, 2.5, lit(shade(CLAY, 0.3)), 1),
  ];
  const climber = times(70, (index) => {
    const y = -index * 1.2;
    const colour = random.pick([LEAF, shade(LEAF), '#e0498b', '#f277ab', '#c93579']);
    return circle(random.around(-98 + (y / 22) ** 2, 13), y, random.between(2, 4.2), lit(colour));
  });
  return [
    at(random.pick([0, 70]), -96, [
      band(56, -38, 40, shade(stucco, 0.06)),
      at(
        0,
        -17,
        row(3, 15, () => casement(look, 9, 15, arch)),
      ),
      at(0, -39, tiles(35)),
    ]),
    band(200, -90, 90, downward(stucco, shade(stucco, 0.08))),
    at(0, -90, tiles(107)),
    at(
      0,
      -53,
      row(5, 37, () => [shuttered(look, 24), ledge(18, 0, lit(LINEN)), railing(22, 8, lit(IRON))]),
    ),
    ledge(196, -43, lit(tint(scheme.facade, 0.6))),
    row(
      5,
      37,
      (bay) =>
        bay !== 2 && [
          path(arch(-13, -33, 26, 33), lit(tint(scheme.facade, 0.6))),
          path(arch(-10.5, -30.5, 21, 30.5), LIT_GLASS),
          line('M0 0v-30M-10-19h20', veil(scheme.wood, 0.8), 0.9),
        ],
    ),
    entrance(look),
    at(0, -39, sign(), 0.85),
    climber,
  ];
}

/** A lit wall of screens between timber posts, standing on y = 0. */
function screens({ lit, scheme }, bays, height) {
  const timber = lit(shade(scheme.wood, 0.4));
  const lattice = times(
    4,
    (bar) => `M-13 ${(-height * bar) / 4}h26M${bar * 6.5 - 13} 0v${-height}`,
  );
  return [
    band(bays * 26, -height, height, LIT_GLASS),
    row(bays, 26, () => line(lattice.join(''), veil(timber, 0.55), 0.6)),
    row(bays + 1, 26, () => band(3.5, -height, height, timber)),
    band(bays * 26, -height, 7, veil(timber, 0.6)),
  ];
}

const steps = (colour) =>
  times(3, (step) => band(40 + step * 8, step * 3 - 9, 3, shade(colour, step * 0.07)));

export function pavilion(look) {
  const { lit, scheme } = look;
  const straw = lit(mix('#d2a35f', scheme.wood, 0.35));
  const timber = lit(shade(scheme.wood, 0.3));
  const thatch = (half, height, ridge) =>
    ribbedRoof(
      `M${-half} 0Q${-half * 0.6} ${-height * 0.3} ${-ridge} ${-height}H${ridge}Q${half * 0.6} ${-height * 0.3} ${half} 0Q0 6 ${-half} 0z`,
      straw,
    );
  const drape = path('M0-38h11Q10-22 2-16L4 0H0z', lit(LINEN));
  return [
    at(0, -68, [screens(look, 4, 30), railing(116, 10, timber, 5), at(0, -28, thatch(82, 48, 14))]),
    bothSides(line('M0-144h14l6-7', timber, 3)),
    at(0, -9, [
      screens(look, 7, 40),
      row(4, 52, () => bothSides(drape)),
      row(2, 124, () => railing(76, 11, timber, 5)),
      at(0, -39, thatch(122, 24, 62)),
    ]),
    band(208, -9, 9, timber),
    steps(lit(scheme.facade)),
    row(2, 64, () => [line('M0 0v-20', timber, 1.5), at(0, -24, lantern(look))]),
    at(0, -46, [band(42, -7, 14, lit(scheme.accent), 3), at(0, 0, sign(), 0.85)]),
  ];
}

export function chalet(look) {
  const { lit, scheme } = look;
  const timber = lit(mix(scheme.wood, '#a5602f', 0.5));
  const gable = 'M-92-38V-96L0-138l92 42v58z';
  const balcony = (bays) => [
    at(
      0,
      -4,
      row(bays, 34, () => shuttered(look, 19)),
    ),
    band(bays * 34 + 8, 0, 5, SHADOW),
    railing(bays * 34 + 10, 9, shade(timber, 0.42), 5),
    at(
      0,
      -9,
      row(bays, 34, () => windowBox(look, 6)),
    ),
  ];
  return [
    at(52, -136, [band(14, 0, 26, lit(scheme.facade)), ledge(12, -2, lit(IRON))]),
    band(184, -39, 39, lit(tint(scheme.facade, 0.4))),
    path(gable, timber),
    within(gable, [
      times(20, (plank) => band(184, -138 + plank * 5, 0.7, SHADOW)),
      line('M-110-82L0-132l110 50', SHADOW, 12),
    ]),
    line('M-110-88L0-138l110 50', shade(timber, 0.5), 7),
    line('M-111-92L0-142l111 50', lit(LINEN), 3.5),
    at(0, -106, casement(look, 11, 15, arch)),
    at(0, -73, balcony(3)),
    at(0, -42, balcony(5)),
    at(
      0,
      -10,
      row(5, 36, (bay) => bay !== 2 && shuttered(look, 17)),
    ),
    entrance(look),
    at(0, -35, sign(), 0.8),
  ];
}

export function ryokan(look) {
  const { lit, scheme } = look;
  const slate = lit(mix('#46506e', scheme.wall, 0.2));
  const timber = lit(shade(scheme.wood, 0.4));
  const eaves = (half, height, ridge) => [
    ribbedRoof(
      `M${-half}-6Q${-ridge - 12}-8 ${-ridge} ${-height}H${ridge}Q${ridge + 12}-8 ${half}-6q-6 7-22 7H${22 - half}q-16 0-22-7z`,
      slate,
    ),
    bothSides(
      line(`M0 1H${half - 22}q16 0 22-7M0 ${-height}H${ridge}l4-3`, tint(slate, 0.25), 2.2),
    ),
  ];
  const paperLantern = [
    glow(0, 9, 17),
    band(5, 0, 18, IRON),
    ellipse(0, 9, 6, 7.5, downward('#ff8a5c', '#dc3f32')),
  ];
  return [
    at(0, -70, [
      band(156, -36, 38, lit(scheme.facade)),
      screens(look, 5, 36),
      railing(164, 10, timber, 6),
      at(0, -36, eaves(104, 32, 52)),
    ]),
    band(204, -50, 50, lit(scheme.facade)),
    line(box(-102, -50, 204, 49), timber, 3),
    at(0, -9, screens(look, 7, 41)),
    band(208, -10, 10, timber),
    row(3, 17, () => band(16, -46, 22, lit(scheme.accent))),
    line('M0-38a4 4 0 1 0 .01 0', lit(LINEN), 1.4),
    row(4, 52, (index) => at(index < 2 ? -13 : 13, -44, paperLantern)),
    at(0, -49, eaves(126, 20, 84)),
    steps(lit('#c9c5bd')),
  ];
}
