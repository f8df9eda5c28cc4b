// Code points of the digit zero in the Arabic-Indic, Persian, Devanagari and full-width sets.
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0xff10];
const NON_ASCII_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\uff10-\uff19]/g;
const ARABIC_SEPARATORS = /[\u066b\u066c]/g;
const FORMAT_CHARACTERS = /\p{Cf}/gu;

const THOUSANDS_PATTERN = /^([1-9]\d{0,2})[.,\s'’](\d{3})\s*(?:mm)?$/;
const DECIMAL_PATTERN = /^(\d+)(?:[.,](\d+))?\s*(mm|cm|m)?$/;
const DECIMAL_DIGIT_COUNTS = { mm: 0, cm: 1, m: 3 };

function convertDigit(digit) {
  const codePoint = digit.codePointAt(0);
  return String(codePoint - ZERO_CODE_POINTS.find((zero) => codePoint >= zero && codePoint <= zero + 9));
}

function normalizeNumberText(text) {
  return text
    .replace(NON_ASCII_DIGITS, convertDigit)
    .replace(ARABIC_SEPARATORS, ".")
    .replace(FORMAT_CHARACTERS, "")
    .trim()
    .toLowerCase();
}

/** Returns the non-negative integer in `text`, or null. */
export function parseInteger(text) {
  const digits = normalizeNumberText(text);
  return /^\d+$/.test(digits) ? Number(digits) : null;
}

/** Returns the length in `text` as integer millimetres, or null if it is malformed, fractional or ambiguous. */
export function parseMillimetres(text) {
  const normalizedText = normalizeNumberText(text);

  const thousandsMatch = THOUSANDS_PATTERN.exec(normalizedText);
  if (thousandsMatch) return Number(thousandsMatch[1] + thousandsMatch[2]);

  const decimalMatch = DECIMAL_PATTERN.exec(normalizedText);
  if (!decimalMatch) return null;
  const [, integerDigits, fractionDigits = "", unit] = decimalMatch;

  // Without a unit, only three decimals are unambiguous: they are the metres that a laser meter types.
  if (!unit) return [0, 3].includes(fractionDigits.length) ? Number(integerDigits + fractionDigits) : null;

  const significantDigits = fractionDigits.replace(/0+$/, "");
  if (significantDigits.length > DECIMAL_DIGIT_COUNTS[unit]) return null;
  return Number(integerDigits + significantDigits.padEnd(DECIMAL_DIGIT_COUNTS[unit], "0"));
}
