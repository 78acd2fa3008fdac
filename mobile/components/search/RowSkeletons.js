import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { Column, List, Row, Skeleton } from '../ui';

const NAME_WIDTHS = ['45%', '60%', '38%', '52%'];

/** A list of places that is on its way. */
export default function RowSkeletons({ label }) {
  return (
    <List accessible role="progressbar" aria-label={label}>
      {NAME_WIDTHS.map((width) => (
        <Row key={width} gap="md" style={styles.row}>
          <Skeleton width={38} height={38} radius={RADIUS.md} />
          <Column fill gap="sm">
            <Skeleton width={width} height={14} />
            <Skeleton width="30%" height={10} />
          </Column>
        </Row>
      ))}
    </List>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.card, paddingVertical: SPACE.md },
});
