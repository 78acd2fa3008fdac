import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { areaLook } from '../../utils/map/labels';
import Label from './Label';
import Placed from './Placed';

const AreaName = memo(function AreaName({ area, onPress }) {
  return (
    <Pressable tabIndex={-1} onPress={() => onPress(area)}>
      <Label {...areaLook(area)} />
    </Pressable>
  );
});

/** A drawn map's placed labels. An area's name can be pressed, as the area may be a thin street. */
export default function Names({ labels, onPress }) {
  return (
    <View aria-hidden>
      {labels.map(({ key, x, y, look, subject }) => {
        const touchable = Boolean(subject.polygon && onPress);
        return (
          <Placed key={key} x={x} y={y} touchable={touchable}>
            {touchable ? <AreaName area={subject} onPress={onPress} /> : <Label {...look} />}
          </Placed>
        );
      })}
    </View>
  );
}
