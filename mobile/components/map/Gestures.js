import { Pressable, StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** Reports drags and pinches on the drawn map as camera steps, and taps on its ground in pixels. */
export default function Gestures({ label, onMove, onTap, children }) {
  const drag = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => onMove({ factor: 1, dx: changeX, dy: changeY }));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange: factor, focalX, focalY }) =>
      onMove({ factor, dx: focalX * (1 - factor), dy: focalY * (1 - factor) }),
    );

  return (
    <GestureDetector gesture={Gesture.Simultaneous(drag, pinch)}>
      <Pressable
        accessible={false}
        aria-label={label}
        onPress={({ nativeEvent }) => onTap({ x: nativeEvent.locationX, y: nativeEvent.locationY })}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Pressable>
    </GestureDetector>
  );
}
