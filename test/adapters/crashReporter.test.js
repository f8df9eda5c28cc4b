import * as Sentry from "@sentry/react-native";
import { createCrashReporter } from "../../src/adapters/crashReporter";

// The SDK starts a clean-up interval on import, which would keep Jest's worker alive.
jest.mock("@sentry/react-native", () => {
  jest.useFakeTimers();
  const sdk = jest.requireActual("@sentry/react-native");
  jest.useRealTimers();
  return sdk;
});

const CONFIGURATION = {
  sentryDsn: "https://key@localhost/1",
  release: "app.mullion.survey@1.0.0+1",
  distribution: "1",
};
const PERSONAL_TEXTS = [
  "Zanzibar",
  "Via dei Tigli 14",
  "0461 555 123",
  "anna@example.com",
  "survey_zanzibar_20270110.txt",
];
const PERSONAL_MESSAGE = PERSONAL_TEXTS.join(", ");

let envelopes;

function createRecordingReporter(send = async (envelope) => envelopes.push(envelope)) {
  return createCrashReporter(CONFIGURATION, () => ({ send, flush: async () => true }));
}

async function listSentEvents() {
  await Sentry.flush();
  return envelopes.flatMap(([, items]) => items.map(([, payload]) => payload));
}

function createErrorWithStack(message, stackLines) {
  return Object.assign(new TypeError(message), { stack: [`TypeError: ${message}`, ...stackLines].join("\n") });
}

beforeEach(() => {
  envelopes = [];
  Sentry.getIsolationScope().clear();
});

test("without a DSN the SDK is not started", () => {
  Sentry.getCurrentScope().setClient(undefined);

  createCrashReporter({ ...CONFIGURATION, sentryDsn: "" }).capture(new Error("failure"));

  expect(Sentry.getClient()).toBeUndefined();
});

test("a report holds the error type, its frames, the release and the screen names", async () => {
  const reporter = createRecordingReporter();
  reporter.recordScreen("Home");

  reporter.capture(createErrorWithStack("failure", ["    at saveAll (address at index.android.bundle:1:4242)"]));

  expect(await listSentEvents()).toMatchObject([
    {
      release: CONFIGURATION.release,
      exception: { values: [{ type: "TypeError", stacktrace: { frames: [{ lineno: 1, colno: 4242 }] } }] },
      breadcrumbs: [{ category: "screen", message: "Home" }],
    },
  ]);
});

test.each([
  ["an error message", (reporter) => reporter.capture(new Error(PERSONAL_MESSAGE))],
  ["a cause", (reporter) => reporter.capture(new Error("failure", { cause: new Error(PERSONAL_MESSAGE) }))],
  ["an error name", (reporter) => reporter.capture(Object.assign(new Error("failure"), { name: "Zanzibar" }))],
  ["a thrown string", (reporter) => reporter.capture(PERSONAL_MESSAGE)],
  ["a thrown object", (reporter) => reporter.capture({ Zanzibar: PERSONAL_MESSAGE })],
  [
    "a message line that looks like a frame",
    (reporter) =>
      reporter.capture(createErrorWithStack("failure", ["  at Zanzibar (file:///survey_zanzibar_20270110.txt:1:2)"])),
  ],
  [
    "another breadcrumb",
    (reporter) => {
      Sentry.addBreadcrumb({ category: "console", message: PERSONAL_MESSAGE });
      reporter.capture(new RangeError("failure"));
    },
  ],
])("personal data in %s is not sent", async (source, raiseError) => {
  raiseError(createRecordingReporter());

  expect(await listSentEvents()).toHaveLength(1);
  expect(JSON.stringify(envelopes)).not.toMatch(new RegExp(PERSONAL_TEXTS.join("|"), "i"));
});

test("an unhandled error is reported without its message", async () => {
  createRecordingReporter();

  // React Native's own handler runs last and rethrows.
  await ErrorUtils.getGlobalHandler()(new SyntaxError(PERSONAL_MESSAGE), true).catch(() => {});

  expect(await listSentEvents()).toMatchObject([{ level: "fatal", exception: { values: [{ type: "SyntaxError" }] } }]);
  expect(JSON.stringify(envelopes)).not.toMatch(/Zanzibar/);
});

test.each([
  ["refuses", () => Promise.reject(new Error("429 Too Many Requests"))],
  ["never answers", () => new Promise(() => {})],
])("a server that %s gets one attempt and disturbs nothing", async (behaviour, respond) => {
  const send = jest.fn(respond);

  createRecordingReporter(send).capture(new Error("failure"));

  await expect(Sentry.flush()).resolves.toBe(true);
  expect(send).toHaveBeenCalledTimes(1);
});
