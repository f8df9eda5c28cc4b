import { toCalendarDate } from "./dates";
import { defineEmailField, defineMultilineField, defineTextField } from "./fields";
import { formatCount } from "./text";
import { validateFields } from "./validation";

export const ASSISTANCE_FIELDS = [
  defineTextField("subject", "Subject"),
  defineMultilineField("message", "Message", {
    minLength: 10,
    hasCounter: true,
    placeholder: "What happened, and what did you expect?",
  }),
  defineEmailField("replyEmail", "Reply e-mail"),
];

export function validateAssistanceRequest(values) {
  return validateFields(ASSISTANCE_FIELDS, values);
}

export function buildSurveyMail({ customer, positions }, now) {
  const site = customer.address ? `${customer.name}, ${customer.address}` : customer.name;
  return {
    recipients: [],
    subject: `Survey – ${customer.name} – ${toCalendarDate(now)}`,
    body: `The survey for ${site} is attached: ${formatCount(positions.length, "position")}, in millimetres.`,
  };
}

export function buildAssistanceMail({ subject, message, replyEmail }, { supportEmail, appVersion, platformName }) {
  const footerLines = [replyEmail && `Reply to: ${replyEmail}`, `Mullion ${appVersion} on ${platformName}`];
  return {
    recipients: supportEmail ? [supportEmail] : [],
    subject,
    body: `${message}\n\n${footerLines.filter(Boolean).join("\n")}`,
  };
}

/** Returns `mail` as text for the clipboard. */
export function formatMailText({ recipients, subject, body }) {
  return [...recipients.map((recipient) => `To: ${recipient}`), `Subject: ${subject}`, "", body].join("\n");
}
