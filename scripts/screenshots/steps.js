// A step is a function of the page actions. `chainSteps` runs several in order.

const chainSteps =
  (...steps) =>
  async (actions) => {
    for (const step of steps) await step(actions);
  };

const press = (name) => (actions) => actions.press(name);
const select = (name) => (actions) => actions.select(name);
const focus = (label) => (actions) => actions.focus(label);
const fill = (textByLabel) => (actions) => actions.fill(textByLabel);
const choose = (label, choice) => (actions) => actions.choose(label, choice);
const openPicker = (label) => (actions) => actions.openPicker(label);
const blur = (actions) => actions.blur();
const wait =
  (delayMs) =>
  ({ page }) =>
    page.waitForTimeout(delayMs);
const search =
  (query) =>
  ({ page }) =>
    page.getByRole("searchbox").last().fill(query);

const scrollTo =
  (text) =>
  async ({ page }) => {
    await page.waitForTimeout(500);
    await page
      .getByText(text)
      .filter({ visible: true })
      .last()
      .evaluate((element) => element.scrollIntoView({ block: "start" }));
  };

/** Shrinks the viewport by the height of a keyboard. */
const openKeyboard = ({ page }) => {
  const { width, height } = page.viewportSize();
  return page.setViewportSize({ width, height: Math.round(height * 0.6) });
};

const failFiles = ({ page }) =>
  page.evaluate(() => {
    const { fileStore } = window.previewAdapters;
    fileStore.writeError = fileStore.deleteError = new Error("No space left on device");
  });

const failDatabase = ({ page }) =>
  page.evaluate(() => {
    window.previewAdapters.database.onStatement = () => {
      throw new Error("database or disk is full");
    };
  });

const openRossi = press(/Famiglia Rossi/);
const openSurvey = chainSteps(openRossi, press(/^View survey/));
const openLongSurvey = chainSteps(press(/Wohnungseigent/), press(/^View survey/));

module.exports = {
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
  search,
  select,
  wait,
};
