const assert = require("node:assert/strict");
const { test } = require("node:test");
const { setUpPreview } = require("./support");

const openApp = setUpPreview();

// What is left of a 390 × 844 screen above a keyboard.
const ABOVE_KEYBOARD = { width: 390, height: 500 };
const SMALL_SCREEN = { width: 320, height: 568 };
const MIN_TARGET_SIZE = 48;

async function openWindowSheet(testContext, pageOptions) {
  const app = await openApp(testContext, pageOptions);
  await app.pressButton(/Famiglia Rossi/);
  await app.pressButton(/^Wooden window/);
  return app;
}

/** Resolves to whether the element is wholly in view, or comes into view within two seconds. */
function isFullyInView(locator) {
  return locator.evaluate(
    (element) =>
      new Promise((resolve) => {
        const observer = new IntersectionObserver(
          (entries) => entries.at(-1).intersectionRatio > 0.99 && resolve(true),
          { threshold: [0.995, 1] },
        );
        observer.observe(element);
        setTimeout(() => resolve(false), 2000);
      }),
  );
}

function listSmallTargets({ page }) {
  const controls = page
    .locator("button, input, textarea, [role=radio], [role=combobox], [role=checkbox]")
    .filter({ visible: true });
  return controls.evaluateAll(
    (elements, minSize) =>
      elements
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map((element) => element.ariaLabel ?? element.textContent),
    MIN_TARGET_SIZE,
  );
}

test("the invalid field, its error and Insert position are all above the keyboard", async (testContext) => {
  const app = await openWindowSheet(testContext, { viewport: ABOVE_KEYBOARD });
  await app.pressButton(/^Same as Pos/);
  await app.selectRadio("Trapezoid");

  await app.pressButton("Insert position");

  const elements = [
    app.findByRole("textbox", "Second height"),
    app.page.getByRole("alert"),
    app.findByRole("button", "Insert position"),
  ];
  assert.deepEqual(await Promise.all(elements.map(isFullyInView)), [true, true, true]);
});

test("submitting scrolls to a picker that is the first error", async (testContext) => {
  const app = await openWindowSheet(testContext, { viewport: ABOVE_KEYBOARD });
  await app.fillInputs({ Width: "1200", Height: "1400", "Rebate depth": "55" });

  await app.pressButton("Insert position");

  assert.ok(await isFullyInView(app.page.getByText("Choose the opening")));
});

test("every choice of the last picker can be reached with the keyboard up", async (testContext) => {
  const app = await openWindowSheet(testContext, { viewport: { width: 320, height: 300 } });
  await app.fillInputs({ Width: "1200" });

  for (const choice of ["Rough opening", "Existing frame", "Finished opening", "Other"]) {
    await app.chooseOption("Survey type", choice);
    assert.equal(await app.findByRole("combobox", /^Survey type/).getAttribute("aria-label"), `Survey type, ${choice}`);
  }
});

test("on a tablet, a picker at the bottom of the screen opens at full height", async (testContext) => {
  const app = await openWindowSheet(testContext, { viewport: { width: 1180, height: 820 } });

  await app.openPicker("Opening");

  assert.ok(await isFullyInView(app.findByRole("radio", "Sliding")));
});

test("tapping a pill focuses its field", async (testContext) => {
  const app = await openWindowSheet(testContext);

  await app.page.getByRole("img").getByText("Height").click();

  assert.equal(await app.page.evaluate(() => document.activeElement.ariaLabel), "Height");
});

test("at 320 pt with text at 200%, no measurement is cut off", async (testContext) => {
  const app = await openWindowSheet(testContext, { viewport: SMALL_SCREEN, query: "fontScale=2" });

  await app.fillInputs({ Position: "9999", Width: "6000", Height: "6000", "Rebate depth": "1000" });

  const overflowingLabels = await app.page
    .getByRole("textbox")
    .evaluateAll((inputs) =>
      inputs.filter((input) => input.scrollWidth > input.clientWidth).map((input) => input.ariaLabel),
    );
  assert.deepEqual(overflowingLabels, []);
});

test("at 320 pt with text at 200%, Insert position is in view", async (testContext) => {
  const app = await openWindowSheet(testContext, { viewport: SMALL_SCREEN, query: "fontScale=2" });

  assert.ok(await isFullyInView(app.findByRole("button", "Insert position")));
});

for (const [screenName, buttonNames] of Object.entries({
  Home: [],
  "the customer card": ["New customer"],
  "Survey elements": [/Casa Aurora/],
  "the sheet": [/Famiglia Rossi/, /^Wooden window/],
  "the calendar": [/Famiglia Rossi/, /^Wooden window/, /^Date,/],
  "Survey view": [/Famiglia Rossi/, /^View survey/],
  "Clear data": ["Clear data"],
  Assistance: ["Assistance"],
})) {
  test(`every target on ${screenName} is at least 48 pt`, async (testContext) => {
    const app = await openApp(testContext);

    for (const name of buttonNames) await app.pressButton(name);

    assert.deepEqual(await listSmallTargets(app), []);
  });
}
