import { getSettings } from "../../src/database/settings";
import { getShareState } from "../../src/domain/shareState";
import { exportSurvey, mailSurvey } from "../../src/services/sharing";
import { loadSurvey } from "../../src/services/surveys";
import {
  addPosition,
  createAdaptersWithCustomer,
  readRossiFile,
  restartServices,
  ROSSI_FILE_NAME,
} from "../support/storage";

let adapters;
let customerId;

beforeEach(async () => {
  ({ adapters, customerId } = await createAdaptersWithCustomer());
  addPosition(adapters, customerId, "wood_window");
});

const getShareLabel = () => getShareState(loadSurvey(adapters, customerId).customer).label;

describe.each([
  ["mail", mailSurvey],
  ["export", exportSurvey],
])("%s", (name, shareSurvey) => {
  test("rewrites the file first", async () => {
    adapters.fileStore.files.clear();

    await shareSurvey(adapters, customerId);

    expect(readRossiFile(adapters)).toContain("Pos 1");
  });

  test("shares nothing when the file cannot be written", async () => {
    adapters.fileStore.writeError = new Error("No space left on device");

    expect(await shareSurvey(adapters, customerId)).toBe("fileFailed");
    expect([...adapters.mailComposer.calls, ...adapters.shareSheet.calls]).toEqual([]);
  });

  test("records when the share was opened", async () => {
    await shareSurvey(adapters, customerId);

    expect(getShareLabel()).toBe("Share opened 10 Jan");
    expect(getSettings(adapters.database).lastExportAt).toBe(adapters.clock.now());
  });
});

test("the mail has no recipient, and the day of sharing in its subject", async () => {
  adapters.clock.timestamp = Date.parse("2027-02-03T00:30");

  await mailSurvey(adapters, customerId);

  expect(adapters.mailComposer.calls).toMatchObject([{ recipients: [], subject: "Survey – Test Rossi – 2027-02-03" }]);
});

test("a cancelled mail leaves the survey not shared", async () => {
  adapters.mailComposer.isCancelled = true;

  await mailSurvey(adapters, customerId);

  expect(getShareLabel()).toBe("Not shared yet");
});

test("a failed compose counts as no mail app", async () => {
  adapters.mailComposer.onOpen = () => Promise.reject(new Error("No activity found"));

  expect(await mailSurvey(adapters, customerId)).toBe("unavailable");
});

test("a change after sharing is noticed even when the clock was set back", async () => {
  await mailSurvey(adapters, customerId);
  adapters.clock.timestamp -= 60_000;

  addPosition(adapters, customerId, "wood_window");

  expect(getShareLabel()).toBe("Changed since last shared");
});

test("no share sheet opens while the composer is open", async () => {
  const outcomes = await Promise.all([mailSurvey(adapters, customerId), exportSurvey(adapters, customerId)]);

  expect(outcomes).toEqual(["opened", "busy"]);
});

test("the attachment exists after the document directory has moved", async () => {
  const restartedAdapters = await restartServices(adapters);
  restartedAdapters.fileStore.directoryUri = "file:///new-container/";

  await mailSurvey(restartedAdapters, customerId);

  expect(restartedAdapters.mailComposer.calls[0].attachments).toEqual([`file:///new-container/${ROSSI_FILE_NAME}`]);
});
