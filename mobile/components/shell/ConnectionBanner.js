import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, SPACE } from '../../constants/theme';
import useOnline from '../../hooks/useOnline';
import { Icon, Row, Text } from '../ui';

/** A slim line under the status bar while the device has no network. */
export default function ConnectionBanner() {
  const { top } = useSafeAreaInsets();
  if (useOnline()) return null;
  return (
    <Row role="alert" testID="offline-banner" style={[styles.banner, { paddingTop: top + 6 }]}>
      <Icon name="cloud-offline-outline" size={15} tone="caution" />
      <Text variant="captionStrong" tone="caution">
        No connection · showing what is saved
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    paddingBottom: 6,
    paddingHorizontal: SPACE.gutter,
    backgroundColor: COLORS.deepest,
  },
});
