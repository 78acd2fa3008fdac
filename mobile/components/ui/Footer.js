import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, SPACE } from '../../constants/theme';

/** The dark bar that holds a screen's or a sheet's main action, clear of the home bar. */
export default function Footer(props) {
  const { bottom } = useSafeAreaInsets();
  return <View style={[styles.footer, { paddingBottom: Math.max(bottom, SPACE.lg) }]} {...props} />;
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACE.sm,
    paddingTop: SPACE.md,
    paddingHorizontal: SPACE.gutter,
    borderTopWidth: 1,
    borderColor: COLORS.hairline,
    backgroundColor: COLORS.deepest,
  },
});
