import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import Column from './Column';
import Icon from './Icon';
import IconTile from './IconTile';
import Text from './Text';
import Tick from './Tick';
import Touchable from './Touchable';

/**
 * An icon tile, a label and a hint. With `onPress` it ends in a chevron or, given `selected`, in
 * a tick, as a checkbox (or, by `role`, a radio). `trailing` replaces either.
 */
export default function ListRow({ icon, tone, label, hint, selected, trailing, style, ...rest }) {
  const Surface = rest.onPress ? Touchable : View;
  const isChoice = selected !== undefined;
  const ending = isChoice ? (
    <Tick on={selected} />
  ) : (
    <Icon name="chevron-forward" size={18} tone="soft" />
  );
  return (
    <Surface
      {...(isChoice && { role: 'checkbox', 'aria-checked': selected })}
      style={[styles.row, style]}
      {...rest}
    >
      {icon && <IconTile icon={icon} tone={tone} />}
      <Column fill>
        <Text variant="bodyStrong">{label}</Text>
        {hint ? (
          <Text variant="caption" tone="soft">
            {hint}
          </Text>
        ) : null}
      </Column>
      {trailing ?? (rest.onPress && ending)}
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.card,
    paddingVertical: SPACE.md,
    // Keeps the focus ring inside a card that clips its corners.
    outlineOffset: -3,
  },
});
