// A step is a function of the page actions. `chainSteps` runs several in order.

const chainSteps =
  (...steps) =>
  async (actions) => {
    for (const step of steps) await step(actions);
  };

const pressButton = (name) => (actions) => actions.pressButton(name);
const selectRadio = (name) => (actions) => actions.selectRadio(name);
const focusInput = (label) => (actions) => actions.focusInput(label);
const fillInputs = (textByLabel) => (actions) => actions.fillInputs(textByLabel);
const chooseOption = (label, choice) => (actions) => actions.chooseOption(label, choice);
const openPicker = (label) => (actions) => actions.openPicker(label);
const blurInput = (actions) => actions.blurInput();
const waitForDelay =
  (delayMs) =>
  ({ page }) =>
    page.waitForTimeout(delayMs);
const searchCustomers =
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

const openRossi = pressButton(/Famiglia Rossi/);
const openSurvey = chainSteps(openRossi, pressButton(/^View survey/));
const openLongSurvey = chainSteps(pressButton(/Wohnungseigent/), pressButton(/^View survey/));

module.exports = {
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
  searchCustomers,
  selectRadio,
  waitForDelay,
};
