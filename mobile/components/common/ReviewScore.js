import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS } from '../../constants/theme';
import { Text } from '../ui';

/** Guests' score out of 10. An unknown one shows nothing, never zero. */
export default function ReviewScore({ score }) {
  if (!score) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={`Guests rate it ${score.toFixed(1)} of 10`}
      style={styles.badge}
    >
      <Text variant="smallStrong">{score.toFixed(1)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: RADIUS.sm,
    backgroundColor: COLORS.routine,
  },
});
