import { StyleSheet } from 'react-native';
import { COLORS, SPACE } from '../../constants/theme';
import { formatDay } from '../../utils/dates';
import { Card, Column, Icon, Row, Text } from '../ui';

export const END_LABELS = { checkIn: 'Check-in', checkOut: 'Check-out' };

/** A stay's two dates side by side. `active` is the one that the calendar below is setting. */
export default function DateEnds({ dates, active, onPress }) {
  return (
    <Row style={styles.ends} {...(active && { role: 'radiogroup', 'aria-label': 'Date to set' })}>
      {Object.entries(END_LABELS).map(([end, label]) => (
        <Card
          key={end}
          {...(active && { role: 'radio', 'aria-checked': end === active })}
          aria-label={`${label}, ${formatDay(dates[end])}`}
          onPress={() => onPress(end)}
          style={[styles.end, end === active && styles.active]}
        >
          <Column fill>
            <Text variant="caption" tone="soft">
              {label}
            </Text>
            <Text variant="bodyStrong">{formatDay(dates[end])}</Text>
          </Column>
          {(!active || end === active) && <Icon name="calendar-outline" size={18} tone="warm" />}
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  ends: { alignItems: 'stretch' },
  end: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.sm },
  active: { borderColor: COLORS.warm, backgroundColor: COLORS.raised },
});
