// `attachedCustomer` is the customer whose survey goes with the request, or null.
import { findLastChangedCustomer } from "../database/customers";
import { getSettings } from "../database/settings";
import { buildAssistanceMail, formatMailText, validateAssistanceRequest } from "../domain/mail";
import { formatSurveyText } from "../domain/surveyText";
import { requireValidRecord } from "../domain/validation";
import { composeMail, runExclusively } from "./sharing";
import { rewriteSurveyFile } from "./surveyFiles";
import { loadSurvey } from "./surveys";

export function loadAssistanceOptions({ database }) {
  return { supportEmail: getSettings(database).supportEmail, latestCustomer: findLastChangedCustomer(database) };
}

function buildMail({ database, configuration }, values) {
  const request = requireValidRecord(validateAssistanceRequest(values));
  return buildAssistanceMail(request, { ...configuration, supportEmail: getSettings(database).supportEmail });
}

/** Resolves to an outcome, as the operations in sharing.js do. */
export function mailAssistanceRequest(adapters, values, attachedCustomer) {
  return runExclusively(adapters, () => {
    if (attachedCustomer && !rewriteSurveyFile(adapters, attachedCustomer.id)) return "fileFailed";
    const attachments = attachedCustomer ? [adapters.fileStore.getFileUri(attachedCustomer.fileName)] : [];
    return composeMail(adapters, { ...buildMail(adapters, values), attachments });
  });
}

export async function copyAssistanceRequest(adapters, values, attachedCustomer) {
  const surveyTexts = attachedCustomer ? [formatSurveyText(loadSurvey(adapters, attachedCustomer.id))] : [];
  await adapters.clipboard.copyText([formatMailText(buildMail(adapters, values)), ...surveyTexts].join("\n\n"));
}
