import { useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

// How much of the rooms must be in view for the first rate to show.
const ROOMS_SEEN_AFTER = 300;

/**
 * Where the hotel page has been scrolled to, and the ways down to its rooms and its tips. Places
 * are sums of heights, because a browser reports a change of size but not of position.
 */
export default function useHotelScroll(galleryHeight) {
  const scrollRef = useRef(null);
  const roomsRef = useRef(null);
  const tipsRef = useRef(null);
  const animated = !useReducedMotion();
  const [heights, setHeights] = useState({ bar: 0, summary: 0, rooms: 0 });
  const [isPastPhotos, setPastPhotos] = useState(false);
  const [isAtRooms, setAtRooms] = useState(false);
  const roomsTop = galleryHeight + heights.summary;

  function goTo(section, top) {
    section.focus({ preventScroll: true });
    scrollRef.current.scrollTo({ y: top - heights.bar, animated });
  }

  return {
    scrollRef,
    roomsRef,
    tipsRef,
    isPastPhotos,
    isAtRooms,
    goToRooms: () => goTo(roomsRef.current, roomsTop),
    goToTips: () => goTo(tipsRef.current, roomsTop + heights.rooms),
    measure:
      (part) =>
      ({ nativeEvent: { layout } }) =>
        setHeights((known) => ({ ...known, [part]: layout.height })),
    onScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
      setPastPhotos(contentOffset.y > galleryHeight - heights.bar);
      setAtRooms(contentOffset.y + layoutMeasurement.height > roomsTop + ROOMS_SEEN_AFTER);
    },
  };
}
