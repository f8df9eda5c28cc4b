import appManifest from "../../app.json";
import { createFakeCrashReporter } from "./crashReporter";
import { createFakeDatabase } from "./database";
import { createFakeFileStore } from "./fileStore";
import { createFakeClipboard, createFakeMailComposer, createFakeShareSheet } from "./sharing";

/** A clock that stands still at `timestamp`, which a test may assign. */
function createFakeClock() {
  const clock = { timestamp: new Date(2027, 0, 10, 9, 41).getTime(), now: () => clock.timestamp };
  return clock;
}

export async function createFakeAdapters(overrides = {}) {
  return {
    configuration: {
      appVersion: appManifest.expo.version,
      platformName: "iOS 26.0",
      supportEmail: "support@example.com",
    },
    database: overrides.database ?? (await createFakeDatabase()),
    fileStore: createFakeFileStore(),
    mailComposer: createFakeMailComposer(),
    shareSheet: createFakeShareSheet(),
    clipboard: createFakeClipboard(),
    crashReporter: createFakeCrashReporter(),
    clock: createFakeClock(),
    createId: () => crypto.randomUUID(),
    ...overrides,
  };
}
