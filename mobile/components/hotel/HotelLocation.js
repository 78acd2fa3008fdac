import { formatDistance } from '../../utils/words';
import HotelMap from '../map/HotelMap';
import { Column, Icon, Row, Section, Text } from '../ui';

// A hotel that was searched for by name is itself the centre.
const SAME_PLACE_KM = 0.02;

/** A small map, the address, and how far the hotel is from where the traveller searched. */
export default function HotelLocation({ hotel }) {
  const { centre, distanceKm } = hotel;
  const address = [hotel.address ?? hotel.area, hotel.city?.name].filter(Boolean).join(', ');
  const isAway = distanceKm > SAME_PLACE_KM;
  return (
    <Section title="Location">
      <HotelMap hotel={hotel} centre={centre} />
      {(address !== '' || isAway) && (
        <Row>
          <Icon name="location-outline" />
          <Column fill>
            {address ? (
              <Text variant="smallStrong" selectable>
                {address}
              </Text>
            ) : null}
            {isAway && (
              <Text variant="caption" tone="soft">
                {`${formatDistance(distanceKm)} from ${centre.name}`}
              </Text>
            )}
          </Column>
        </Row>
      )}
    </Section>
  );
}
