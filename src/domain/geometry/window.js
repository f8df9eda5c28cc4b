import {
  BOTTOM_MARGIN,
  createVerticalDimension,
  createWidthDimension,
  fitBox,
  getStrokes,
  SIDE_MARGIN,
  TOP_MARGIN,
} from "./layout";
import { clampNumber, createDashedRectangle, createLine, insetBox } from "./primitives";
import { buildSashes } from "./sashes";
import { getSilhouetteBuilder } from "./silhouette";

const TYPICAL_WIDTH_MM = 1200;
const TYPICAL_HEIGHT_MM = 1400;
// Limits on the drawn difference between two heights, so that a shape never collapses into a rectangle or a point.
const MIN_RISE = 4;
const MAX_RISE_RATIO = 0.94;

const hasTwoHeights = (shape) => shape === "trapezoid" || shape === "arch";

function getDrawnSizes({ shape, widthMm, heightMm, height2Mm }) {
  const width = widthMm ?? TYPICAL_WIDTH_MM;
  const height = heightMm ?? Math.max(TYPICAL_HEIGHT_MM, (height2Mm ?? 0) * 1.25);
  const typicalRise = hasTwoHeights(shape) ? Math.min(width, height) * 0.3 : 0;
  return { width, height, secondHeight: height2Mm ?? height - typicalRise };
}

/** Returns the box of the opening with the `rise` between its two heights and the `tallSide` that holds the greater. */
function fitOpening(record, bounds) {
  const { width, height, secondHeight } = getDrawnSizes(record);
  const greaterHeight = Math.max(height, secondHeight);
  const box = fitBox(width, greaterHeight, bounds);
  const scaledRise = (Math.abs(height - secondHeight) / greaterHeight) * box.height;
  const rise = clampNumber(scaledRise, MIN_RISE, box.height * MAX_RISE_RATIO);
  return { ...box, rise, tallSide: secondHeight > height ? "right" : "left" };
}

function buildFrame(shape, box, strokes) {
  const buildSilhouette = getSilhouetteBuilder(shape);
  // The outline of an Other shape is unknown, so its extent is dashed.
  const outline =
    shape === "other"
      ? createDashedRectangle(insetBox(box, strokes.line / 2), strokes.line)
      : buildSilhouette(box, 0, "outline").primitives;
  const glassInset = strokes.frame + strokes.hairline;
  const glass = buildSilhouette(box, glassInset, "glass");
  return {
    primitives: [
      ...outline,
      ...buildSilhouette(box, strokes.line, "frame").primitives,
      ...buildSilhouette(box, strokes.frame, "outline").primitives,
      ...glass.primitives,
    ],
    sashArea: {
      left: box.x + glassInset,
      right: box.x + box.width - glassInset,
      bottom: box.y + box.height - glassInset,
      getTopY: glass.getTopY,
    },
  };
}

function buildTransom({ left, right, getTopY }, strokes) {
  return createLine({ x: left, y: getTopY(left) }, { x: right, y: getTopY(right) }, "outline", strokes.line);
}

export function buildWindowElevation(record, bounds) {
  const box = fitOpening(record, bounds);
  const strokes = getStrokes(box, bounds);
  const { primitives, sashArea } = buildFrame(record.shape, box, strokes);
  const transoms = record.shape === "arch" ? [buildTransom(sashArea, strokes)] : [];
  return { primitives: [...primitives, ...transoms, ...buildSashes(record, sashArea, strokes)], box };
}

export function buildWindowDrawing(record, canvas) {
  const { primitives, box } = buildWindowElevation(record, {
    x: SIDE_MARGIN,
    y: TOP_MARGIN,
    width: canvas.width - 2 * SIDE_MARGIN,
    height: canvas.height - TOP_MARGIN - BOTTOM_MARGIN,
  });
  const hasSecondHeight = hasTwoHeights(record.shape) || Boolean(record.height2Mm);
  const getTopY = (side) => (side === box.tallSide ? box.y : box.y + box.rise);
  const dimensions = [
    createWidthDimension(box),
    createVerticalDimension("heightMm", box, "left", getTopY("left")),
    ...(hasSecondHeight ? [createVerticalDimension("height2Mm", box, "right", getTopY("right"))] : []),
  ];
  return { primitives, dimensions, labels: [] };
}

/** The symbol of one `opening` choice. */
export function buildWindowSymbol(opening, bounds) {
  return buildWindowElevation({ shape: "rectangular", widthMm: 900, heightMm: 1000, opening }, bounds).primitives;
}
