import {
  clampNumber,
  createDoubleArrow,
  createLine,
  createOutlinedRectangle,
  createPolyline,
  createRectangle,
} from "./primitives";

const SASH_COUNTS = { two_sashes: 2, three_sashes: 3, french_door_two_leaves: 2 };
const MOTIONS = {
  side_hung_left: { hingeSide: "left" },
  side_hung_right: { hingeSide: "right" },
  tilt_turn_left: { hingeSide: "left", tilts: true },
  tilt_turn_right: { hingeSide: "right", tilts: true },
  tilt: { hingeSide: "bottom" },
  top_hung: { hingeSide: "top" },
  sliding: { slides: true },
};
const OPPOSITE_SIDES = { left: "right", right: "left", top: "bottom", bottom: "top" };
const MIN_SYMBOL_SIZE = 6;

// A sash is a quadrilateral with vertical sides and a horizontal bottom: { left, right, bottom, getTopY }.
function getEdge({ left, right, bottom, getTopY }, side) {
  const topLeft = { x: left, y: getTopY(left) };
  const topRight = { x: right, y: getTopY(right) };
  const bottomLeft = { x: left, y: bottom };
  const bottomRight = { x: right, y: bottom };
  const [from, to] = {
    left: [topLeft, bottomLeft],
    right: [topRight, bottomRight],
    top: [topLeft, topRight],
    bottom: [bottomLeft, bottomRight],
  }[side];
  return { from, to, middle: { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 } };
}

/** The opening triangle: its base is on the hinges and its apex points at the handle. */
export function buildOpeningTriangle(sash, hingeSide, strokes) {
  const { from, to } = getEdge(sash, hingeSide);
  return createPolyline([from, getEdge(sash, OPPOSITE_SIDES[hingeSide]).middle, to], "symbol", strokes.symbol);
}

function buildHandle(sash, hingeSide, strokes) {
  const { x, y } = getEdge(sash, OPPOSITE_SIDES[hingeSide]).middle;
  const thickness = strokes.line * 2;
  const length = clampNumber((sash.bottom - sash.getTopY(x)) * 0.2, thickness, strokes.line * 9);
  const direction = hingeSide === "right" || hingeSide === "bottom" ? 1 : -1;
  const offset = direction * strokes.line * 2.75 - thickness / 2;
  const box = ["left", "right"].includes(hingeSide)
    ? { x: x + offset, y: y - length / 2, width: thickness, height: length }
    : { x: x - length / 2, y: y + offset, width: length, height: thickness };
  return createRectangle(box, "handle", thickness / 2);
}

function buildMotionSymbol(sash, { hingeSide, tilts, slides }, isPrimarySash, strokes) {
  const centreX = (sash.left + sash.right) / 2;
  const topY = sash.getTopY(centreX);
  if (sash.bottom - topY < MIN_SYMBOL_SIZE) return [];
  if (slides) return createDoubleArrow({ x: centreX, y: (topY + sash.bottom) / 2 }, (sash.right - sash.left) * 0.65);
  if (!hingeSide) return [];

  const isSecondaryCasement = !isPrimarySash && ["left", "right"].includes(hingeSide);
  if (isSecondaryCasement) return buildOpeningTriangle(sash, OPPOSITE_SIDES[hingeSide], strokes);
  return [
    ...buildOpeningTriangle(sash, hingeSide, strokes),
    ...(tilts ? buildOpeningTriangle(sash, "bottom", strokes) : []),
    buildHandle(sash, hingeSide, strokes),
  ];
}

/** Divides `area` into the sashes of `windowType` and draws the symbol of `opening` in each. */
export function buildSashes({ windowType, opening }, area, strokes) {
  const sashCount = SASH_COUNTS[windowType] ?? 1;
  const motion = MOTIONS[opening] ?? {};
  const primaryIndex = motion.hingeSide === "right" ? sashCount - 1 : 0;
  const sashWidth = (area.right - area.left) / sashCount;

  const isFrenchDoor = windowType?.startsWith("french_door");
  const clearHeight = area.bottom - Math.max(area.getTopY(area.left), area.getTopY(area.right));
  const panelHeight = isFrenchDoor ? clearHeight * 0.2 : 0;
  const panelBox = { x: area.left, y: area.bottom - panelHeight, width: area.right - area.left, height: panelHeight };

  const sashes = Array.from({ length: sashCount }, (_, index) => ({
    ...area,
    left: area.left + index * sashWidth,
    right: area.left + (index + 1) * sashWidth,
  }));
  const mullions = sashes.slice(1).map((sash) => getEdge(sash, "left"));
  return [
    ...(isFrenchDoor ? createOutlinedRectangle(panelBox, "frame", strokes.hairline) : []),
    ...mullions.map(({ from, to }) => createLine(from, to, "outline", strokes.line)),
    ...sashes.flatMap((sash, index) => buildMotionSymbol(sash, motion, index === primaryIndex, strokes)),
  ];
}
