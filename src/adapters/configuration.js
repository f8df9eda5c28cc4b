import { Platform } from "react-native";
import appManifest from "../../app.json";

/** Expo inlines the EXPO_PUBLIC_ variables when it bundles the app. */
export function readConfiguration() {
  const { expo } = appManifest;
  const [applicationId, buildNumber, platformName] = Platform.select({
    ios: [expo.ios.bundleIdentifier, expo.ios.buildNumber, `iOS ${Platform.Version}`],
    android: [expo.android.package, expo.android.versionCode, `Android API ${Platform.Version}`],
  });
  return {
    appVersion: expo.version,
    platformName,
    // The name under which the native build uploads its source maps.
    release: `${applicationId}@${expo.version}+${buildNumber}`,
    distribution: String(buildNumber),
    supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL?.trim() ?? "",
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN?.trim() ?? "",
  };
}
