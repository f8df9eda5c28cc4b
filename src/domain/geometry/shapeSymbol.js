import { createPolyline, getCentre } from "./primitives";
import { getSilhouetteBuilder } from "./silhouette";

const LINE_THICKNESS = 2;

function buildPentagon(bounds) {
  const centre = getCentre(bounds);
  const radius = bounds.height / 2 - 1;
  const corners = [0, 1, 2, 3, 4, 5].map((index) => ({
    x: centre.x + radius * Math.sin((index * 2 * Math.PI) / 5),
    y: centre.y + 1 - radius * Math.cos((index * 2 * Math.PI) / 5),
  }));
  return createPolyline(corners, "outline", LINE_THICKNESS);
}

/** The outline of one `shape` choice. */
export function buildShapeSymbol(shape, bounds) {
  if (shape === "other") return buildPentagon(bounds);
  const width = 2 * Math.round(bounds.width * 0.4);
  const x = bounds.x + (bounds.width - width) / 2;
  const box = { x, y: bounds.y + 1, width, height: bounds.height - 2, rise: width / 2, tallSide: "left" };
  const buildSilhouette = getSilhouetteBuilder(shape);
  return [
    ...buildSilhouette(box, 0, "outline").primitives,
    ...buildSilhouette(box, LINE_THICKNESS, "frame").primitives,
  ];
}
