import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { cardWords } from '../../utils/cardWords';
import ScoreRing from '../match/ScoreRing';
import { Card, Column, Divider, Photo, Row, Tag } from '../ui';
import CardHeading from './CardHeading';
import CardPrice from './CardPrice';
import CardTags from './CardTags';

export const PHOTO_HEIGHT = 140;

/**
 * One hotel in the list. Its height depends on the hotel and the profile, never on the offer, so
 * a new price moves nothing. `setting` is as for {@link cardWords}.
 */
function HotelCard({ row, onOpen, ...setting }) {
  const { hotel, offer, match } = row;
  const { spoken, whereabouts, facts, state, price } = cardWords(row, setting);
  return (
    <Card flush testID={`hotel-card-${hotel.id}`} aria-label={spoken} onPress={() => onOpen(hotel)}>
      <Photo uri={hotel.photoUrl} style={[styles.photo, !offer && styles.faded]}>
        {match && (
          <Row top wrap gap="xs" style={styles.match}>
            {match.matches && <Tag solid tone="good" icon="sparkles" label="Matches you" />}
            <ScoreRing match={match} style={styles.score} />
          </Row>
        )}
      </Photo>
      <Column gap="sm" style={styles.body}>
        <CardHeading hotel={hotel} whereabouts={whereabouts} />
        <CardTags facts={facts} state={state} />
        <Divider />
        <CardPrice price={price} />
      </Column>
    </Card>
  );
}

export default memo(HotelCard);

const styles = StyleSheet.create({
  photo: { height: PHOTO_HEIGHT },
  faded: { opacity: 0.45 },
  match: { position: 'absolute', top: 10, left: 10, right: 10 },
  score: { marginLeft: 'auto' },
  body: { paddingHorizontal: SPACE.card, paddingVertical: SPACE.md },
});
