import { parseInteger, parseMillimetres } from "./numbers";
import { countCharacters, normalizeMultilineText, normalizeSingleLineText } from "./text";

const EMAIL_PATTERN = /^[^\s@,;<>]+@[^\s@.,;<>]+(\.[^\s@.,;<>]+)+$/;

function parseMillimetresField({ label, min, max }, text) {
  const value = parseMillimetres(text);
  if (value === null) return { error: `Enter the ${label.toLowerCase()} in whole millimetres` };
  if (value < min || value > max) return { error: `${label} must be between ${min} and ${max} mm` };
  return { value };
}

function parseIntegerField({ label, min, max }, text) {
  const value = parseInteger(text);
  if (value === null || value < min || value > max) {
    return { error: `${label} must be a whole number from ${min} to ${max}` };
  }
  return { value };
}

function parseTextField({ label, errorLabel = label, minLength = 0, maxLength }, text) {
  const length = countCharacters(text);
  if (length < minLength) return { error: `${errorLabel} must have at least ${minLength} characters` };
  if (length > maxLength) return { error: `${errorLabel} can have at most ${maxLength} characters, not ${length}` };
  return { value: text };
}

function parseEmailField(field, text) {
  if (!EMAIL_PATTERN.test(text)) return { error: "Enter an e-mail address like name@example.com" };
  return parseTextField(field, text);
}

function parseChoiceField({ choices, requiredMessage }, text) {
  return Object.hasOwn(choices, text) ? { value: text } : { error: requiredMessage };
}

function parseDateField(field, text) {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) ? { value: text } : { error: "Choose the date" };
}

const PARSERS_BY_TYPE = {
  millimetres: parseMillimetresField,
  integer: parseIntegerField,
  text: parseTextField,
  phone: parseTextField,
  multiline: parseTextField,
  email: parseEmailField,
  choice: parseChoiceField,
  date: parseDateField,
};

/** Returns `{ value }` or `{ error }` for the typed `input` of `field`. */
export function parseField(field, input) {
  const text = field.type === "multiline" ? normalizeMultilineText(input) : normalizeSingleLineText(input);
  if (text !== "") return PARSERS_BY_TYPE[field.type](field, text);
  if (field.isOptional) return { value: null };
  return { error: field.requiredMessage ?? `Enter the ${field.label.toLowerCase()}` };
}

/** Returns the parsed `record`, in which invalid fields are null, and the `errors` by field key. */
export function validateFields(fields, values) {
  const record = {};
  const errors = {};
  for (const field of fields) {
    const { value = null, error } = parseField(field, values[field.key]);
    record[field.key] = value;
    if (error) errors[field.key] = error;
  }
  return { record, errors };
}

/** Returns the record of a validation result, and throws if the result has errors. */
export function requireValidRecord({ record, errors }) {
  const invalidKeys = Object.keys(errors);
  if (invalidKeys.length > 0) throw new Error(`Invalid values for fields: ${invalidKeys.join(", ")}`);
  return record;
}
