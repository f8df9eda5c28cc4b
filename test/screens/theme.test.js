import { accents, colors, kindAccents } from "../../src/theme";

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each(Object.entries({ ...accents, ...kindAccents }))(
  "the %s accent has 4.5:1 contrast",
  (name, { color, tint }) => {
    const contrasts = [colors.surface, colors.background, tint].map((background) => getContrast(color, background));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  },
);
