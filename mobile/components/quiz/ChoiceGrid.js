import { StyleSheet, View } from 'react-native';
import { SPACE, TWO_COLUMN_MIN_WIDTH } from '../../constants/theme';
import useScaledWidth from '../../hooks/useScaledWidth';
import { Card, Chip, Icon, Row, Text, Tick } from '../ui';

function Tile({ label, hint, icon, selected, ...rest }) {
  const isSingleColumn = useScaledWidth() < TWO_COLUMN_MIN_WIDTH;
  return (
    <Card
      selected={selected}
      aria-checked={selected}
      style={[styles.tile, isSingleColumn && styles.fullWidth, icon && styles.pictured]}
      {...rest}
    >
      <Row spread top style={styles.top}>
        {icon ? (
          <Icon name={icon} size={30} tone={selected ? 'good' : 'link'} />
        ) : (
          <Text variant="small" tone="soft">
            {hint}
          </Text>
        )}
        {selected && <Tick on />}
      </Row>
      <Text variant="heading">{label}</Text>
    </Card>
  );
}

/**
 * Choices as tiles in two columns or, with `compact`, as chips.
 * @param {object} props
 * @param {string} props.label
 * @param {'radio' | 'checkbox'} props.role Of each choice.
 * @param {{ label: string, hint?: string, icon?: string, selected: boolean, onPress: () => void }[]} props.choices
 */
export default function ChoiceGrid({ label, role, choices, compact }) {
  return (
    <View
      role={role === 'radio' ? 'radiogroup' : 'group'}
      aria-label={label}
      style={[styles.grid, compact ? styles.chips : styles.tiles]}
    >
      {choices.map(({ hint, ...choice }) =>
        compact ? (
          <Chip key={choice.label} role={role} {...choice} />
        ) : (
          <Tile key={choice.label} role={role} hint={hint} {...choice} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  chips: { columnGap: SPACE.sm },
  tiles: { gap: SPACE.md },
  tile: { flexGrow: 1, flexBasis: '40%', justifyContent: 'space-between', gap: SPACE.sm },
  fullWidth: { flexBasis: '100%' },
  pictured: { minHeight: 116 },
  top: { minHeight: 24 },
});
