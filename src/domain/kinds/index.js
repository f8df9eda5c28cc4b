import { INTERIOR_DOOR, SECURITY_DOOR } from "./doors";
import { ROLLER_SHUTTER } from "./rollerShutter";
import { PVC_ALU_WINDOW, WOOD_WINDOW } from "./windows";

/** In the order of the tiles, Survey view and the survey file. */
export const KINDS = [INTERIOR_DOOR, SECURITY_DOOR, WOOD_WINDOW, PVC_ALU_WINDOW, ROLLER_SHUTTER];

export function getKind(kindId) {
  const kind = KINDS.find(({ id }) => id === kindId);
  if (!kind) throw new Error(`Unknown position kind: ${kindId}`);
  return kind;
}
