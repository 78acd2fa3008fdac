import { StyleSheet, View } from 'react-native';

// Room for the longest label: its child is centred within, at its own size.
const ROOM = { width: 240, height: 60 };

/** Centres its child on a pixel of the drawn map. Moving it costs no layout. */
export default function Placed({ x, y, touchable, children }) {
  return (
    <View
      style={[
        styles.room,
        touchable && styles.touchable,
        { transform: [{ translateX: x }, { translateY: y }] },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  room: {
    ...ROOM,
    position: 'absolute',
    left: -ROOM.width / 2,
    top: -ROOM.height / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  touchable: { pointerEvents: 'box-none' },
});
