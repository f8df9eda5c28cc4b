import { buildDoorPlan } from "../../src/domain/geometry/doorPlan";
import { buildWindowElevation } from "../../src/domain/geometry/window";
import { getKind, KINDS } from "../../src/domain/kinds";

const BOUNDS = { x: 0, y: 0, width: 200, height: 160 };
const CANVAS = { width: 256, height: 196 };
const WINDOW = { shape: "rectangular", widthMm: 1200, heightMm: 1500, height2Mm: null };

const findByPaint = (primitives, paint) => primitives.find((primitive) => primitive.paint === paint);
const findByType = (primitives, type) => primitives.find((primitive) => primitive.type === type);
const buildWindow = (changes) => buildWindowElevation({ ...WINDOW, ...changes }, BOUNDS);

function listNumbers(value) {
  if (typeof value === "number") return [value];
  return value && typeof value === "object" ? Object.values(value).flatMap(listNumbers) : [];
}

describe("a window", () => {
  test("keeps the proportions of its measurements", () => {
    expect(buildWindow().box).toMatchObject({ width: 128, height: 160 });
  });

  test.each([
    [100, 6000],
    [6000, 100],
  ])("of %i × %i keeps a legible short side", (widthMm, heightMm) => {
    const { box } = buildWindow({ widthMm, heightMm });

    expect(Math.min(box.width, box.height)).toBe(32);
  });

  test.each([
    [820, 1450, "right"],
    [1450, 820, "left"],
  ])("with trapezoid heights %i and %i is tall on the %s", (heightMm, height2Mm, expectedSide) => {
    const { primitives } = buildWindow({ shape: "trapezoid", heightMm, height2Mm });

    expect(findByType(primitives, "triangle").tallSide).toBe(expectedSide);
  });

  test("draws an arch with the radius that the caption names", () => {
    const { primitives, box } = buildWindow({ shape: "arch", height2Mm: 1200 });

    expect((findByType(primitives, "ellipse").radiusX / box.width) * 1200).toBeCloseTo(750);
  });

  test("draws the same arch whichever height is the greater", () => {
    const swappedArch = buildWindow({ shape: "arch", heightMm: 1200, height2Mm: 1500 });

    expect(swappedArch.primitives).toEqual(buildWindow({ shape: "arch", height2Mm: 1200 }).primitives);
  });

  test("draws a curve taller than a semicircle as a half ellipse", () => {
    const { primitives } = buildWindow({ shape: "arch", height2Mm: 300 });

    expect(findByType(primitives, "ellipse")).toMatchObject({ radiusX: 64, radiusY: 128 });
  });

  test.each([
    ["side_hung_left", "one_sash", "right"],
    ["side_hung_right", "one_sash", "left"],
    ["tilt_turn_left", "two_sashes", "left"],
    ["tilt_turn_right", "two_sashes", "right"],
  ])("with %s and %s has its handle in the %s half", (opening, windowType, expectedHalf) => {
    const handle = findByPaint(buildWindow({ opening, windowType }).primitives, "handle");

    expect(handle.x < BOUNDS.width / 2 ? "left" : "right").toBe(expectedHalf);
  });

  test("that is fixed has no handle", () => {
    expect(findByPaint(buildWindow({ opening: "fixed" }).primitives, "handle")).toBeUndefined();
  });
});

describe("a door plan", () => {
  test.each([
    ["left_push", { hingeSide: "left", movesTowardsViewer: false }],
    ["right_push", { hingeSide: "right", movesTowardsViewer: false }],
    ["left_pull", { hingeSide: "left", movesTowardsViewer: true }],
    ["right_pull", { hingeSide: "right", movesTowardsViewer: true }],
  ])("draws %s from the viewer's side", (opening, expectedSwing) => {
    const { primitives, viewer } = buildDoorPlan({ opening }, BOUNDS);
    const { from, to } = findByPaint(primitives, "leaf");

    expect({
      hingeSide: from.x < viewer.x ? "left" : "right",
      movesTowardsViewer: Math.abs(viewer.y - to.y) < Math.abs(viewer.y - from.y),
    }).toEqual(expectedSwing);
  });

  test.each(["sliding_in_wall", "sliding_external", "folding"])("has no swing for a %s door", (doorType) => {
    expect(findByType(buildDoorPlan({ opening: "left_push", doorType }, BOUNDS).primitives, "ellipse")).toBeUndefined();
  });
});

test("each shutter mounting is drawn differently", () => {
  const drawings = ["in_opening", "recessed", "surface"].map((mounting) =>
    JSON.stringify(getKind("roller_shutter").buildDrawing({ ...WINDOW, mounting }, CANVAS)),
  );

  expect(new Set(drawings).size).toBe(3);
});

describe.each(KINDS)("the drawing of $label", (kind) => {
  const sizes = [null, 100, 101, 5999, 6000];
  const drawings = ["rectangular", "trapezoid", "arch", "other"].flatMap((shape) =>
    sizes.flatMap((widthMm) =>
      sizes.flatMap((heightMm) =>
        sizes.map((height2Mm) =>
          kind.buildDrawing(
            { shape, widthMm, heightMm, height2Mm, opening: "tilt_turn_left", windowType: "french_door_two_leaves" },
            CANVAS,
          ),
        ),
      ),
    ),
  );

  test("has finite coordinates at extreme and missing sizes", () => {
    expect(listNumbers(drawings).filter((number) => !Number.isFinite(number))).toEqual([]);
  });

  test("has no negative extent at extreme and missing sizes", () => {
    const shapes = drawings.flatMap(({ primitives }) => primitives.map((primitive) => primitive.clipBox ?? primitive));

    expect(shapes.filter(({ width, height }) => width < 0 || height < 0)).toEqual([]);
  });

  test("keeps every pill on the canvas", () => {
    const pillCentres = drawings.flatMap(({ dimensions }) => dimensions.map(({ pillCentre }) => pillCentre));

    expect(
      pillCentres.filter(({ x, y }) => x < 20 || x > CANVAS.width - 20 || y < 12 || y > CANVAS.height - 12),
    ).toEqual([]);
  });
});
