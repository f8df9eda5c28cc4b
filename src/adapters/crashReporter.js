import * as Sentry from "@sentry/react-native";
import { SCREEN_BREADCRUMB_CATEGORY, scrubEvent } from "./scrubEvent";

const DISABLED_CRASH_REPORTER = { capture() {}, recordScreen() {} };

/** Without a `sentryDsn` the SDK is never initialised. `transport` defaults to the SDK's fetch transport. */
export function createCrashReporter({ sentryDsn, release, distribution }, transport) {
  if (!sentryDsn) return DISABLED_CRASH_REPORTER;

  Sentry.init({
    dsn: sentryDsn,
    release,
    dist: distribution,
    transport,
    // Native events bypass beforeSend and are stored for later delivery.
    enableNative: false,
    enableNativeNagger: false,
    // The default integrations record console output, requests and the device name.
    defaultIntegrations: false,
    integrations: [
      Sentry.reactNativeErrorHandlersIntegration(),
      Sentry.createReactNativeRewriteFrames(),
      Sentry.dedupeIntegration(),
    ],
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    beforeSend: scrubEvent,
  });

  return {
    capture(error) {
      Sentry.captureException(error);
    },
    recordScreen(screenName) {
      Sentry.addBreadcrumb({ category: SCREEN_BREADCRUMB_CATEGORY, message: screenName });
    },
  };
}
