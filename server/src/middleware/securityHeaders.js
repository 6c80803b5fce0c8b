import helmet from 'helmet';

/** Nothing here upgrades requests to HTTPS, so the web app also works over plain HTTP. */
export const setSecurityHeaders = ({ publicUrl, sentryDsn }) => {
  const sentryOrigins = sentryDsn ? [new URL(sentryDsn).origin] : [];
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'self'"],
        // The app reads picked photos back from blob: and data: URLs.
        connectSrc: ["'self'", 'blob:', 'data:', ...sentryOrigins],
        imgSrc: ["'self'", 'blob:', 'data:'],
        // react-native-web inserts its style sheet at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
        objectSrc: ["'none'"],
      },
    },
    strictTransportSecurity: publicUrl.startsWith('https://') && { includeSubDomains: false },
  });
};
