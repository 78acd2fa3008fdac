import { distanceKm } from '@roomwren/rules/geo';
import { StyleSheet } from 'react-native';
import useMapFeatures from '../../hooks/useMapFeatures';
import { frameOf } from '../../utils/map/plane';
import { formatDistance } from '../../utils/words';
import { Card } from '../ui';
import MapCanvas from './MapCanvas';

const LEAST_SPAN_KM = 1.2;
// Nearer than this the two marks would touch; further, the hotel's own streets would be lost.
const CENTRE_SHOWN_KM = { from: 0.35, to: 8 };

/**
 * A small, still map of a hotel among its areas and landmarks.
 * @param {{ hotel: object, centre?: { lat: number, lon: number, name: string } }} props
 */
export default function HotelMap({ hotel, centre }) {
  const away = centre ? distanceKm(hotel, centre) : 0;
  const showsCentre = away >= CENTRE_SHOWN_KM.from && away <= CENTRE_SHOWN_KM.to;
  const marks = [
    { lat: hotel.lat, lon: hotel.lon, name: hotel.name, icon: 'bed', tone: 'warm' },
    ...(showsCentre ? [{ ...centre, icon: 'star', tone: 'link' }] : []),
  ];
  const frame = frameOf(marks, LEAST_SPAN_KM);
  const features = useMapFeatures(hotel, Math.ceil(frame.widthKm + 2 * frame.heightKm));
  const where = showsCentre ? `, ${formatDistance(away)} from ${centre.name}` : '';

  return (
    <Card flush style={styles.card}>
      <MapCanvas
        key={`${frame.lat} ${frame.lon}`}
        still
        label={`Map of ${hotel.name}${where}`}
        frame={frame}
        marks={marks}
        centre={hotel}
        {...features}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { height: 190 } });
