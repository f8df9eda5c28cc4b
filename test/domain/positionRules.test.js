import { TYPICAL_RECORDS } from "../../dev/seeding";
import { toFormValues } from "../../src/domain/fields";
import { getKind } from "../../src/domain/kinds";
import { listHints, validatePosition } from "../../src/domain/positionRules";

function evaluatePosition(kindId, changes) {
  const kind = getKind(kindId);
  const typicalRecord = { positionNo: 1, surveyDate: "2027-01-10", reference: "Rossi", ...TYPICAL_RECORDS[kindId] };
  const { record, errors } = validatePosition(kind, toFormValues(kind.storedFields, { ...typicalRecord, ...changes }));
  return { record, errors, hints: listHints(kind, record), caption: kind.describeGeometry(record) };
}

function evaluateShape(shape, widthMm, heightMm, height2Mm) {
  return evaluatePosition("wood_window", { shape, widthMm, heightMm, height2Mm });
}

describe("second height", () => {
  test.each([
    ["arch", "", "Enter the second height of the arch"],
    ["trapezoid", "", "Enter the second height of the trapezoid"],
    ["arch", "1500", "Second height must differ from the height"],
    ["trapezoid", "1.500", "Second height must differ from the height"],
    ["arch", "6001", "Second height must be between 100 and 6000 mm"],
    ["arch", "99", "Second height must be between 100 and 6000 mm"],
  ])("blocks a 1500 mm %s with %j", (shape, secondHeight, expectedError) => {
    expect(evaluateShape(shape, 1200, 1500, secondHeight).errors).toEqual({ height2Mm: expectedError });
  });

  test("is optional for an Other shape", () => {
    expect(evaluatePosition("wood_window", { shape: "other", shapeOtherText: "Round" }).errors).toEqual({});
  });

  test("is not saved for a rectangle", () => {
    expect(evaluateShape("rectangular", 1200, 1500, 1200).record.height2Mm).toBeNull();
  });

  test("cannot block a rectangle", () => {
    expect(evaluateShape("rectangular", 1200, 1500, "abc").errors).toEqual({});
  });
});

describe("an arch", () => {
  test.each([
    [1200, 1500, 1200, "Rise 300 mm · radius 750 mm"],
    [1200, 1200, 1500, "Rise 300 mm · radius 750 mm"],
    [1000, 2000, 1500, "Rise 500 mm · radius 500 mm"],
    [1200, 1620, 1280, "Rise 340 mm · radius 699 mm"],
    [1200, 1500, 300, "Rise 1200 mm"],
  ])("of %i × %i / %i has %s", (width, height, secondHeight, expectedCaption) => {
    expect(evaluateShape("arch", width, height, secondHeight)).toMatchObject({ errors: {}, caption: expectedCaption });
  });

  test("taller than a semicircle gets a hint on its side height", () => {
    expect(evaluateShape("arch", 1200, 300, 1500).hints).toEqual([
      { key: "heightMm", message: "The curve is taller than a semicircle. Check the height at the sides." },
    ]);
  });

  test("that is a semicircle gets no hint", () => {
    expect(evaluateShape("arch", 1000, 2000, 1500).hints).toEqual([]);
  });
});

describe("hints", () => {
  test("offer ten times a size under 300 mm without blocking it", () => {
    const { errors, hints } = evaluatePosition("wood_window", { widthMm: 120 });

    expect(errors).toEqual({});
    expect(hints).toMatchObject([{ message: "120 mm is very small. Did you mean 1200?" }]);
  });

  test("leave 300 mm alone", () => {
    expect(evaluatePosition("wood_window", { widthMm: 300 }).hints).toEqual([]);
  });

  test("offer a swap for a hinged door that is wider than it is high", () => {
    const [hint] = evaluatePosition("interior_door", { widthMm: 2100, heightMm: 800 }).hints;

    expect(hint.action.changes).toEqual({ widthMm: "800", heightMm: "2100" });
  });

  test("leave a wide folding door alone", () => {
    expect(evaluatePosition("interior_door", { widthMm: 3000, doorType: "folding" }).hints).toEqual([]);
  });
});

describe("Other", () => {
  test("requires its text", () => {
    expect(evaluatePosition("wood_window", { glassType: "other", glassTypeOtherText: " " }).errors).toEqual({
      glassTypeOtherText: "Describe the glass in a few words",
    });
  });

  test("drops its text once deselected", () => {
    expect(evaluatePosition("wood_window", { glassTypeOtherText: "Leaded" }).record.glassTypeOtherText).toBeNull();
  });
});

test("guides are optional unless the shutter is recessed", () => {
  expect(evaluatePosition("roller_shutter", { mounting: "surface" }).errors).toEqual({});
});

test("a recessed shutter accepts guides of 0 mm", () => {
  const changes = { mounting: "recessed", guideDepthMm: 0, guideThicknessMm: 0 };

  expect(evaluatePosition("roller_shutter", changes).errors).toEqual({});
});

test.each(["0", "10000", "1.5"])("rejects the position number %j", (positionNo) => {
  expect(evaluatePosition("interior_door", { positionNo }).errors).toEqual({
    positionNo: "Position must be a whole number from 1 to 9999",
  });
});
