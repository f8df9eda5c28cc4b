/** Returns the user's actions on a preview `page`. Each action but `type` and `fill` adds to `counter.tapCount`. */
function createPageActions(page) {
  const counter = { tapCount: 0 };
  const findByRole = (role, name) => page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();

  async function tap(role, name) {
    counter.tapCount += 1;
    await findByRole(role, name).click();
  }

  return {
    page,
    counter,
    findByRole,
    press: (name) => tap("button", name),
    select: (name) => tap("radio", name),
    focus: (name) => tap("textbox", name),
    openPicker: (label) => tap("combobox", new RegExp(`^${label},`)),
    type: (text) => page.keyboard.type(text),
    waitForFocus: (label) => page.locator(`[aria-label="${label}"]:focus`).waitFor(),
    async choose(label, choice) {
      await tap("combobox", new RegExp(`^${label},`));
      counter.tapCount += 1;
      await page.getByLabel(`${label} choices`).getByRole("radio", { name: choice, exact: true }).click();
    },
    async fill(textByLabel) {
      for (const [label, text] of Object.entries(textByLabel)) await findByRole("textbox", label).fill(text);
    },
    blur: () => page.evaluate(() => document.activeElement.blur()),
  };
}

module.exports = { createPageActions };
