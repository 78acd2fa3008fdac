import { StyleSheet } from 'react-native';
import { COLORS, RADIUS, SHADOWS } from '../../constants/theme';
import { IconButton, Row, Text } from '../ui';

/** Steps through hotels that share one spot on the map. */
export default function SpotPager({ index, count, onChange }) {
  const turnBy = (step) => () => onChange((index + step + count) % count);
  return (
    <Row gap="xs" style={styles.pager}>
      <IconButton
        icon="chevron-back"
        label="Previous hotel here"
        tone="link"
        onPress={turnBy(-1)}
      />
      <Text variant="smallStrong" aria-live="polite">
        {`${index + 1} of ${count} here`}
      </Text>
      <IconButton icon="chevron-forward" label="Next hotel here" tone="link" onPress={turnBy(1)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  pager: {
    alignSelf: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: COLORS.hairline,
    backgroundColor: COLORS.panel,
    boxShadow: SHADOWS.float,
  },
});
