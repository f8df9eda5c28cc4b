// A field is plain data that the form, the validation, the repository and the survey text all read.
// "values" map field keys to the strings in the form; a "record" maps them to parsed values, or null when blank.

export const OTHER = "other";

export function defineSizeField(key, label, options) {
  return { key, label, type: "millimetres", min: 100, max: 6000, widthRatio: 0.5, ...options };
}

export function defineDepthField(key, label, options) {
  return defineSizeField(key, label, { min: 0, max: 1000, ...options });
}

export function defineTextField(key, label, options) {
  return { key, label, type: "text", maxLength: 100, ...options };
}

export function defineMultilineField(key, label, options) {
  return { key, label, type: "multiline", maxLength: 2000, ...options };
}

export function defineEmailField(key, label) {
  return { key, label, type: "email", maxLength: 254, isOptional: true };
}

/** `choices` maps stored values to labels. Other is appended, with a text field that describes `otherNoun`. */
export function defineChoiceField(key, label, choices, { otherNoun = label.toLowerCase(), ...options } = {}) {
  const otherLabel = `Describe the ${otherNoun}`;
  return {
    key,
    label,
    type: "choice",
    choices: { ...choices, [OTHER]: "Other" },
    requiredMessage: `Choose the ${label.toLowerCase()}`,
    otherField: defineTextField(`${key}OtherText`, otherLabel, {
      requiredMessage: `${otherLabel} in a few words`,
      errorLabel: "The description",
    }),
    ...options,
  };
}

export function includeOtherFields(fields) {
  return fields.flatMap((field) => (field.otherField ? [field, field.otherField] : [field]));
}

/** Returns the form values for `record`; a field that `record` lacks gets its default. */
export function toFormValues(fields, record = {}) {
  return Object.fromEntries(fields.map((field) => [field.key, String(record[field.key] ?? field.defaultValue ?? "")]));
}

/** Returns the label of the choice in `record`, with its text when it is Other, or null when blank. */
export function formatChoice(field, record) {
  const value = record[field.key];
  if (!value) return null;
  const otherText = value === OTHER && record[field.otherField.key];
  return otherText ? `Other – ${otherText}` : field.choices[value];
}
