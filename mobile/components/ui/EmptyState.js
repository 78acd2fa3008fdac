import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { COLORS, RADIUS, SPACE } from '../../constants/theme';
import Column from './Column';
import Icon from './Icon';
import Rise from './Rise';
import Text from './Text';

const SIZE = 148;
const FAR_ROOFS = 'M0 104h14V88h18v12h12V78h20v26h18V92h16V72h18v24h14V86h18v62H0z';
const NEAR_ROOFS = 'M0 124h22v-14h22v10h18v-8h26v12h14v-18h24v16h22v26H0z';
const WINDOWS = 'M29 116h4v5h-4zM70 118h4v5h-4zM78 127h4v5h-4zM108 112h4v5h-4zM116 121h4v5h-4z';
const STARS = [
  [30, 44],
  [52, 20],
  [128, 62],
  [18, 70],
  [88, 14],
];

function Picture({ icon, tone }) {
  const middle = SIZE / 2;
  return (
    <View aria-hidden style={styles.picture}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle cx={middle} cy={middle} r={middle} fill={COLORS.panel} />
        <Circle cx={112} cy={36} r={15} fill={COLORS.warm} opacity={0.18} />
        <Circle cx={112} cy={36} r={9} fill={COLORS.warm} />
        {STARS.map(([x, y]) => (
          <Circle key={x} cx={x} cy={y} r={1.4} fill={COLORS.soft} />
        ))}
        <Path d={FAR_ROOFS} fill={COLORS.raised} />
        <Path d={NEAR_ROOFS} fill={COLORS.hairline} />
        <Path d={WINDOWS} fill={COLORS.caution} />
      </Svg>
      <View style={[styles.badge, { borderColor: COLORS[tone] }]}>
        <Icon name={icon} size={30} tone={tone} />
      </View>
    </View>
  );
}

/** An empty or failed state: a picture, a title, one line, and `children` as the way on. */
export default function EmptyState({ icon, tone = 'link', title, message, children }) {
  return (
    <Rise style={styles.state}>
      <Picture icon={icon} tone={tone} />
      <Text variant="title" level={2} centred>
        {title}
      </Text>
      <Text tone="soft" centred style={styles.narrow}>
        {message}
      </Text>
      <Column gap="sm" style={[styles.narrow, styles.actions]}>
        {children}
      </Column>
    </Rise>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.lg,
  },
  picture: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    marginBottom: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
  badge: {
    padding: SPACE.card,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    backgroundColor: COLORS.deepest,
  },
  narrow: { maxWidth: 300 },
  actions: { width: '100%', marginTop: SPACE.md },
});
