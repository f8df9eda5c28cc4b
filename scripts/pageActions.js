/** Returns the user's actions on a preview `page`. Taps are counted in `counter.tapCount`. */
function createPageActions(page) {
  const counter = { tapCount: 0 };
  const findByRole = (role, name) => page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();

  async function tapElement(role, name) {
    counter.tapCount += 1;
    await findByRole(role, name).click();
  }

  const openPicker = (label) => tapElement("combobox", new RegExp(`^${label},`));

  return {
    page,
    counter,
    findByRole,
    pressButton: (name) => tapElement("button", name),
    selectRadio: (name) => tapElement("radio", name),
    focusInput: (name) => tapElement("textbox", name),
    openPicker,
    typeText: (text) => page.keyboard.type(text),
    waitForFocus: (label) => page.locator(`[aria-label="${label}"]:focus`).waitFor(),
    async chooseOption(label, choice) {
      await openPicker(label);
      counter.tapCount += 1;
      await page.getByLabel(`${label} choices`).getByRole("radio", { name: choice, exact: true }).click();
    },
    async fillInputs(textByLabel) {
      for (const [label, text] of Object.entries(textByLabel)) await findByRole("textbox", label).fill(text);
    },
    blurInput: () => page.evaluate(() => document.activeElement.blur()),
  };
}

module.exports = { createPageActions };
