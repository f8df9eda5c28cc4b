// Each operation resolves to an outcome:
// "opened", "cancelled", "unavailable" (no mail app or share sheet), "fileFailed" or "busy".
import { markCustomerShared } from "../database/customers";
import { setLastExportAt } from "../database/settings";
import { runTransaction } from "../database/transaction";
import { buildSurveyMail } from "../domain/mail";
import { formatSurveyText } from "../domain/surveyText";
import { tryOperation } from "./operations";
import { rewriteSurveyFile } from "./surveyFiles";
import { loadSurvey } from "./surveys";

const busyAdapters = new WeakSet();

/** A second composer or share sheet rejects or hangs while one is open, so only one `operation` runs at a time. */
export async function runExclusively(adapters, operation) {
  if (busyAdapters.has(adapters)) return "busy";
  busyAdapters.add(adapters);
  try {
    return await operation();
  } finally {
    busyAdapters.delete(adapters);
  }
}

export async function composeMail({ mailComposer }, mail) {
  try {
    if (!(await mailComposer.isAvailable())) return "unavailable";
    const { isCancelled } = await mailComposer.compose(mail);
    return isCancelled ? "cancelled" : "opened";
  } catch {
    return "unavailable";
  }
}

function recordShare({ database }, customerId, timestamp) {
  runTransaction(database, () => {
    markCustomerShared(database, customerId, timestamp);
    setLastExportAt(database, timestamp);
  });
}

function shareSurveyFile(adapters, customerId, openTarget) {
  return runExclusively(adapters, async () => {
    if (!rewriteSurveyFile(adapters, customerId)) return "fileFailed";
    const survey = loadSurvey(adapters, customerId);
    const sharedAt = Math.max(adapters.clock.now(), survey.customer.updatedAt);
    const outcome = await openTarget(survey, adapters.fileStore.getFileUri(survey.customer.fileName));
    // If this write fails the survey still reads as not shared, which errs towards keeping it.
    if (outcome === "opened") tryOperation(() => recordShare(adapters, customerId, sharedAt));
    return outcome;
  });
}

export function mailSurvey(adapters, customerId) {
  return shareSurveyFile(adapters, customerId, (survey, fileUri) =>
    composeMail(adapters, { ...buildSurveyMail(survey, adapters.clock.now()), attachments: [fileUri] }),
  );
}

export function exportSurvey(adapters, customerId) {
  return shareSurveyFile(adapters, customerId, (survey, fileUri) =>
    adapters.shareSheet.shareFile(fileUri).then(
      () => "opened",
      () => "unavailable",
    ),
  );
}

export async function copySurveyText(adapters, customerId) {
  await adapters.clipboard.copyText(formatSurveyText(loadSurvey(adapters, customerId)));
}
