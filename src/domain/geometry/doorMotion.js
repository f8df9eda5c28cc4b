const SWINGS = {
  left_push: { hingeSide: "left", opensAway: true },
  right_push: { hingeSide: "right", opensAway: true },
  left_pull: { hingeSide: "left", opensAway: false },
  right_pull: { hingeSide: "right", opensAway: false },
};

/** Returns how the leaf moves, seen from outside the room. `hingeSide` is null when the opening names no side. */
export function getDoorMotion({ opening, doorType }) {
  const isFolding = doorType === "folding";
  const hasSlidingType = doorType === "sliding_in_wall" || doorType === "sliding_external";
  return {
    hingeSide: null,
    opensAway: true,
    ...SWINGS[opening],
    isFolding,
    isSliding: !isFolding && (hasSlidingType || opening === "sliding"),
    hasPocket: doorType === "sliding_in_wall",
  };
}
