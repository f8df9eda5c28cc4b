import { createVerticalDimension, createWidthDimension, fitBox, getStrokes, splitCanvas } from "./layout";
import {
  clampNumber,
  createDashedRectangle,
  createLine,
  createOutlinedRectangle,
  createRectangle,
  insetBox,
} from "./primitives";

const TYPICAL_WIDTH_MM = 1200;
const TYPICAL_HEIGHT_MM = 1400;
const TYPICAL_BOX_HEIGHT_MM = 250;
const TYPICAL_WALL_DEPTH_MM = 300;
const CURTAIN_RATIO = 0.62;
const GUIDE_SIZE = 9;
const MIN_PILL_SPACING = 30;

function buildCurtain(pane, strokes) {
  const height = pane.height * CURTAIN_RATIO;
  const slatCount = Math.max(2, Math.round(height / (strokes.line * 4.5)));
  const slatLines = Array.from({ length: slatCount }, (_, index) => {
    const y = pane.y + (height * (index + 1)) / slatCount;
    const thickness = index === slatCount - 1 ? strokes.line : strokes.hairline;
    return createLine({ x: pane.x, y }, { x: pane.x + pane.width, y }, "outline", thickness);
  });
  return [createRectangle({ ...pane, height }, "frame"), ...slatLines];
}

/** A recessed box is dashed because the wall hides it; a surface box overhangs the opening. */
function buildRollerBox(rollerBox, mounting, strokes) {
  if (mounting === "recessed") {
    return [
      createRectangle(rollerBox, "masonry"),
      ...createDashedRectangle(insetBox(rollerBox, strokes.line / 2), strokes.line * 0.75),
    ];
  }
  const overhang = mounting === "in_opening" ? 0 : strokes.line * 2;
  const box = { ...rollerBox, x: rollerBox.x - overhang, width: rollerBox.width + 2 * overhang };
  return createOutlinedRectangle(box, "frame", strokes.line, Math.min(overhang * 1.25, box.height / 2));
}

export function buildShutterElevation(record, bounds) {
  const heightMm = record.heightMm ?? TYPICAL_HEIGHT_MM;
  const boxHeightMm = record.lintelCoverHeightMm ?? TYPICAL_BOX_HEIGHT_MM;
  const outerBox = fitBox(record.widthMm ?? TYPICAL_WIDTH_MM, heightMm + boxHeightMm, insetBox(bounds, 2));
  const strokes = getStrokes(outerBox, bounds);
  const rollerHeight = Math.round(outerBox.height * clampNumber(boxHeightMm / (heightMm + boxHeightMm), 0.06, 0.6));
  const box = { ...outerBox, y: outerBox.y + rollerHeight, height: outerBox.height - rollerHeight };

  const innerBox = insetBox(box, strokes.line);
  const guideWidth = strokes.frame - strokes.line + strokes.hairline;
  const pane = { ...innerBox, x: innerBox.x + guideWidth, width: innerBox.width - 2 * guideWidth };
  const guideLines = [pane.x, pane.x + pane.width].map((x) =>
    createLine({ x, y: pane.y }, { x, y: pane.y + pane.height }, "outline", strokes.hairline),
  );
  const primitives = [
    ...createOutlinedRectangle(box, record.mounting === "recessed" ? "masonry" : "frame", strokes.line),
    createRectangle(pane, "glass"),
    ...buildCurtain(pane, strokes),
    ...guideLines,
    ...buildRollerBox({ ...outerBox, height: rollerHeight + strokes.line }, record.mounting, strokes),
  ];
  return { primitives, box, outerBox };
}

/** Returns the top-left corner of the left guide in the plan, or null when `mounting` does not locate it. */
function locateGuide(mounting, gap) {
  const insideWallY = gap.y + 5;
  const locations = {
    in_opening: { x: gap.x, y: insideWallY },
    recessed: { x: gap.x - GUIDE_SIZE, y: insideWallY },
    surface: { x: gap.x - GUIDE_SIZE, y: gap.y - GUIDE_SIZE - 1 },
  };
  return locations[mounting] ?? null;
}

function buildGuides(mounting, gap) {
  const leftGuide = locateGuide(mounting, gap);
  if (!leftGuide) return [];
  const rightX = 2 * gap.x + gap.width - leftGuide.x - GUIDE_SIZE;
  const curtainY = leftGuide.y + GUIDE_SIZE / 2;
  return [
    ...[leftGuide.x, rightX].flatMap((x) => {
      const guideBox = { x, y: leftGuide.y, width: GUIDE_SIZE, height: GUIDE_SIZE };
      return [createRectangle(insetBox(guideBox, -1), "paper"), createRectangle(guideBox, "guide", 1)];
    }),
    createLine({ x: leftGuide.x, y: curtainY }, { x: rightX + GUIDE_SIZE, y: curtainY }, "outline", 2.5),
  ];
}

/** The wall from above, with the outside at the top. */
function buildShutterPlan(record, bounds) {
  const wallLength = bounds.width * 0.22;
  const gapWidth = bounds.width - 2 * wallLength;
  const depthRatio = (record.wallDepthMm ?? TYPICAL_WALL_DEPTH_MM) / (record.widthMm ?? TYPICAL_WIDTH_MM);
  const depth = clampNumber(gapWidth * depthRatio, 34, 52);
  const gap = { x: bounds.x + wallLength, y: bounds.height * 0.42 - depth / 2, width: gapWidth, height: depth };
  const primitives = [
    createRectangle({ ...gap, x: bounds.x, width: wallLength }, "wall"),
    createRectangle({ ...gap, x: gap.x + gapWidth, width: wallLength }, "wall"),
    ...createOutlinedRectangle({ ...gap, y: gap.y + depth - 7, height: 5 }, "glass"),
    ...buildGuides(record.mounting, gap),
  ];
  return { primitives, gap };
}

export function buildShutterDrawing(record, canvas) {
  const { elevationBounds, planBounds } = splitCanvas(canvas);
  const { primitives, box, outerBox } = buildShutterElevation(record, elevationBounds);
  const { gap, ...plan } = buildShutterPlan(record, planBounds);

  const heightDimension = createVerticalDimension("heightMm", box, "left", box.y);
  const lintelY = Math.min((outerBox.y + box.y) / 2, heightDimension.pillCentre.y - MIN_PILL_SPACING);
  const lintelDimension = {
    key: "lintelCoverHeightMm",
    pillCentre: { x: heightDimension.pillCentre.x, y: Math.max(lintelY, 13) },
    placeholder: "Lintel",
  };
  const wallPillCentre = { x: planBounds.x + planBounds.width - 23, y: gap.y + gap.height + 17 };
  return {
    primitives: [...primitives, ...plan.primitives],
    dimensions: [
      createWidthDimension(box),
      heightDimension,
      lintelDimension,
      { key: "wallDepthMm", pillCentre: wallPillCentre, placeholder: "Wall" },
    ],
    labels: [{ text: "Outside", centre: { x: gap.x + gap.width / 2, y: gap.y - 24 } }],
  };
}
