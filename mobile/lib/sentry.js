import { captureException, init } from '@sentry/react-native';
import { scrubReport } from '../utils/scrub';
import { APP_VERSION, SETTINGS } from './settings';

init({
  dsn: SETTINGS.sentryDsn,
  release: `roomwren@${APP_VERSION}`,
  sendDefaultPii: false,
  // Breadcrumbs would record typed text, requests and the places that were searched.
  maxBreadcrumbs: 0,
  enableAutoSessionTracking: false,
  sendClientReports: false,
  beforeSend: scrubReport,
});

export { captureException };
