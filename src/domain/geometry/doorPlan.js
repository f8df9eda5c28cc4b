// A plan is seen from above, with the viewer below the wall and the room above it.
import { getDoorMotion } from "./doorMotion";
import {
  clampNumber,
  createClippedEllipse,
  createDot,
  createDoubleArrow,
  createLine,
  createPolyline,
  createRectangle,
} from "./primitives";

const TYPICAL_WALL_RATIO = 0.2;

function buildSwing({ hinge, leafLength, directionX, directionY, thickness }) {
  const clipBox = {
    x: Math.min(hinge.x, hinge.x + directionX * leafLength),
    y: Math.min(hinge.y, hinge.y + directionY * leafLength),
    width: leafLength,
    height: leafLength,
  };
  return [
    createClippedEllipse(hinge, leafLength, leafLength, clipBox, "symbol"),
    createClippedEllipse(hinge, leafLength - 1, leafLength - 1, clipBox, "frame"),
    createLine(hinge, { x: hinge.x, y: hinge.y + directionY * leafLength }, "leaf", thickness),
  ];
}

function buildFolds({ hinge, leafLength, directionX, directionY, thickness }) {
  const points = [0, 1, 2, 3, 4].map((index) => ({
    x: hinge.x + directionX * index * leafLength * 0.17,
    y: hinge.y + directionY * (index % 2) * leafLength * 0.35,
  }));
  return createPolyline(points, "leaf", thickness * 0.75);
}

function buildSlide(gap, { hasPocket, hingeSide }, thickness) {
  const shift = (hingeSide === "right" ? 0.35 : -0.35) * gap.width;
  const y = hasPocket ? gap.y + gap.height / 2 : gap.y - thickness;
  const from = { x: gap.x + shift, y };
  const to = { x: gap.x + gap.width + shift, y };
  return [
    ...(hasPocket ? [createLine(from, to, "paper", thickness + 3)] : []),
    createLine(from, to, "leaf", thickness),
    ...createDoubleArrow({ x: gap.x + gap.width / 2, y: gap.y - thickness - gap.width * 0.25 }, gap.width * 0.8),
  ];
}

function buildLeaf(motion, gap, thickness) {
  if (motion.isSliding) return buildSlide(gap, motion, thickness);
  if (!motion.hingeSide && !motion.isFolding) {
    const y = gap.y + gap.height / 2;
    return [createLine({ x: gap.x, y }, { x: gap.x + gap.width, y }, "symbol", thickness)];
  }
  const isHingedRight = motion.hingeSide === "right";
  const leaf = {
    hinge: { x: isHingedRight ? gap.x + gap.width : gap.x, y: motion.opensAway ? gap.y : gap.y + gap.height },
    leafLength: gap.width,
    directionX: isHingedRight ? -1 : 1,
    directionY: motion.opensAway ? -1 : 1,
    thickness,
  };
  return motion.isFolding ? buildFolds(leaf) : buildSwing(leaf);
}

/** Returns the plan's `primitives`, the `gap` in the wall and the `viewer` point, all inside `bounds`. */
export function buildDoorPlan(record, bounds) {
  const motion = getDoorMotion(record);
  const leafLength = Math.min(bounds.width, bounds.height) * 0.5;
  const isMeasured = record.widthMm && typeof record.wallThicknessMm === "number";
  const wallRatio = isMeasured ? record.wallThicknessMm / record.widthMm : TYPICAL_WALL_RATIO;
  const wallThickness = leafLength * clampNumber(wallRatio, 0.2, 0.45);
  const viewerRadius = clampNumber(leafLength * 0.09, 2.5, 5);

  const contentHeight = leafLength + wallThickness + viewerRadius * 4;
  const top = bounds.y + (bounds.height - contentHeight) / 2;
  const swingsTowardsViewer = !motion.opensAway && !motion.isSliding;
  const gap = {
    x: bounds.x + (bounds.width - leafLength) / 2,
    y: swingsTowardsViewer ? top : top + leafLength,
    width: leafLength,
    height: wallThickness,
  };
  const wallLength = gap.x - bounds.x;
  const viewer = { x: gap.x + leafLength / 2, y: top + contentHeight - viewerRadius };
  const leafThickness = clampNumber(leafLength * 0.06, 2, 3.5) * (record.isArmoured ? 1.7 : 1);

  const primitives = [
    createRectangle({ ...gap, x: bounds.x, width: wallLength }, "wall"),
    createRectangle({ ...gap, x: gap.x + leafLength, width: wallLength }, "wall"),
    ...buildLeaf(motion, gap, leafThickness),
    createDot(viewer, viewerRadius, "viewer"),
  ];
  return { primitives, gap, viewer, swingsTowardsViewer };
}

/** The symbol of one `opening` choice. */
export function buildDoorSymbol(opening, bounds) {
  return buildDoorPlan({ opening }, bounds).primitives;
}
