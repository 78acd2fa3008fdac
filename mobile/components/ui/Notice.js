import { StyleSheet } from 'react-native';
import { COLORS, faded, RADIUS, SPACE } from '../../constants/theme';
import useAlertAnnouncement from '../../hooks/useAlertAnnouncement';
import Button from './Button';
import Column from './Column';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

const ICONS = {
  link: 'information-circle-outline',
  good: 'checkmark-circle-outline',
  caution: 'time-outline',
  bad: 'alert-circle-outline',
};

/**
 * A tinted inline message. With `tone="bad"` it is announced to screen readers on mount.
 * @param {object} props
 * @param {keyof typeof ICONS} [props.tone]
 * @param {{ title: string, onPress: () => void, busy?: boolean }} [props.action]
 */
export default function Notice({ tone = 'link', icon, title, message, action, style }) {
  const isError = tone === 'bad';
  useAlertAnnouncement(isError ? [title, message].filter(Boolean).join('. ') : null);
  const tint = { backgroundColor: faded(COLORS[tone], 0.1), borderColor: faded(COLORS[tone], 0.4) };
  return (
    <Row gap="md" role={isError ? 'alert' : undefined} style={[styles.notice, tint, style]}>
      <Icon name={icon ?? ICONS[tone]} tone={tone} />
      <Column fill style={styles.words}>
        {title ? <Text variant="smallStrong">{title}</Text> : null}
        {message ? (
          <Text variant="small" tone={title ? 'soft' : 'text'}>
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button variant="link" style={styles.action} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACE.md, borderRadius: RADIUS.md, borderWidth: 1 },
  words: { paddingVertical: SPACE.md },
  action: { maxWidth: '38%' },
});
