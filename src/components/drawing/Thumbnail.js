import { insetBox } from "../../domain/geometry/primitives";
import Figure from "./Figure";

/** A square figure of the primitives that `buildPrimitives(bounds)` returns. */
export default function Thumbnail({ buildPrimitives, size, padding = 0, accent, style }) {
  const primitives = buildPrimitives(insetBox({ x: 0, y: 0, width: size, height: size }, padding));
  return <Figure primitives={primitives} width={size} height={size} accent={accent} style={style} />;
}
