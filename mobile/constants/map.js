import { COLORS, faded } from './theme';

const LAND = '#0E2240';

export const MAP_COLORS = {
  land: LAND,
  backing: faded(LAND, 0.8),
  water: '#071327',
  park: '#12344A',
  road: COLORS.panel,
  highway: COLORS.raised,
  grid: faded(COLORS.hairline, 0.22),
  ring: faded(COLORS.edge, 0.5),
  glow: COLORS.routine,
};

// Neighbouring areas take these in turn. Green is kept for the chosen ones.
const AREA_TINTS = ['#7FB2FF', '#B9A2FF', '#5FD0DC', '#F29BC1', '#E9C98B'];

/** The fill and outline of the area at `index`, as props of a react-native-maps Polygon. */
export function areaPaint({ chosen }, index) {
  const tint = chosen ? COLORS.good : AREA_TINTS[index % AREA_TINTS.length];
  return {
    fillColor: faded(tint, chosen ? 0.26 : 0.15),
    strokeColor: faded(tint, chosen ? 1 : 0.5),
    strokeWidth: chosen ? 2 : 1,
  };
}

const paint = (featureType, elementType, color) => ({
  featureType,
  elementType,
  stylers: [{ color }],
});
const hide = (featureType, elementType) => ({
  featureType,
  elementType,
  stylers: [{ visibility: 'off' }],
});

/** Google's map in our palette, without the businesses whose icons would compete with the pins. */
export const GOOGLE_MAP_STYLE = [
  paint('all', 'geometry', MAP_COLORS.land),
  paint('all', 'labels.text.fill', COLORS.placeholder),
  paint('all', 'labels.text.stroke', MAP_COLORS.land),
  paint('water', 'geometry', MAP_COLORS.water),
  paint('poi.park', 'geometry', MAP_COLORS.park),
  paint('road', 'geometry', MAP_COLORS.road),
  paint('road.highway', 'geometry', MAP_COLORS.highway),
  paint('transit.line', 'geometry', MAP_COLORS.highway),
  hide('poi.business', 'all'),
  hide('road', 'labels.icon'),
];
