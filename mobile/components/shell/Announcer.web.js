import { StyleSheet } from 'react-native';
import { useMessageStore } from '../../stores/messages';
import { Text } from '../ui';

/** A browser has no call to speak, so the words passed to `announce` go in an unseen live region. */
export default function Announcer() {
  const announcement = useMessageStore((state) => state.announcement);
  return (
    <Text role="status" testID="announcer" style={styles.unseen}>
      {announcement?.text ?? ''}
    </Text>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
