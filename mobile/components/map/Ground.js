import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';
import { areaPaint, MAP_COLORS } from '../../constants/map';
import { COLORS } from '../../constants/theme';
import { toScreen } from '../../utils/map/camera';
import { partsOf, toPlane } from '../../utils/map/plane';
import { RINGS, rulerAt } from '../../utils/map/ruler';

// Shapes are traced once, in metres, and the camera only transforms them.
const METRES = 1000;
const DOT_PX = 3.5;

function trace(origin, point) {
  const { x, y } = toPlane(origin, point);
  return `${Math.round(x * METRES)} ${Math.round(y * METRES)}`;
}

const outlineOf = (origin, area) =>
  partsOf(area)
    .flat()
    .map((ring) => `M${ring.map((point) => trace(origin, point)).join('L')}Z`)
    .join('');

function gridThrough({ x, y }, gap, { width, height }) {
  const lines = (through, length, draw) =>
    Array.from({ length: length / gap + 2 }, (_, index) => draw((through % gap) + index * gap));
  return [
    ...lines(x, width, (at) => `M${at} 0V${height}`),
    ...lines(y, height, (at) => `M0 ${at}H${width}`),
  ].join('');
}

function Area({ origin, area, index, pixel }) {
  const { fillColor, strokeColor, strokeWidth } = areaPaint(area, index);
  return (
    <Path
      d={outlineOf(origin, area)}
      fill={fillColor}
      fillRule="evenodd"
      stroke={strokeColor}
      strokeWidth={strokeWidth * pixel}
      strokeLinejoin="round"
    />
  );
}

function Dots({ origin, pins, pixel }) {
  return (
    <Path
      d={pins.map((pin) => `M${trace(origin, pin)}h.01`).join('')}
      stroke={COLORS.warm}
      strokeOpacity={0.45}
      strokeWidth={DOT_PX * pixel}
      strokeLinecap="round"
    />
  );
}

/** What lies under a drawn map's words: a grid, areas, rings around `centre`, and a dot a hotel. */
export default function Ground({ origin, view, areas, pins, centre }) {
  const glowId = useId();
  const ruler = rulerAt(view.scale);
  const zero = toScreen(view, { x: 0, y: 0 });
  const hub = centre && toScreen(view, toPlane(origin, centre));
  const around = hub && { cx: hub.x, cy: hub.y };
  const pixel = METRES / view.scale;

  return (
    <View aria-hidden style={styles.ground}>
      <Svg width={view.width} height={view.height}>
        <Defs>
          <RadialGradient id={glowId}>
            <Stop offset={0} stopColor={MAP_COLORS.glow} stopOpacity={0.26} />
            <Stop offset={1} stopColor={MAP_COLORS.glow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        {hub && <Circle {...around} r={view.width * 0.7} fill={`url(#${glowId})`} />}
        <Path d={gridThrough(hub ?? zero, ruler.px / 2, view)} stroke={MAP_COLORS.grid} />
        <G transform={`translate(${zero.x} ${zero.y}) scale(${1 / pixel})`}>
          {areas.map((area, index) => (
            <Area key={area.id} origin={origin} area={area} index={index} pixel={pixel} />
          ))}
          <Dots origin={origin} pins={pins} pixel={pixel} />
        </G>
        {hub && (
          <G fill="none" stroke={MAP_COLORS.ring} strokeDasharray="3 5">
            {RINGS.map((ring) => (
              <Circle key={ring} {...around} r={ring * ruler.px} />
            ))}
          </G>
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ ground: { position: 'absolute', pointerEvents: 'none' } });
