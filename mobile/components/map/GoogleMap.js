import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import ClusteredMapView from 'react-native-map-clustering';
import { Polygon, PROVIDER_GOOGLE } from 'react-native-maps';
import { areaPaint, GOOGLE_MAP_STYLE } from '../../constants/map';
import { areaLook } from '../../utils/map/labels';
import { frameToPart, tagOf } from '../../utils/map/pins';
import { partsOf, regionOf } from '../../utils/map/plane';
import Label from './Label';
import Mark from './Mark';
import PriceTag from './PriceTag';
import StillMarker from './StillMarker';

const CLUSTER_RADIUS = 80;
const LAYERS = { name: 1, mark: 2, tag: 3, chosen: 4 };

const coordinateOf = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

function TagMarker({ coordinate, pins, chosenId, onPress }) {
  const tag = tagOf(pins);
  const chosen = pins.some(({ id }) => id === chosenId);
  return (
    <StillMarker
      coordinate={coordinate}
      look={`${tag.label} ${chosen}`}
      zIndex={chosen ? LAYERS.chosen : LAYERS.tag}
      accessibilityLabel={tag.label}
      onPress={() => onPress(pins)}
    >
      <PriceTag {...tag} chosen={chosen} />
    </StillMarker>
  );
}

function Area({ area, index, onPress }) {
  return (
    <>
      {partsOf(area).map(([outline, ...holes], part) => (
        <Polygon
          key={part}
          coordinates={outline.map(coordinateOf)}
          holes={holes.map((hole) => hole.map(coordinateOf))}
          {...areaPaint(area, index)}
        />
      ))}
      <StillMarker
        coordinate={coordinateOf(area)}
        look={String(area.chosen)}
        zIndex={LAYERS.name}
        onPress={() => onPress(area)}
      >
        <Label {...areaLook(area)} />
      </StillMarker>
    </>
  );
}

/** Google's map, for phones. It names landmarks by itself. Its props are MapCanvas's. */
export default function GoogleMap(props) {
  const { label, frame, still, areas, marks, pins, chosenId, onChoose, onPress } = props;
  const map = useRef(null);
  const clusters = useRef(null);

  function pressTag(pressed) {
    const closer = frameToPart(pressed);
    if (closer) map.current.animateToRegion(regionOf(closer));
    else onChoose(pressed);
  }

  // A marker's press also reaches the map.
  function pressGround({ nativeEvent: { action, coordinate } }) {
    if (action !== 'marker-press') onPress({ lat: coordinate.latitude, lon: coordinate.longitude });
  }

  const tagAt = (point, held, key) => (
    <TagMarker
      key={key}
      coordinate={coordinateOf(point)}
      pins={held}
      chosenId={chosenId}
      onPress={pressTag}
    />
  );

  // A cluster's own id changes whenever a hotel is added anywhere; its position does not.
  function renderCluster({ id, geometry: { coordinates } }) {
    const held = clusters.current.getLeaves(id, Infinity).flatMap((leaf) => leaf.properties.pins);
    return tagAt({ lon: coordinates[0], lat: coordinates[1] }, held, coordinates.join());
  }

  return (
    <ClusteredMapView
      ref={map}
      superClusterRef={clusters}
      accessibilityLabel={label}
      provider={PROVIDER_GOOGLE}
      customMapStyle={GOOGLE_MAP_STYLE}
      initialRegion={regionOf(frame)}
      liteMode={still}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onPress={pressGround}
      radius={CLUSTER_RADIUS}
      renderCluster={renderCluster}
      spiralEnabled={false}
      animationEnabled={false}
      style={StyleSheet.absoluteFill}
    >
      {/* The library clusters each direct child with a `coordinate`, and finds it again by its
          index, so the pins come first. */}
      {pins.map((pin) => tagAt(pin, [pin], pin.id))}
      {areas.map((area, index) => (
        <Area key={area.id} area={area} index={index} onPress={onPress} />
      ))}
      {marks.map((mark) => (
        <StillMarker
          key={mark.icon}
          cluster={false}
          coordinate={coordinateOf(mark)}
          zIndex={LAYERS.mark}
        >
          <Mark {...mark} />
        </StillMarker>
      ))}
    </ClusteredMapView>
  );
}
