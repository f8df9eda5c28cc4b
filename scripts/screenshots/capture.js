// Captures every scene at every display into screenshots/<display>/<scene>.png.
// Usage: npm run screenshots -- [--display phone] [--scene <regular expression>]
const path = require("node:path");
const { parseArgs } = require("node:util");
const { createPageActions } = require("../pageActions");
const { startPreview, PHONE_VIEWPORT, PROJECT_DIRECTORY } = require("../previewBrowser");
const { GENERAL_SCENES } = require("./generalScenes");
const { SHEET_SCENES } = require("./sheetScenes");

const SMALL_VIEWPORT = { width: 320, height: 568 };
const DISPLAYS = {
  phone: { viewport: PHONE_VIEWPORT },
  small: { viewport: SMALL_VIEWPORT },
  tablet: { viewport: { width: 820, height: 1180 } },
  "large-text": { viewport: SMALL_VIEWPORT, query: "fontScale=2" },
};
const SETTLE_DELAY_MS = 450;
const WORKER_COUNT = 3;

async function captureScene(preview, displayName, { name, query = "", run, expectedProblem }) {
  const display = DISPLAYS[displayName];
  const { page, problems } = await preview.openPage({
    viewport: display.viewport,
    query: [query, display.query].join("&"),
    deviceScaleFactor: 2,
  });
  page.setDefaultTimeout(15_000);
  try {
    await run?.(createPageActions(page));
    await page.mouse.move(0, 0);
    await page.waitForTimeout(SETTLE_DELAY_MS);
  } catch (error) {
    problems.push(error.message);
  }
  await page.screenshot({ path: path.join(PROJECT_DIRECTORY, "screenshots", displayName, `${name}.png`) });
  await page.close();
  return problems
    .filter((problem) => !expectedProblem?.test(problem))
    .map((problem) => `${displayName}/${name}: ${problem}`);
}

async function captureScreenshots() {
  const { values } = parseArgs({
    options: { display: { type: "string", multiple: true }, scene: { type: "string", default: "" } },
  });
  const scenes = [...GENERAL_SCENES, ...SHEET_SCENES].filter(({ name }) => new RegExp(values.scene).test(name));
  const jobs = (values.display ?? Object.keys(DISPLAYS)).flatMap((displayName) =>
    scenes.map((scene) => [displayName, scene]),
  );
  const screenshotCount = jobs.length;
  const preview = await startPreview();

  const problems = [];
  async function runWorker() {
    while (jobs.length > 0) problems.push(...(await captureScene(preview, ...jobs.shift())));
  }
  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
  await preview.close();

  console.log([...problems, `${screenshotCount} screenshots, ${problems.length} problems`].join("\n"));
  process.exitCode = problems.length > 0 ? 1 : 0;
}

captureScreenshots();
