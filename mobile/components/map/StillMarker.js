import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

const PAINT_MS = 400;
const MIDDLE = { x: 0.5, y: 0.5 };

/**
 * A marker that is painted only when its `look` changes. Google's map shows a picture of the view:
 * taking one every frame is slow, and taking only the first can catch it before it is laid out.
 */
export default function StillMarker({ look = '', children, ...rest }) {
  const marker = useRef(null);
  const [painted, setPainted] = useState(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      // Android's tracking notices only a change of size, and a new price may have the old one's.
      marker.current.redraw();
      setPainted(look);
    }, PAINT_MS);
    return () => clearTimeout(timer);
  }, [look]);

  return (
    <Marker ref={marker} anchor={MIDDLE} tracksViewChanges={painted !== look} {...rest}>
      {/* The marker expects one child; flattened, a tag would reach it as several. */}
      <View collapsable={false}>{children}</View>
    </Marker>
  );
}
