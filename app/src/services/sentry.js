import { redactText } from '@keyrail/domain/text';
import * as Sentry from '@sentry/react-native';

const EVENT_FIELDS = [
  'event_id',
  'timestamp',
  'level',
  'platform',
  'release',
  'dist',
  'environment',
  'sdk',
  'debug_meta',
];

const scrubException = ({ type, value = '', stacktrace, mechanism }) => ({
  type,
  value: redactText(value),
  stacktrace,
  mechanism,
});

/** An allow-list. The page address, request data and device name can each identify someone. */
const scrubEvent = (event) => ({
  ...Object.fromEntries(EVENT_FIELDS.map((field) => [field, event[field]])),
  user: event.user?.id ? { id: event.user.id } : undefined,
  contexts: { os: event.contexts?.os },
  exception: { values: event.exception?.values?.map(scrubException) },
});

export const startSentry = (dsn) => {
  Sentry.init({
    dsn,
    beforeSend: scrubEvent,
    // Breadcrumbs hold request URLs, and so marks and VINs. Native crashes bypass beforeSend.
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
  });

  return {
    captureError: (error) => Sentry.captureException(error),
    setUserId: (id) => Sentry.setUser(id ? { id } : null),
  };
};
