const {
  blur,
  chainSteps,
  choose,
  failDatabase,
  failFiles,
  fill,
  focus,
  openKeyboard,
  openLongSurvey,
  openPicker,
  openRossi,
  openSurvey,
  press,
  scrollTo,
  select,
  wait,
} = require("./steps");

const KINDS = [
  { name: "door", tile: /^Interior door/, row: /Pos 2/ },
  { name: "security", tile: /^Security door/, row: /Pos 9/ },
  { name: "wood", tile: /^Wooden window/, row: /Pos 4/ },
  { name: "pvc", tile: /^PVC/, row: /Pos 7/ },
  { name: "shutter", tile: /^Roller shutter/, row: /Pos 8/ },
];

const openSheet = (tile) => chainSteps(openRossi, press(tile));
const copyLatest = (tile) => chainSteps(openSheet(tile), press(/^Same as Pos/));
const openWindowSheet = openSheet(/^Wooden window/);
const copyWindow = copyLatest(/^Wooden window/);
const copyDoor = copyLatest(/^Interior door/);
const showDrawing = chainSteps(blur, scrollTo(/^Position$/));
const insert = press("Insert position");

function drawShape(shape, [width, height, secondHeight]) {
  return chainSteps(
    copyWindow,
    select(shape),
    wait(300),
    fill({ Width: width, Height: height, "Second height": secondHeight }),
    showDrawing,
  );
}

const SHEET_SCENES = [
  ...KINDS.flatMap(({ name, tile, row }) => [
    { name: `${name}-empty`, run: openSheet(tile) },
    { name: `${name}-filled`, run: copyLatest(tile) },
    { name: `${name}-errors`, run: chainSteps(openSheet(tile), insert) },
    { name: `${name}-edit`, run: chainSteps(openSurvey, press(row)) },
  ]),
  {
    name: "wood-lower-half",
    run: chainSteps(copyWindow, choose("Glass type", "Other"), wait(300), scrollTo(/^Window$/)),
  },
  { name: "wood-long", query: "data=long", run: chainSteps(openLongSurvey, press(/Pos 9992/)) },
  { name: "wood-restored", run: chainSteps(press(/Casa Aurora/), press("Continue")) },
  { name: "wood-location-chips", run: chainSteps(openWindowSheet, focus("Location")) },
  { name: "wood-picker", run: chainSteps(copyWindow, openPicker("Opening")) },
  { name: "wood-calendar", run: chainSteps(openWindowSheet, press(/^Date,/)) },
  { name: "wood-hint", run: chainSteps(copyWindow, fill({ Width: "120" }), wait(1200)) },
  { name: "wood-keyboard-error", run: chainSteps(copyWindow, select("Trapezoid"), openKeyboard, insert, wait(400)) },
  { name: "wood-inserted", run: chainSteps(copyWindow, insert) },
  { name: "wood-inserted-keyboard", run: chainSteps(copyWindow, openKeyboard, insert, wait(400)) },
  { name: "wood-file-failed", run: chainSteps(copyWindow, failFiles, insert) },
  { name: "wood-database-failed", run: chainSteps(copyWindow, wait(500), failDatabase, insert) },
  { name: "wood-discard", run: chainSteps(copyWindow, press("Done")) },
  { name: "wood-delete", run: chainSteps(openSurvey, press(/Pos 4/), press("Delete")) },
  { name: "shape-trapezoid", run: drawShape("Trapezoid", ["1400", "820", "1450"]) },
  { name: "shape-semicircle", run: drawShape("Arch", ["1000", "2000", "1500"]) },
  { name: "shape-ellipse", run: drawShape("Arch", ["1200", "1500", "300"]) },
  { name: "shape-narrow", run: drawShape("Arch", ["100", "6000", "5950"]) },
  { name: "shape-flat", run: drawShape("Trapezoid", ["6000", "100", "150"]) },
  { name: "shape-other", run: drawShape("Other", ["1200", "1500", "900"]) },
  { name: "door-picker", run: chainSteps(copyDoor, openPicker("Opening")) },
  ...["Left, push", "Right, push", "Left, pull", "Right, pull"].map((opening) => ({
    name: `door-${opening.toLowerCase().replace(", ", "-")}`,
    run: chainSteps(copyDoor, choose("Opening", opening), showDrawing),
  })),
  ...["Sliding in-wall", "Sliding external", "Folding", "Glass"].map((doorType) => ({
    name: `door-${doorType.toLowerCase().replace(" ", "-")}`,
    run: chainSteps(copyDoor, choose("Door type", doorType), showDrawing),
  })),
  { name: "door-swap-hint", run: chainSteps(copyDoor, fill({ Width: "2100", Height: "800" }), blur) },
  ...["In the opening", "Surface"].map((mounting) => ({
    name: `shutter-${mounting.toLowerCase().replaceAll(" ", "-")}`,
    run: chainSteps(copyLatest(/^Roller shutter/), choose("Mounting", mounting), showDrawing),
  })),
  { name: "shutter-guide-error", run: chainSteps(copyLatest(/^Roller shutter/), fill({ "Guide depth": "" }), insert) },
];

module.exports = { SHEET_SCENES };
