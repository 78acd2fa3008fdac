import { nightsOf } from '@roomwren/rules/stay';
import { ActivityIndicator, StyleSheet, useWindowDimensions } from 'react-native';
import { COLORS, RADIUS, SPACE, TOUCH } from '../../constants/theme';
import useNearMe from '../../hooks/useNearMe';
import { setDestination } from '../../stores/searchForm';
import { formatDay } from '../../utils/dates';
import { formatParty, plural } from '../../utils/words';
import { Card, Column, Divider, Icon, IconButton, Row, Tag, Text, Touchable } from '../ui';
import NearMeDialog from './NearMeDialog';

const TAG_FROM_WIDTH = 360;

/** One line of the form. `values` maps each caption to the text under it. */
function Line({ icon, values, tone, tag, onPress }) {
  const hasRoomForTag = useWindowDimensions().width >= TAG_FROM_WIDTH;
  const entries = Object.entries(values);
  return (
    <Touchable
      aria-label={[...entries.flat(), tag].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.line}
    >
      <Icon name={icon} size={21} />
      <Row wrap style={styles.values}>
        {entries.map(([caption, text]) => (
          <Column key={caption} style={styles.value}>
            <Text variant="caption" tone="soft">
              {caption}
            </Text>
            <Text variant="bodyStrong" tone={tone} numberOfLines={2}>
              {text}
            </Text>
          </Column>
        ))}
        {tag && hasRoomForTag && <Tag label={tag} />}
      </Row>
    </Touchable>
  );
}

function NearMeButton() {
  const nearMe = useNearMe(setDestination);
  if (!nearMe.offered) return null;
  if (nearMe.locating) {
    return <ActivityIndicator aria-label="Finding you" color={COLORS.link} style={styles.nearMe} />;
  }
  return (
    <>
      <IconButton
        icon="navigate-outline"
        label="Near me"
        tone="link"
        onPress={nearMe.ask}
        style={styles.nearMe}
      />
      <NearMeDialog {...nearMe.prompt} />
    </>
  );
}

/**
 * Where, when and who, with `children` as the action under them.
 * @param {object} props
 * @param {ReturnType<import('../../hooks/useSearchForm').default>} props.form
 * @param {(part: 'where' | 'dates' | 'party') => void} props.onEdit
 */
export default function SearchCard({ form: { destination, stay, problem }, onEdit, children }) {
  const dates = problem
    ? { values: { 'Check-in and check-out': 'Choose new dates' }, tone: 'caution' }
    : {
        values: { 'Check-in': formatDay(stay.checkIn), 'Check-out': formatDay(stay.checkOut) },
        tag: plural(nightsOf(stay), 'night'),
      };
  return (
    <Card style={styles.card}>
      <Row>
        <Line
          icon="location-outline"
          values={{ Where: destination?.label ?? 'City, area, place or hotel' }}
          tone={destination ? 'text' : 'placeholder'}
          onPress={() => onEdit('where')}
        />
        <NearMeButton />
      </Row>
      <Divider />
      <Line icon="calendar-outline" {...dates} onPress={() => onEdit('dates')} />
      <Divider />
      <Line
        icon="people-outline"
        values={{ Who: formatParty(stay) }}
        onPress={() => onEdit('party')}
      />
      <Column gap="sm">{children}</Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.xs },
  line: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: 10,
    borderRadius: RADIUS.sm,
  },
  values: { flex: 1 },
  value: { flexGrow: 1, flexShrink: 1 },
  nearMe: { width: TOUCH, marginRight: -SPACE.md },
});
