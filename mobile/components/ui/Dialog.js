import { ScrollView, StyleSheet } from 'react-native';
import { COLORS, RADIUS, SHADOWS, SPACE } from '../../constants/theme';
import Column from './Column';
import IconTile from './IconTile';
import Overlay from './Overlay';
import Rise from './Rise';
import Text from './Text';

/**
 * A centred panel that asks one question.
 * @param {object} props
 * @param {boolean} props.open
 * @param {() => void} props.onClose Called by the backdrop, Back and Escape: the safe answer.
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {string} [props.icon]
 * @param {import('react').ReactNode} props.actions Buttons, the main one first.
 */
export default function Dialog({ open, onClose, icon, tone, title, message, actions, children }) {
  return (
    <Overlay open={open} label={title} onClose={onClose}>
      <Rise style={styles.panel}>
        <ScrollView contentContainerStyle={styles.content}>
          {icon && <IconTile icon={icon} tone={tone} size={52} />}
          <Text variant="title" level={2}>
            {title}
          </Text>
          {message ? <Text tone="soft">{message}</Text> : null}
          {children}
          <Column gap="sm" style={styles.actions}>
            {actions}
          </Column>
        </ScrollView>
      </Rise>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: '90%',
    maxWidth: 380,
    maxHeight: '88%',
    borderRadius: RADIUS.xl,
    borderWidth: 1,
    borderColor: COLORS.hairline,
    backgroundColor: COLORS.panel,
    boxShadow: SHADOWS.float,
  },
  content: { gap: SPACE.md, padding: SPACE.xl },
  actions: { marginTop: SPACE.sm },
});
