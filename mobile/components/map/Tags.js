import { memo } from 'react';
import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { RADIUS, TOUCH } from '../../constants/theme';
import { Touchable } from '../ui';
import Placed from './Placed';
import PriceTag from './PriceTag';

// Its props are plain values, so neither a poll nor a pan draws an unchanged tag again.
const TagButton = memo(function TagButton({ id, label, onPress, ...look }) {
  return (
    <Touchable
      testID="map-pin"
      aria-label={label}
      aria-pressed={look.chosen}
      onPress={() => onPress(id)}
      style={styles.target}
    >
      <PriceTag {...look} />
    </Touchable>
  );
});

/** A drawn map's placed price tags. Each is known by its first pin. */
export default function Tags({ tags, chosenId, onPress }) {
  const press = useLatestCallback((id) => onPress(tags.find(({ pins }) => pins[0].id === id)));
  return tags.map(({ x, y, pins, tag }) => (
    <Placed key={pins[0].id} x={x} y={y} touchable>
      <TagButton
        id={pins[0].id}
        {...tag}
        chosen={pins.some(({ id }) => id === chosenId)}
        onPress={press}
      />
    </Placed>
  ));
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, justifyContent: 'center', borderRadius: RADIUS.lg },
});
