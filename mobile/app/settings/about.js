import { MATCH_FROM, PART_POINTS } from '@roomwren/rules/match';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import {
  Column,
  Header,
  List,
  ListRow,
  Screen,
  Section,
  Text,
  Wordmark,
} from '../../components/ui';
import { COLORS, RADIUS, SPACE } from '../../constants/theme';
import useGoBack from '../../hooks/useGoBack';
import { APP_VERSION } from '../../lib/settings';

const PARTS = {
  budget: {
    icon: 'wallet-outline',
    tone: 'warm',
    label: 'Budget',
    hint: 'All inside your band, falling to none at 50% outside it.',
  },
  amenities: {
    icon: 'checkmark-done',
    tone: 'good',
    label: 'Must-haves',
    hint: 'By the share of yours that the hotel has.',
  },
  loyalty: {
    icon: 'ribbon-outline',
    tone: 'caution',
    label: 'Loyalty',
    hint: "If the hotel's chain is in one of your programmes.",
  },
  proximity: {
    icon: 'navigate-outline',
    label: 'Distance',
    hint: 'All within 1 km (0.6 mi), falling to none at 10 km (6 mi).',
  },
};

const CREDITS = [
  { label: 'GeoNames', hint: 'Cities, regions and their names. CC BY 4.0.' },
  { label: 'OurAirports', hint: 'Airports and their codes. Public domain.' },
  {
    label: '© OpenStreetMap contributors',
    hint: 'Time zone outlines, and hotels and places taken from the map. ODbL.',
  },
];

export default function AboutScreen() {
  const goBack = useGoBack('/profile');
  return (
    <Screen header={<Header title="About" onBack={goBack} />}>
      <Column gap="xs" style={styles.brand}>
        <Image
          source={require('../../assets/icon.png')}
          accessibilityLabel=""
          style={styles.icon}
        />
        <Wordmark variant="display" />
        <Text variant="small" tone="soft">{`Version ${APP_VERSION}`}</Text>
      </Column>
      <Section title="How ranking works">
        <Text variant="small">
          {`No seller can pay for a place. Each hotel scores up to 100 from your own answers, and from ${MATCH_FROM} it matches you.`}
        </Text>
        <List>
          {Object.entries(PARTS).map(([name, row]) => (
            <ListRow
              key={name}
              {...row}
              trailing={<Text variant="title">{PART_POINTS[name]}</Text>}
            />
          ))}
        </List>
        <Text variant="small" tone="soft">
          The purpose of your trips breaks ties. With no answers, hotels are ordered by price ×
          distance. Every price is the total for all rooms and nights, with taxes and the fees due
          at the hotel.
        </Text>
      </Section>
      <Section title="Data credits">
        <List>
          {CREDITS.map((row) => (
            <ListRow key={row.label} {...row} />
          ))}
        </List>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', paddingVertical: SPACE.sm },
  icon: {
    width: 88,
    height: 88,
    borderRadius: RADIUS.xl,
    borderWidth: 1,
    borderColor: COLORS.hairline,
  },
});
