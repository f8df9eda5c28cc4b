import { getDoorMotion } from "./doorMotion";
import { buildDoorPlan } from "./doorPlan";
import { createVerticalDimension, createWidthDimension, fitBox, getStrokes, splitCanvas } from "./layout";
import {
  createDot,
  createDoubleArrow,
  createLine,
  createOutlinedRectangle,
  createRectangle,
  getCentre,
  insetBox,
} from "./primitives";
import { buildOpeningTriangle } from "./sashes";

const TYPICAL_WIDTH_MM = 800;
const TYPICAL_HEIGHT_MM = 2100;

function buildHandle(leaf, hingeSide, strokes) {
  const width = Math.min(leaf.width * 0.28, strokes.line * 6);
  const margin = strokes.line * 2;
  const x = hingeSide === "left" ? leaf.x + leaf.width - margin - width : leaf.x + margin;
  const height = strokes.line * 1.75;
  return createRectangle({ x, y: leaf.y + leaf.height * 0.54, width, height }, "handle", height / 2);
}

function buildLeafSymbol(leaf, motion, strokes) {
  if (motion.isSliding) return createDoubleArrow(getCentre(leaf), Math.min(leaf.width * 0.7, 44));
  if (motion.isFolding) {
    return [1, 2, 3].map((index) => {
      const x = leaf.x + (leaf.width * index) / 4;
      return createLine({ x, y: leaf.y }, { x, y: leaf.y + leaf.height }, "outline", strokes.hairline);
    });
  }
  if (!motion.hingeSide) return [];
  const sash = { left: leaf.x, right: leaf.x + leaf.width, bottom: leaf.y + leaf.height, getTopY: () => leaf.y };
  return [...buildOpeningTriangle(sash, motion.hingeSide, strokes), buildHandle(leaf, motion.hingeSide, strokes)];
}

/** A spyhole, and locking bolts on both edges of the leaf. */
function buildArmour(leaf, strokes) {
  const boltSize = strokes.line * 2;
  const bolts = [leaf.x, leaf.x + leaf.width - boltSize].flatMap((x) =>
    [0.12, 0.3, 0.72, 0.88].map((ratio) =>
      createRectangle({ x, y: leaf.y + leaf.height * ratio, width: boltSize, height: strokes.line * 1.5 }, "outline"),
    ),
  );
  return [
    ...bolts,
    createDot({ x: getCentre(leaf).x, y: leaf.y + leaf.height * 0.25 }, strokes.line * 1.25, "outline"),
  ];
}

export function buildDoorElevation(record, bounds) {
  const box = fitBox(record.widthMm ?? TYPICAL_WIDTH_MM, record.heightMm ?? TYPICAL_HEIGHT_MM, bounds);
  const strokes = getStrokes(box, bounds);
  const frameThickness = strokes.frame + strokes.line - 2 * strokes.hairline;
  // The frame has no sill, so the leaf reaches the floor line.
  const leafBox = insetBox(box, frameThickness);
  leafBox.height += frameThickness - strokes.line + strokes.hairline;
  const leaf = insetBox(leafBox, strokes.hairline);

  const primitives = [
    ...createOutlinedRectangle(box, record.isArmoured ? "outline" : "paper", strokes.line),
    ...createOutlinedRectangle(leafBox, record.doorType === "glass" ? "glass" : "frame", strokes.hairline),
    ...(record.isArmoured ? buildArmour(leaf, strokes) : []),
    ...buildLeafSymbol(leaf, getDoorMotion(record), strokes),
  ];
  return { primitives, box };
}

export function buildDoorDrawing(record, canvas) {
  const { elevationBounds, planBounds } = splitCanvas(canvas);
  const elevation = buildDoorElevation(record, elevationBounds);
  const plan = buildDoorPlan(record, { ...planBounds, height: planBounds.height - 24 });
  const { gap, viewer } = plan;
  // The pill is on the side of the wall that the leaf does not swing through.
  const wallPillCentre = {
    x: planBounds.x + planBounds.width - 20,
    y: plan.swingsTowardsViewer ? gap.y - 17 : gap.y + gap.height + 17,
  };
  return {
    primitives: [...elevation.primitives, ...plan.primitives],
    dimensions: [
      createWidthDimension(elevation.box),
      createVerticalDimension("heightMm", elevation.box, "left", elevation.box.y),
      { key: "wallThicknessMm", pillCentre: wallPillCentre, placeholder: "Wall" },
    ],
    labels: [{ text: "You", centre: { x: viewer.x, y: viewer.y + 16 } }],
  };
}
