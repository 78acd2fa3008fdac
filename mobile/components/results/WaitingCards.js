import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { Card, Column, Divider, Row, Skeleton } from '../ui';
import { PHOTO_HEIGHT } from './HotelCard';

/** The shape of the list, until its first prices arrive. */
export default function WaitingCards() {
  return (
    <Column fill gap="md" testID="waiting-cards" style={styles.list}>
      {['62%', '48%', '70%'].map((nameWidth) => (
        <Card flush key={nameWidth}>
          <Skeleton height={PHOTO_HEIGHT} radius={0} />
          <Column gap="md" style={styles.body}>
            <Skeleton width={nameWidth} height={20} />
            <Skeleton width="40%" height={36} />
            <Divider />
            <Row spread>
              <Skeleton width="34%" height={48} />
              <Skeleton width="28%" height={48} />
            </Row>
          </Column>
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { overflow: 'hidden', paddingHorizontal: SPACE.gutter },
  body: { padding: SPACE.card },
});
