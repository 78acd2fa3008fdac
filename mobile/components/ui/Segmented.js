import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS, SPACE, TOUCH } from '../../constants/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/**
 * One choice among a few, side by side. An option with an icon shows only that.
 * @param {object} props
 * @param {string} props.label
 * @param {{ value: string, label: string, icon?: string }[]} props.options
 */
export default function Segmented({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.target, !option.icon && styles.wide]}
          >
            <View style={[styles.option, chosen && styles.chosen]}>
              {option.icon ? (
                <Icon name={option.icon} tone={chosen ? 'warm' : 'soft'} />
              ) : (
                <Text variant="smallStrong" tone={chosen ? 'text' : 'soft'} centred>
                  {option.label}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.md, backgroundColor: COLORS.deepest },
  target: { minWidth: TOUCH, minHeight: TOUCH, padding: 3, borderRadius: RADIUS.md },
  wide: { flex: 1 },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.sm + 1,
  },
  chosen: { backgroundColor: COLORS.raised },
});
