import { StyleSheet } from 'react-native';
import { SPACE, TOUCH } from '../../constants/theme';
import { toggleTip, useTipAccepted } from '../../stores/tips';
import { Card, Column, Icon, IconTile, Row, Section, Text, Touchable } from '../ui';

const KINDS = {
  request: { verb: 'Request', icon: 'thumbs-up', tone: 'good' },
  avoid: { verb: 'Avoid', icon: 'thumbs-down', tone: 'bad' },
};

function Tip({ hotelId, tip }) {
  const accepted = useTipAccepted(hotelId, tip);
  const { verb, icon, tone } = KINDS[tip.kind];
  const advice = `${verb} ${tip.roomLabel}`;
  return (
    <Row top gap="md" testID="insider-tip">
      <IconTile icon={icon} tone={tone} />
      <Column fill>
        <Text variant="bodyStrong">{advice}</Text>
        <Text variant="small" tone="soft">
          {tip.reason}
        </Text>
        <Touchable
          role="checkbox"
          aria-label={`Add to my request: ${advice}`}
          aria-checked={accepted}
          onPress={() => toggleTip(hotelId, tip)}
          style={styles.accept}
        >
          {accepted && <Icon name="checkmark-circle" size={17} tone="good" />}
          <Text variant="smallStrong" tone={accepted ? 'good' : 'link'}>
            {accepted ? 'Added to my request' : 'Add to my request'}
          </Text>
        </Touchable>
      </Column>
    </Row>
  );
}

/** Rooms to ask for and to avoid. An accepted tip prefills the booking's special request. */
export default function InsiderTips({ hotelId, tips }) {
  if (tips.length === 0) return null;
  return (
    <Section title="Insider tips">
      <Card gap="lg">
        {tips.map((tip) => (
          <Tip key={tip.id} hotelId={hotelId} tip={tip} />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  // A full touch target that takes up little more room than its words.
  accept: {
    minHeight: TOUCH,
    marginTop: -SPACE.sm,
    marginBottom: -SPACE.md,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACE.xs,
  },
});
