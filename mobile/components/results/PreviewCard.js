import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { cardWords } from '../../utils/cardWords';
import ScoreRing from '../match/ScoreRing';
import { Card, Column, Divider, Photo, Row, Tag } from '../ui';
import CardHeading from './CardHeading';
import CardPrice from './CardPrice';
import CardTags from './CardTags';

/** The chosen pin's hotel: all that its card says, small enough to float over the map. */
export default function PreviewCard({ row, onOpen, ...setting }) {
  const { hotel, match } = row;
  const { spoken, whereabouts, facts, state, price } = cardWords(row, setting);
  return (
    <Card
      testID="hotel-preview"
      aria-label={spoken}
      onPress={() => onOpen(hotel)}
      style={styles.card}
    >
      <Row gap="md">
        <Photo uri={hotel.photoUrl} style={styles.photo} />
        <Column fill>
          <CardHeading hotel={hotel} whereabouts={whereabouts} />
        </Column>
        {match && <ScoreRing match={match} size={40} />}
      </Row>
      <CardTags facts={facts} state={state}>
        {match?.matches && <Tag tone="good" icon="sparkles" label="Matches you" />}
      </CardTags>
      <Divider />
      <CardPrice price={price} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, padding: SPACE.md },
  photo: { width: 64, height: 56, borderRadius: RADIUS.sm },
});
