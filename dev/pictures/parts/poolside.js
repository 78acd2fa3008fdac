import { LINEN, shade } from '../colours.js';
import { bothSides, line, path } from '../svg.js';
import { footShadow } from './light.js';

export const parasol = ({ lit, scheme }) => [
  footShadow(30),
  line('M0 0v-66', lit(shade(scheme.wood)), 1.8),
  path('M-36-44Q-24-62 0-64Q24-62 36-44q-6 4-13 0h-46q-7 4-13 0z', lit(scheme.accent)),
  path('M-23-44Q-16-60 0-64Q16-60 23-44q-8 5-15 0H-8q-7 5-15 0z', lit(LINEN)),
  bothSides(path('M-.2-64Q6-58 8-44q-4 2.5-8.2 2.5z', lit(scheme.accent))),
];

export const lounger = ({ lit, scheme }) => [
  footShadow(22),
  line('M-12 0l3-6H16l3 6M-9-6l-11-13', lit(shade(scheme.wood)), 1.8),
  line('M-18-21l10 12H18', lit(LINEN), 4.5),
  line('M-15-22l3 3.5', lit(scheme.trim), 4),
  path('M4-11.5h8v9H4z', lit(scheme.accent)),
];
