import { OTHER } from "./fields";
import { validateFields } from "./validation";

const SIZE_KEYS = ["widthMm", "heightMm", "height2Mm"];
const SMALL_SIZE_LIMIT_MM = 300;

/** Returns the variants of `fields` that apply to the choices in `values`, each Other followed by its text field. */
export function listActiveFields(kind, values, fields = kind.fields) {
  return fields.flatMap((field) => {
    const activeField = kind.resolveField(field, values);
    if (!activeField) return [];
    return field.otherField && values[field.key] === OTHER ? [activeField, field.otherField] : [activeField];
  });
}

/** Returns the `record`, in which hidden and invalid fields are null, and the `errors` by field key. */
export function validatePosition(kind, values, usedPositionNumbers = []) {
  const result = validateFields(listActiveFields(kind, values), values);
  const record = Object.fromEntries(kind.storedFields.map(({ key }) => [key, result.record[key] ?? null]));
  const errors = { ...result.errors, ...kind.findRuleErrors(record) };
  if (usedPositionNumbers.includes(record.positionNo)) errors.positionNo = "Position number already used";
  return { record, errors };
}

function buildSmallSizeHint(key, sizeMm) {
  const suggestedSize = String(sizeMm * 10);
  return {
    key,
    message: `${sizeMm} mm is very small. Did you mean ${suggestedSize}?`,
    action: { label: `Use ${suggestedSize}`, changes: { [key]: suggestedSize } },
  };
}

export function listHints(kind, record) {
  const smallSizeKeys = SIZE_KEYS.filter((key) => record[key] && record[key] < SMALL_SIZE_LIMIT_MM);
  return [...smallSizeKeys.map((key) => buildSmallSizeHint(key, record[key])), ...kind.listHints(record)];
}
