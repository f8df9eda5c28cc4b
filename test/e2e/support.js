const assert = require("node:assert/strict");
const { after, before } = require("node:test");
const { createPageActions } = require("../../scripts/pageActions");
const { startPreview } = require("../../scripts/previewBrowser");

/** Starts the preview for this test file. Returns `openApp(testContext, pageOptions)`, which resolves to page actions. */
function setUpPreview() {
  let preview;
  before(async () => {
    preview = await startPreview();
  });
  after(() => preview.close());

  return async function openApp(testContext, pageOptions) {
    const { page, problems } = await preview.openPage({ timezoneId: "UTC", ...pageOptions });
    testContext.after(async () => {
      await page.close();
      assert.deepEqual(problems, [], "the console has warnings or errors");
    });
    return createPageActions(page);
  };
}

function readFiles({ page }) {
  return page.evaluate(() => Object.fromEntries(window.previewAdapters.fileStore.files));
}

async function addCustomer(app, name) {
  await app.pressButton("New customer");
  await app.waitForFocus("Name");
  await app.typeText(name);
  await app.pressButton("Next");
}

/** Types each text into the field that has focus, pressing Next field in between. */
async function typeMeasurements(app, textByLabel) {
  for (const [index, [label, text]] of Object.entries(textByLabel).entries()) {
    if (index > 0) await app.pressButton("Next field");
    await app.waitForFocus(label);
    await app.typeText(text);
  }
}

/** Resolves to the number of taps that `steps` take. */
async function countTaps(app, steps) {
  const initialCount = app.counter.tapCount;
  await steps();
  return app.counter.tapCount - initialCount;
}

module.exports = { addCustomer, countTaps, readFiles, setUpPreview, typeMeasurements };
