import { openAuthSessionAsync } from 'expo-web-browser';
import { useEffect, useEffectEvent } from 'react';
import { COLORS } from '../../constants/theme';
import { paymentReturnUrl } from '../../lib/paymentReturn';

const OPTIONS = {
  // Shares no cookies, so iOS does not first ask to "sign in".
  preferEphemeralSession: true,
  // Keeps the sheet in the app's own task, where a return from a bank's app finds it.
  createTask: false,
  toolbarColor: COLORS.deepest,
};

/** While mounted, shows the gateway's page at `url` in the system's secure browser sheet. */
export default function CardSheet({ url, onClose }) {
  const close = useEffectEvent(() => onClose());
  useEffect(() => {
    openAuthSessionAsync(url, paymentReturnUrl(), OPTIONS).then(close, close);
  }, [url]);
  return null;
}
