// A silhouette is the filled outline of an opening, shrunk by `inset`. Stacked silhouettes draw the frame and glass.
// `getTopY(x)` is the top edge of the area that holds the sashes.
import { getArcRadius } from "./arch";
import { createClippedEllipse, createLine, createRectangle, createTriangle, insetBox } from "./primitives";

// Adjacent fills overlap by this much, so that antialiasing leaves no seam.
const SEAM_OVERLAP = 0.5;

function createLowerRectangle(box, topY, paint) {
  return createRectangle({ ...box, y: topY, height: Math.max(box.y + box.height - topY, 0) }, paint);
}

function buildRectangleSilhouette(box, inset, paint) {
  const innerBox = insetBox(box, inset);
  return { primitives: [createRectangle(innerBox, paint)], getTopY: () => innerBox.y };
}

function buildTrapezoidSilhouette({ rise, tallSide, ...box }, inset, paint) {
  const innerBox = insetBox(box, inset);
  const slope = rise / box.width;
  const getTopY = (x) => {
    const distance = tallSide === "left" ? x - box.x : box.x + box.width - x;
    return Math.min(box.y + distance * slope + inset * Math.hypot(1, slope), innerBox.y + innerBox.height);
  };
  const corners = [innerBox.x, innerBox.x + innerBox.width].map((x) => ({ x, y: getTopY(x) }));
  const highY = Math.min(corners[0].y, corners[1].y);
  const lowY = Math.max(corners[0].y, corners[1].y);
  const primitives = [
    createTriangle({ ...innerBox, y: highY, height: lowY - highY + SEAM_OVERLAP }, tallSide, paint),
    createLowerRectangle(innerBox, lowY, paint),
    // A triangle's edge is not antialiased on every platform; a rotated line is.
    createLine(...corners.map(({ x, y }) => ({ x, y: y + 0.5 })), paint, 1),
  ];
  return { primitives, getTopY };
}

function buildArchSilhouette({ rise, ...box }, inset, paint) {
  const innerBox = insetBox(box, inset);
  const isElliptical = rise > box.width / 2;
  const outerRadiusY = isElliptical ? rise : getArcRadius(box.width, rise);
  const radiusX = (isElliptical ? box.width / 2 : outerRadiusY) - inset;
  const radiusY = outerRadiusY - inset;
  const centre = { x: box.x + box.width / 2, y: box.y + outerRadiusY };
  const curveStartY = centre.y - radiusY * Math.sqrt(Math.max(1 - (innerBox.width / 2 / radiusX) ** 2, 0));
  const springY = Math.min(curveStartY, innerBox.y + innerBox.height);
  const clipBox = { ...innerBox, height: springY - innerBox.y + SEAM_OVERLAP };
  const primitives = [
    createClippedEllipse(centre, radiusX, radiusY, clipBox, paint),
    createLowerRectangle(innerBox, springY, paint),
  ];
  return { primitives, getTopY: () => springY };
}

export function getSilhouetteBuilder(shape) {
  return { trapezoid: buildTrapezoidSilhouette, arch: buildArchSilhouette }[shape] ?? buildRectangleSilhouette;
}
