import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useCamera from '../../hooks/useCamera';
import { fromScreen, toScreen } from '../../utils/map/camera';
import { placeLabels } from '../../utils/map/labels';
import { indexPins, MARK_SIZE, placeTags } from '../../utils/map/layout';
import { frameToPart } from '../../utils/map/pins';
import { fromPlane, toPlane } from '../../utils/map/plane';
import Controls, { controlsBox } from './Controls';
import Gestures from './Gestures';
import Ground from './Ground';
import Mark from './Mark';
import Names from './Names';
import Placed from './Placed';
import ScaleBar, { scaleBox } from './ScaleBar';
import Tags from './Tags';

const CLEAR_SHARE = 0.4;

function Drawing({ size, frame, index, label, still, chosenId, onChoose, onPress, ...content }) {
  const { view, move, zoomBy, panBy, closeIn, goHome } = useCamera(frame, size);
  const at = (point) => toScreen(view, toPlane(frame, point));
  const marks = content.marks.map((mark) => ({ ...at(mark), width: MARK_SIZE, height: MARK_SIZE }));
  const tags = placeTags(index, marks, view);
  const furniture = still ? [scaleBox(view)] : [scaleBox(view), controlsBox(view)];
  const labels = placeLabels(content, at, [...marks, ...tags, ...furniture], view);

  function pressTag({ pins, x, y, width }) {
    const closer = frameToPart(pins);
    if (closer) return closeIn(closer);
    // Wholly into view, and above the lower part, where a preview card floats.
    const wholeAt = Math.min(Math.max(x, width / 2), size.width - width / 2);
    panBy(wholeAt - x, Math.min(0, size.height * CLEAR_SHARE - y));
    return onChoose(pins);
  }

  const layers = (
    <>
      <Ground origin={frame} view={view} {...content} />
      <Names labels={labels} onPress={onPress} />
      {content.marks.map((mark) => (
        <Placed key={mark.icon} {...at(mark)}>
          <Mark {...mark} />
        </Placed>
      ))}
      <Tags tags={tags} chosenId={chosenId} onPress={pressTag} />
    </>
  );

  return (
    <>
      {still ? (
        layers
      ) : (
        <Gestures
          label={label}
          onMove={move}
          onTap={(pixel) => onPress(fromPlane(frame, fromScreen(view, pixel)))}
        >
          {layers}
        </Gestures>
      )}
      <ScaleBar scale={view.scale} />
      {!still && <Controls scale={view.scale} onZoom={zoomBy} onHome={goHome} />}
    </>
  );
}

/** A map drawn from our own data alone, with no tiles, key or network. Its props are MapCanvas's. */
export default function DrawnMap({ frame, pins, ...rest }) {
  const [size, setSize] = useState(null);
  const index = indexPins(frame, pins);
  // A screen that is covered by another measures nothing, and must keep its view.
  const measure = ({ nativeEvent: { layout } }) =>
    layout.height > 0 && setSize({ width: layout.width, height: layout.height });

  return (
    <View testID="drawn-map" onLayout={measure} style={StyleSheet.absoluteFill}>
      {size && <Drawing size={size} frame={frame} pins={pins} index={index} {...rest} />}
    </View>
  );
}
