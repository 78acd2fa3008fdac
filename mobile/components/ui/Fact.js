import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import Column from './Column';
import Row from './Row';
import Text from './Text';

/** One line of a receipt: a label, and its value with an optional note under it. */
export default function Fact({ label, value, note, tone, strong }) {
  return (
    <Row spread top gap="lg" accessible style={styles.row}>
      <Text variant={strong ? 'bodyStrong' : 'small'} tone={strong ? 'text' : 'soft'}>
        {label}
      </Text>
      <Column style={styles.values}>
        <Text variant={strong ? 'heading' : 'smallStrong'} tone={tone} style={styles.right}>
          {value}
        </Text>
        {note ? (
          <Text variant="caption" tone="soft" style={styles.right}>
            {note}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.xs },
  values: { flexShrink: 1, maxWidth: '64%' },
  right: { textAlign: 'right' },
});
