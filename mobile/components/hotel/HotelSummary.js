import { hasAnswers } from '@roomwren/rules/profile';
import { StyleSheet } from 'react-native';
import { AMENITY_LOOKS } from '../../constants/amenities';
import { RADIUS, SPACE } from '../../constants/theme';
import { useProfile } from '../../stores/profile';
import ReviewScore from '../common/ReviewScore';
import Stars from '../common/Stars';
import MatchPanel from '../match/MatchPanel';
import { Column, Icon, List, ListRow, Row, Section, Skeleton, Text } from '../ui';

const LONG_NAME = 22;

function Amenities({ amenities }) {
  const looks = Object.entries(AMENITY_LOOKS).filter(([amenity]) => amenities.includes(amenity));
  if (looks.length === 0) return null;
  return (
    <Section title="Amenities">
      <Row wrap role="list">
        {looks.map(([amenity, { icon, label }]) => (
          <Row key={amenity} role="listitem" style={styles.amenity}>
            <Icon name={icon} size={18} />
            <Text variant="small">{label}</Text>
          </Row>
        ))}
      </Row>
    </Section>
  );
}

/** A hotel's name, class and address, how it suits the traveller, and what it has. */
export default function HotelSummary({ hotel, fit, isPricing, onSeeTips }) {
  const profile = useProfile();
  const whereabouts = [hotel.address, hotel.area ?? hotel.city?.name].filter(Boolean).join(' · ');
  const isScored = hotel.centre && hasAnswers(profile);

  return (
    <Column gap="lg">
      <Column gap="xs">
        <Row spread>
          <Text variant={hotel.name.length > LONG_NAME ? 'title' : 'display'} level={1}>
            {hotel.name}
          </Text>
          <ReviewScore score={hotel.reviewScore} />
        </Row>
        <Row>
          <Stars stars={hotel.stars} />
          <Text variant="small" tone="soft">
            {whereabouts}
          </Text>
        </Row>
      </Column>
      {isScored && fit.match && <MatchPanel hotel={hotel} {...fit} />}
      {isScored && !fit.match && isPricing && <Skeleton height={242} radius={RADIUS.lg} />}
      <Amenities amenities={hotel.amenities} />
      {onSeeTips && (
        <List>
          <ListRow
            icon="bulb-outline"
            tone="caution"
            label="Insider tips"
            hint="Which rooms to request, and which to avoid"
            onPress={onSeeTips}
          />
        </List>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  amenity: { gap: 6, paddingRight: SPACE.sm },
});
