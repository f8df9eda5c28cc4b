// Drawings are lists of primitives in points, with y pointing down, painted in order.
// A `paint` names a role (outline, frame, glass, wall, …) that the renderer maps to a colour.
//
// buildElevation(record, bounds) returns { primitives, box }, where box is the part of bounds that the opening fills.
// buildDrawing(record, canvas) returns { primitives, dimensions, labels }.

export function createRectangle({ x, y, width, height }, paint, radius = 0) {
  return { type: "rectangle", x, y, width, height, paint, radius };
}

export function createLine(from, to, paint = "outline", thickness = 1) {
  return { type: "line", from, to, paint, thickness };
}

/** A right triangle that fills `box` below the diagonal, with its vertical side on `tallSide`. */
export function createTriangle({ x, y, width, height }, tallSide, paint) {
  return { type: "triangle", x, y, width, height, tallSide, paint };
}

/** The part of an ellipse that lies inside `clipBox`. */
export function createClippedEllipse(centre, radiusX, radiusY, clipBox, paint) {
  return { type: "ellipse", centre, radiusX, radiusY, clipBox, paint };
}

export function createDot({ x, y }, radius, paint) {
  return createRectangle({ x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius }, paint, radius);
}

export function createOutlinedRectangle(box, paint, thickness = 1, radius = 0) {
  return [
    createRectangle(box, "outline", radius),
    createRectangle(insetBox(box, thickness), paint, Math.max(radius - thickness, 0)),
  ];
}

export function createPolyline(points, paint, thickness) {
  return points.slice(1).map((point, index) => createLine(points[index], point, paint, thickness));
}

export function createDashedRectangle({ x, y, width, height }, thickness) {
  const corners = [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
  return corners.flatMap((corner, index) => createDashedLine(corner, corners[(index + 1) % corners.length], thickness));
}

function createDashedLine(from, to, thickness) {
  const dashCount = Math.max(2, Math.round(Math.hypot(to.x - from.x, to.y - from.y) / 14));
  const getPoint = (step) => {
    const ratio = step / (3 * dashCount - 1);
    return { x: from.x + (to.x - from.x) * ratio, y: from.y + (to.y - from.y) * ratio };
  };
  return Array.from({ length: dashCount }, (_, index) =>
    createLine(getPoint(3 * index), getPoint(3 * index + 2), "outline", thickness),
  );
}

/** A horizontal arrow with a head at each end. */
export function createDoubleArrow({ x, y }, length) {
  const headSize = Math.min(5, length / 4);
  const createHead = (direction) => {
    const tipX = x + (direction * length) / 2;
    const baseX = tipX - direction * headSize;
    return createPolyline(
      [
        { x: baseX, y: y - headSize },
        { x: tipX, y },
        { x: baseX, y: y + headSize },
      ],
      "outline",
      1.25,
    );
  };
  const shaft = createLine({ x: x - length / 2, y }, { x: x + length / 2, y }, "outline", 1.25);
  return [shaft, ...createHead(-1), ...createHead(1)];
}

export function insetBox({ x, y, width, height }, inset) {
  return {
    x: x + inset,
    y: y + inset,
    width: Math.max(width - 2 * inset, 0),
    height: Math.max(height - 2 * inset, 0),
  };
}

export function getCentre({ x, y, width, height }) {
  return { x: x + width / 2, y: y + height / 2 };
}

export function clampNumber(value, min, max) {
  return Math.min(Math.max(value, min), max);
}
