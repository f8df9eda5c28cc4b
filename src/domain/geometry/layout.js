import { clampNumber, getCentre } from "./primitives";

// A side is never drawn shorter than this share of the bounds, so that 100 × 6000 mm stays legible.
const MIN_SIDE_RATIO = 0.2;
const MAX_THUMBNAIL_HEIGHT = 64;
const SIDE_DIMENSION_OFFSET = 34;
const BOTTOM_DIMENSION_OFFSET = 21;

export const SIDE_MARGIN = 66;
export const TOP_MARGIN = 4;
export const BOTTOM_MARGIN = 37;

/** Returns the largest box of the proportions `widthMm` × `heightMm`, centred in `bounds`. */
export function fitBox(widthMm, heightMm, bounds) {
  const scale = Math.min(bounds.width / widthMm, bounds.height / heightMm);
  const minSide = Math.min(bounds.width, bounds.height) * MIN_SIDE_RATIO;
  // Whole points keep thin frame lines equally thick on all sides.
  const width = Math.round(Math.max(widthMm * scale, minSide));
  const height = Math.round(Math.max(heightMm * scale, minSide));
  const centre = getCentre(bounds);
  return { x: Math.round(centre.x - width / 2), y: Math.round(centre.y - height / 2), width, height };
}

/** Returns the line and frame thicknesses that suit a drawing in `box`, from thumbnail to full size. */
export function getStrokes(box, bounds) {
  if (bounds.height <= MAX_THUMBNAIL_HEIGHT) return { line: 1, frame: 3, hairline: 1, symbol: 0.75 };
  const frame = Math.round(clampNumber(Math.min(box.width, box.height) * 0.07, 4, 8));
  return { line: 2, frame, hairline: 1, symbol: 1 };
}

/** Returns the bounds of an elevation that has a plan to its right, and the bounds of that plan. */
export function splitCanvas({ width, height }) {
  const planWidth = clampNumber(width * 0.4, 104, 170);
  const elevationWidth = Math.min(width - planWidth - SIDE_MARGIN - 12, 160);
  const left = (width - (SIDE_MARGIN + elevationWidth + 12 + planWidth)) / 2;
  const innerHeight = height - TOP_MARGIN - BOTTOM_MARGIN;
  return {
    elevationBounds: { x: left + SIDE_MARGIN, y: TOP_MARGIN, width: elevationWidth, height: innerHeight },
    planBounds: { x: left + SIDE_MARGIN + elevationWidth + 12, y: 0, width: planWidth, height },
  };
}

function createDimension(key, from, to) {
  return { key, from, to, pillCentre: { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 } };
}

export function createWidthDimension(box) {
  const y = box.y + box.height + BOTTOM_DIMENSION_OFFSET;
  return createDimension("widthMm", { x: box.x, y }, { x: box.x + box.width, y });
}

export function createVerticalDimension(key, box, side, topY) {
  const x = side === "left" ? box.x - SIDE_DIMENSION_OFFSET : box.x + box.width + SIDE_DIMENSION_OFFSET;
  return createDimension(key, { x, y: topY }, { x, y: box.y + box.height });
}
