import { Button, Dialog } from '../ui';

/** Says why the app wants a location, before the system asks for it. */
export default function NearMeDialog({ open, onAllow, onClose }) {
  return (
    <Dialog
      open={open}
      onClose={onClose}
      icon="navigate-outline"
      title="Find hotels near you"
      message="Roomwren reads your location once, for this search, and rounds it to about 100 metres before it leaves your device."
      actions={
        <>
          <Button title="Continue" variant="routine" onPress={onAllow} />
          <Button title="Not now" variant="link" onPress={onClose} />
        </>
      }
    />
  );
}
