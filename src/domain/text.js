const LINE_BREAKS = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
const CONTROL_CHARACTERS = /[^\P{Cc}\n\t]/gu;

// Characters that Unicode decomposition leaves unchanged.
const FOLDED_CHARACTERS = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  đ: "d",
  ð: "d",
  þ: "th",
  ł: "l",
  ı: "i",
  ħ: "h",
  "’": "'",
};
const FOLDABLE_CHARACTERS = new RegExp(`[${Object.keys(FOLDED_CHARACTERS).join("")}]`, "g");

export function normalizeMultilineText(text) {
  return text.replace(LINE_BREAKS, "\n").replace(CONTROL_CHARACTERS, "").trim();
}

export function normalizeSingleLineText(text) {
  return normalizeMultilineText(text).replace(/[\n\t]+/g, " ");
}

/** Counts code points, as SQLite's length() does. */
export function countCharacters(text) {
  return [...text].length;
}

/** Returns `text` in lower case without accents. */
export function foldText(text) {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(FOLDABLE_CHARACTERS, (character) => FOLDED_CHARACTERS[character]);
}

export function pluralizeNoun(count, noun) {
  return count === 1 ? noun : `${noun}s`;
}

export function formatCount(count, noun) {
  return `${count} ${pluralizeNoun(count, noun)}`;
}

/** An abbreviation such as RC3 keeps its capitals. */
export function lowerFirstLetter(text) {
  return text.replace(/^[A-Z](?![A-Z])/, (letter) => letter.toLowerCase());
}

/** Joins the non-empty `phrases` into one caption line that starts with a capital. */
export function joinPhrases(phrases) {
  const line = phrases.filter(Boolean).join(" · ");
  return line.charAt(0).toUpperCase() + line.slice(1);
}
