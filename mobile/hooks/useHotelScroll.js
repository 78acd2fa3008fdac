import { useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { SPACE } from '../constants/theme';

// How much of the rooms must be in view for the first rate to show.
const ROOMS_SEEN_AFTER = 360;

/** Where the hotel page has been scrolled to, and the way down to its rooms. */
export default function useHotelScroll(galleryHeight) {
  const scrollRef = useRef(null);
  const roomsRef = useRef(null);
  const animated = !useReducedMotion();
  const [barHeight, setBarHeight] = useState(0);
  const [roomsTop, setRoomsTop] = useState(0);
  const [isPastPhotos, setPastPhotos] = useState(false);
  const [isAtRooms, setAtRooms] = useState(false);

  return {
    scrollRef,
    roomsRef,
    isPastPhotos,
    isAtRooms,
    measureBar: ({ nativeEvent }) => setBarHeight(nativeEvent.layout.height),
    measureAboveRooms: ({ nativeEvent }) => setRoomsTop(galleryHeight + nativeEvent.layout.height),
    onScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
      setPastPhotos(contentOffset.y > galleryHeight - barHeight);
      setAtRooms(contentOffset.y + layoutMeasurement.height > roomsTop + ROOMS_SEEN_AFTER);
    },
    goToRooms() {
      // The button that leads here leaves with the footer, so the keyboard's focus comes along.
      roomsRef.current.focus({ preventScroll: true });
      scrollRef.current.scrollTo({ y: roomsTop - barHeight - SPACE.sm, animated });
    },
  };
}
