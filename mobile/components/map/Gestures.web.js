import { pointer, select } from 'd3-selection';
import { zoom, zoomTransform } from 'd3-zoom';
import { useEffect, useEffectEvent, useRef } from 'react';

const KEY_STEP_PX = 80;
const KEY_PANS = { ArrowLeft: [1, 0], ArrowRight: [-1, 0], ArrowUp: [0, 1], ArrowDown: [0, -1] };
const CLICK_SLOP_PX = 5;

// Unlike `hidden`, `clip` cannot be scrolled by the focus landing on a pin at the edge.
const SURFACE = {
  position: 'absolute',
  inset: 0,
  overflow: 'clip',
  cursor: 'grab',
  touchAction: 'none',
  outlineOffset: -3,
};

// A finger's events go to the element that it first touched, even once a zoom has removed that pin.
function followTouch({ target, currentTarget: surface }) {
  select(target).on('touchmove.follow touchend.follow touchcancel.follow', (event) => {
    if (!target.isConnected) surface.dispatchEvent(new TouchEvent(event.type, event));
  });
}

/** The browser's twin: drag, wheel, pinch and arrow keys. A drag never ends in a click. */
export default function Gestures({ label, onMove, onTap, children }) {
  const surface = useRef(null);
  const move = useEffectEvent(onMove);

  useEffect(() => {
    let last = zoomTransform(surface.current);
    const watch = zoom()
      .clickDistance(CLICK_SLOP_PX)
      .on('zoom', ({ transform }) => {
        const factor = transform.k / last.k;
        move({ factor, dx: transform.x - last.x * factor, dy: transform.y - last.y * factor });
        last = transform;
      });
    const selection = select(surface.current)
      .on('touchstart', followTouch)
      .call(watch)
      .on('dblclick.zoom', null);
    return () => selection.on('.zoom', null);
  }, []);

  function tap(event) {
    const [x, y] = pointer(event.nativeEvent, surface.current);
    onTap({ x, y });
  }

  function panByKey(event) {
    if (!KEY_PANS[event.key]) return;
    event.preventDefault();
    const [dx, dy] = KEY_PANS[event.key].map((direction) => direction * KEY_STEP_PX);
    onMove({ factor: 1, dx, dy });
  }

  return (
    <div
      ref={surface}
      role="group"
      aria-label={label}
      tabIndex={0}
      onClick={tap}
      onKeyDown={panByKey}
      style={SURFACE}
    >
      {children}
    </div>
  );
}
