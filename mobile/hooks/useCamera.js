import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import { between, cameraOn, moved, zoomed } from '../utils/map/camera';

const FLIGHT_MS = 320;
const LEAST_CLOSE_IN = 1.5;

/** The drawn map's camera. It starts on the frame `home`, and from then on only people move it. */
export default function useCamera(home, size) {
  const [camera, setCamera] = useState(() => cameraOn(home, home, size));
  const flight = useRef(null);
  const reducedMotion = useReducedMotion();

  useEffect(() => () => cancelAnimationFrame(flight.current), []);

  function flyTo(target) {
    cancelAnimationFrame(flight.current);
    const began = Date.now();
    const step = () => {
      const share = reducedMotion ? 1 : (Date.now() - began) / FLIGHT_MS;
      setCamera(share < 1 ? between(camera, target, 1 - (1 - share) ** 3) : target);
      if (share < 1) flight.current = requestAnimationFrame(step);
    };
    step();
  }

  const zoomBy = useLatestCallback((factor) => flyTo(zoomed(camera, factor)));
  const goHome = useLatestCallback(() => flyTo(cameraOn(home, home, size)));

  return {
    view: { ...camera, ...size },
    move(step) {
      cancelAnimationFrame(flight.current);
      setCamera((latest) => moved({ ...latest, ...size }, step));
    },
    zoomBy,
    panBy: (dx, dy) => flyTo(moved({ ...camera, ...size }, { factor: 1, dx, dy })),
    /** Goes to `frame`, and closer than now even where that frame would fill the window. */
    closeIn(frame) {
      const target = cameraOn(home, frame, size);
      flyTo(zoomed(target, Math.max(1, (LEAST_CLOSE_IN * camera.scale) / target.scale)));
    },
    goHome,
  };
}
