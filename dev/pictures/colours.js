import { colord, extend } from 'colord';
import mixPlugin from 'colord/plugins/mix';

extend([mixPlugin]);

export const INK = '#221d3b';
export const LINEN = '#fffaf1';
export const LAMP = '#ffd98a';
export const BRASS = '#dba94f';
export const IRON = '#2c3048';
export const LEAF = '#34906a';
export const CLAY = '#c5633f';

export const mix = (from, to, share) => colord(from).mix(to, share).toHex();
export const shade = (colour, share = 0.18) => mix(colour, INK, share);
export const tint = (colour, share = 0.2) => mix(colour, LINEN, share);
export const veil = (colour, opacity) => colord(colour).alpha(opacity).toRgbString();

export const SHADOW = veil(INK, 0.16);

const ROLES = ['wall', 'plaster', 'fabric', 'accent', 'trim', 'wood', 'facade'];

/** A hotel's colours, by role. */
export const SCHEMES = [
  ['#2c5f63', '#ecdfcb', '#cf9160', '#d9603f', '#ebb545', '#a8764f', '#f3dfbd'],
  ['#27406e', '#e9e4dc', '#c9b79c', '#e2a233', '#5f8fc4', '#8f6444', '#e9e6df'],
  ['#c8735a', '#f5e6d3', '#f0d9b8', '#2f7a72', '#f0b95c', '#9c6a45', '#efb99a'],
  ['#8ba88c', '#f3eddf', '#40655a', '#cf7a4e', '#f1d493', '#c49a6c', '#dfe3c8'],
  ['#5d3556', '#efdfd8', '#d99a94', '#a33b55', '#e9b961', '#7c5240', '#f1d2c8'],
  ['#8fbcd4', '#f7f2e8', '#31588a', '#2f6fb0', '#f29a76', '#cfa878', '#f8f3e8'],
  ['#dda94b', '#f6ead2', '#35506b', '#b8452f', '#7fb0a3', '#8a5a3a', '#f2cc82'],
  ['#3a3f52', '#e2ddd6', '#b5754a', '#3f8a6c', '#e7c27a', '#b08a62', '#cfdbe0'],
].map((colours) => Object.fromEntries(ROLES.map((role, index) => [role, colours[index]])));

/**
 * The light at each hour. `far` and `near` colour the distance, `gloom` is how much of `near` falls
 * on everything outdoors, and `lamps` is the share of windows that are lit.
 */
export const HOURS = {
  morning: {
    sky: ['#7fb2e6', '#c9d3ea', '#fbd9c0', '#ffe7b8'],
    sun: { colour: '#fffbe6', height: 62, radius: 17 },
    far: '#c3bdd6',
    near: '#8f97bf',
    glass: '#6f93bd',
    gloom: 0.04,
    lamps: 0.12,
  },
  noon: {
    sky: ['#4fa6e8', '#8ccbf3', '#d6effa'],
    sun: { colour: '#fffdf0', height: 96, radius: 14 },
    far: '#a6c8e6',
    near: '#76a1cd',
    glass: '#5088bd',
    gloom: 0,
    lamps: 0,
  },
  dusk: {
    sky: ['#35397c', '#8b5a9c', '#e88591', '#ffc08a'],
    sun: { colour: '#ffe6b8', height: 58, radius: 24 },
    far: '#a86e9c',
    near: '#5f4a85',
    glass: '#3c4675',
    gloom: 0.17,
    lamps: 0.68,
  },
  night: {
    sky: ['#0e1a44', '#1f3270', '#47599c'],
    far: '#34468a',
    near: '#1f2b63',
    glass: '#222f5e',
    gloom: 0.42,
    lamps: 0.78,
  },
};
