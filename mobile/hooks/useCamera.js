import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { between, cameraOn, moved, zoomed } from '../utils/map/camera';

const FLIGHT_MS = 320;

/** The drawn map's camera. It starts on the frame `home`, and from then on only people move it. */
export default function useCamera(home, size) {
  const [chosen, setChosen] = useState(null);
  const flight = useRef(null);
  const reducedMotion = useReducedMotion();
  const start = cameraOn(home, home, size);
  const camera = chosen ?? start;

  useEffect(() => () => cancelAnimationFrame(flight.current), []);

  function flyTo(target) {
    cancelAnimationFrame(flight.current);
    const began = Date.now();
    const step = () => {
      const share = reducedMotion ? 1 : (Date.now() - began) / FLIGHT_MS;
      setChosen(share < 1 ? between(camera, target, 1 - (1 - share) ** 3) : target);
      if (share < 1) flight.current = requestAnimationFrame(step);
    };
    step();
  }

  return {
    view: { ...camera, ...size },
    move(step) {
      cancelAnimationFrame(flight.current);
      setChosen((latest) => moved({ ...(latest ?? start), ...size }, step));
    },
    zoomBy: (factor) => flyTo(zoomed(camera, factor)),
    panUp: (px) => flyTo({ ...camera, y: camera.y + px / camera.scale }),
    show: (frame) => flyTo(cameraOn(home, frame, size)),
  };
}
