import { StyleSheet, View } from 'react-native';
import { COLORS, faded, RADIUS, SPACE } from '../../constants/theme';
import Icon from './Icon';
import Text from './Text';

/** A short fact on a tint of its tone; `solid` fills it, for use over pictures. */
export default function Tag({ label, icon, tone = 'link', solid, style }) {
  const ink = solid ? 'deepest' : tone;
  const backgroundColor = solid ? COLORS[tone] : faded(COLORS[tone], 0.13);
  return (
    <View style={[styles.tag, solid && styles.solid, { backgroundColor }, style]}>
      {icon && <Icon name={icon} size={13} tone={ink} />}
      <Text variant="captionStrong" tone={ink} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACE.xs,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: RADIUS.sm,
  },
  solid: { paddingHorizontal: 10, paddingVertical: 5, borderRadius: RADIUS.pill },
});
