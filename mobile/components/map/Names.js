import { Pressable, View } from 'react-native';
import Label from './Label';
import Placed from './Placed';

/** A drawn map's placed labels. An area's name can be pressed, as the area may be a thin street. */
export default function Names({ labels, onPress }) {
  return (
    <View aria-hidden>
      {labels.map(({ key, x, y, look, subject }) =>
        subject.polygon && onPress ? (
          <Placed key={key} x={x} y={y} touchable>
            <Pressable tabIndex={-1} onPress={() => onPress(subject)}>
              <Label {...look} />
            </Pressable>
          </Placed>
        ) : (
          <Placed key={key} x={x} y={y}>
            <Label {...look} />
          </Placed>
        ),
      )}
    </View>
  );
}
