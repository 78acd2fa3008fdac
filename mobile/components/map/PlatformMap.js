import { Platform } from 'react-native';
import { SETTINGS } from '../../lib/settings';
import DrawnMap from './DrawnMap';
import GoogleMap from './GoogleMap';

/** Google's map stops an app that was built without its key, so such a build draws its own. */
export default function PlatformMap(props) {
  return SETTINGS.hasMapsKey[Platform.OS] ? <GoogleMap {...props} /> : <DrawnMap {...props} />;
}
