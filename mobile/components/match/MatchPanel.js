import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../stores/profile';
import { explainMatch } from '../../utils/match';
import { Card, Column, Icon, ProgressBar, Row, Text, Touchable } from '../ui';
import ScoreRing from './ScoreRing';

/** Why a hotel has its score: one line, and the four parts that add up to it. */
export default function MatchPanel({ hotel, nightly, match, programme }) {
  const profile = useProfile();
  const [open, setOpen] = useState(true);
  const { reason, parts } = explainMatch({ hotel, nightly, match, programme }, profile);

  return (
    <Card gap="md" testID="match-panel">
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)}>
        <Row>
          <ScoreRing match={match} size={56} />
          <Column fill>
            <Text variant="heading">{match.matches ? 'Matches you' : 'How it suits you'}</Text>
            <Text variant="small" tone="soft">
              {reason}
            </Text>
          </Column>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} tone="soft" />
        </Row>
      </Touchable>
      {open &&
        parts.map(({ label, note, points, most }) => (
          <Column key={label} gap="xs" accessible testID="match-part">
            <Row top>
              <Row wrap style={styles.words}>
                <Text variant="smallStrong">{label}</Text>
                <Text variant="small" tone="soft">
                  {note}
                </Text>
              </Row>
              <Text variant="small" tone="soft">
                <Text variant="smallStrong" tone="text">
                  {points}
                </Text>
                {` / ${most}`}
              </Text>
            </Row>
            <ProgressBar value={points} max={most} tone={match.matches ? 'good' : 'link'} />
          </Column>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flex: 1, rowGap: 0 } });
