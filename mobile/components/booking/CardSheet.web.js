import { useEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { COLORS, RADIUS } from '../../constants/theme';
import { PAYMENT_RETURN } from '../../lib/paymentReturn';
import { Sheet } from '../ui';

const FULL_HEIGHT = 600;
// The sheet's title and margins, and the gap above it.
const SURROUND = 150;

/** While mounted, shows the gateway's page at `url` in a frame, which no pop-up blocker stops. */
export default function CardSheet({ url, onClose }) {
  const frame = useRef(null);
  const { height } = useWindowDimensions();

  useEffect(() => {
    const onMessage = ({ origin, source, data }) => {
      const isOurReturnPage =
        origin === window.location.origin && source === frame.current?.contentWindow;
      if (isOurReturnPage && data === PAYMENT_RETURN) onClose();
    };
    window.addEventListener('message', onMessage);
    return () => window.removeEventListener('message', onMessage);
  }, [onClose]);

  return (
    <Sheet open title="Pay by card" onClose={onClose}>
      <iframe
        ref={frame}
        src={url}
        title="Secure card form"
        referrerPolicy="no-referrer"
        style={{
          height: Math.min(FULL_HEIGHT, height - SURROUND),
          border: 0,
          borderRadius: RADIUS.lg,
          backgroundColor: COLORS.raised,
        }}
      />
    </Sheet>
  );
}
