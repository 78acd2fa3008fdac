import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, SPACE } from '../../constants/theme';
import useAlertAnnouncement from '../../hooks/useAlertAnnouncement';
import useOnline from '../../hooks/useOnline';
import { Icon, Row, Text } from '../ui';

const OFFLINE_MESSAGE = 'No connection · showing what is saved';

/** Renders a banner under the status bar while the device is offline. */
export default function ConnectionBanner() {
  const { top } = useSafeAreaInsets();
  const isOnline = useOnline();
  useAlertAnnouncement(isOnline ? null : OFFLINE_MESSAGE);
  if (isOnline) return null;
  return (
    <Row role="alert" testID="offline-banner" style={[styles.banner, { paddingTop: top + 6 }]}>
      <Icon name="cloud-offline-outline" size={15} tone="caution" />
      <Text variant="captionStrong" tone="caution">
        {OFFLINE_MESSAGE}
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
