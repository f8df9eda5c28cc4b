const {
  blurInput,
  chainSteps,
  chooseOption,
  failDatabase,
  failFiles,
  fillInputs,
  focusInput,
  openKeyboard,
  openLongSurvey,
  openPicker,
  openRossi,
  openSurvey,
  pressButton,
  scrollTo,
  selectRadio,
  waitForDelay,
} = require("./steps");

const KINDS = [
  { name: "door", tile: /^Interior door/, row: /Pos 2/ },
  { name: "security", tile: /^Security door/, row: /Pos 9/ },
  { name: "wood", tile: /^Wooden window/, row: /Pos 4/ },
  { name: "pvc", tile: /^PVC/, row: /Pos 7/ },
  { name: "shutter", tile: /^Roller shutter/, row: /Pos 8/ },
];

const openSheet = (tile) => chainSteps(openRossi, pressButton(tile));
const copyLatest = (tile) => chainSteps(openSheet(tile), pressButton(/^Same as Pos/));
const openWindowSheet = openSheet(/^Wooden window/);
const copyWindow = copyLatest(/^Wooden window/);
const copyDoor = copyLatest(/^Interior door/);
const showDrawing = chainSteps(blurInput, scrollTo(/^Position$/));
const insertPosition = pressButton("Insert position");

function drawShape(shape, [width, height, secondHeight]) {
  return chainSteps(
    copyWindow,
    selectRadio(shape),
    waitForDelay(300),
    fillInputs({ Width: width, Height: height, "Second height": secondHeight }),
    showDrawing,
  );
}

const SHEET_SCENES = [
  ...KINDS.flatMap(({ name, tile, row }) => [
    { name: `${name}-empty`, run: openSheet(tile) },
    { name: `${name}-filled`, run: copyLatest(tile) },
    { name: `${name}-errors`, run: chainSteps(openSheet(tile), insertPosition) },
    { name: `${name}-edit`, run: chainSteps(openSurvey, pressButton(row)) },
  ]),
  {
    name: "wood-lower-half",
    run: chainSteps(copyWindow, chooseOption("Glass type", "Other"), waitForDelay(300), scrollTo(/^Window$/)),
  },
  { name: "wood-long", query: "data=long", run: chainSteps(openLongSurvey, pressButton(/Pos 9992/)) },
  { name: "wood-restored", run: chainSteps(pressButton(/Casa Aurora/), pressButton("Continue")) },
  { name: "wood-location-chips", run: chainSteps(openWindowSheet, focusInput("Location")) },
  { name: "wood-picker", run: chainSteps(copyWindow, openPicker("Opening")) },
  { name: "wood-calendar", run: chainSteps(openWindowSheet, pressButton(/^Date,/)) },
  { name: "wood-hint", run: chainSteps(copyWindow, fillInputs({ Width: "120" }), waitForDelay(1200)) },
  {
    name: "wood-keyboard-error",
    run: chainSteps(copyWindow, selectRadio("Trapezoid"), openKeyboard, insertPosition, waitForDelay(400)),
  },
  { name: "wood-inserted", run: chainSteps(copyWindow, insertPosition) },
  { name: "wood-inserted-keyboard", run: chainSteps(copyWindow, openKeyboard, insertPosition, waitForDelay(400)) },
  { name: "wood-file-failed", run: chainSteps(copyWindow, failFiles, insertPosition) },
  { name: "wood-database-failed", run: chainSteps(copyWindow, waitForDelay(500), failDatabase, insertPosition) },
  { name: "wood-discard", run: chainSteps(copyWindow, pressButton("Done")) },
  { name: "wood-delete", run: chainSteps(openSurvey, pressButton(/Pos 4/), pressButton("Delete")) },
  { name: "shape-trapezoid", run: drawShape("Trapezoid", ["1400", "820", "1450"]) },
  { name: "shape-semicircle", run: drawShape("Arch", ["1000", "2000", "1500"]) },
  { name: "shape-ellipse", run: drawShape("Arch", ["1200", "1500", "300"]) },
  { name: "shape-narrow", run: drawShape("Arch", ["100", "6000", "5950"]) },
  { name: "shape-flat", run: drawShape("Trapezoid", ["6000", "100", "150"]) },
  { name: "shape-other", run: drawShape("Other", ["1200", "1500", "900"]) },
  { name: "door-picker", run: chainSteps(copyDoor, openPicker("Opening")) },
  ...["Left, push", "Right, push", "Left, pull", "Right, pull"].map((opening) => ({
    name: `door-${opening.toLowerCase().replace(", ", "-")}`,
    run: chainSteps(copyDoor, chooseOption("Opening", opening), showDrawing),
  })),
  ...["Sliding in-wall", "Sliding external", "Folding", "Glass"].map((doorType) => ({
    name: `door-${doorType.toLowerCase().replace(" ", "-")}`,
    run: chainSteps(copyDoor, chooseOption("Door type", doorType), showDrawing),
  })),
  { name: "door-swap-hint", run: chainSteps(copyDoor, fillInputs({ Width: "2100", Height: "800" }), blurInput) },
  ...["In the opening", "Surface"].map((mounting) => ({
    name: `shutter-${mounting.toLowerCase().replaceAll(" ", "-")}`,
    run: chainSteps(copyLatest(/^Roller shutter/), chooseOption("Mounting", mounting), showDrawing),
  })),
  {
    name: "shutter-guide-error",
    run: chainSteps(copyLatest(/^Roller shutter/), fillInputs({ "Guide depth": "" }), insertPosition),
  },
];

module.exports = { SHEET_SCENES };
