import { act, render, screen, userEvent } from "@testing-library/react-native";
import App from "../../App";
import { dismissToast } from "../../src/state/toastStore";
import { addPosition, copyStoredState, createAdaptersWithCustomer, createOpenAdapters } from "./storage";

const user = userEvent.setup({ advanceTimers: (delayMs) => jest.advanceTimersByTime(delayMs) });

/** Runs `triggerEvents` with no render in between, then lets `durationMs` pass. */
export function advanceTime(durationMs, triggerEvents = () => {}) {
  return act(() => {
    triggerEvents();
    return jest.advanceTimersByTimeAsync(durationMs);
  });
}

/** Renders the app on fake timers, by default as a fresh install, and returns its adapters. */
export async function renderApp(storedAdapters) {
  const adapters = storedAdapters ?? (await createOpenAdapters());
  jest.useFakeTimers();
  dismissToast();
  render(<App adapters={adapters} />);
  await screen.findAllByRole("heading");
  await advanceTime(0);
  return adapters;
}

/** Starts the app again on what was stored at this instant; the running app gets no chance to write. */
export async function killAndRestartApp(adapters) {
  const restartedAdapters = await copyStoredState(adapters);
  screen.unmount();
  return renderApp(restartedAdapters);
}

export const getButton = (name) => screen.getByRole("button", { name });
// A dialog is rendered after the screen, whose buttons may have the same name.
export const getDialogButton = (name) => screen.getAllByRole("button", { name }).at(-1);
export const queryButton = (name) => screen.queryByRole("button", { name });
export const getInput = (label) => screen.getByLabelText(label);
export const getPicker = (label) => screen.getByRole("combobox", { name: new RegExp(`^${label},`) });

export async function pressElement(element) {
  await user.press(element);
  await advanceTime(0);
}

export const pressButton = (name) => pressElement(getButton(name));
export const selectRadio = (name) => pressElement(screen.getByRole("radio", { name }));

export async function chooseOption(label, choice) {
  await pressElement(getPicker(label));
  await pressElement(screen.getByLabelText(choice));
}

/** Replaces the text of each input, then leaves it. */
export async function fillInputs(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) await user.paste(getInput(label), text);
}

/** Types into an input and keeps the focus there. */
export function typeText(label, text) {
  return user.type(getInput(label), text, { skipBlur: true });
}

/** Renders the app on Test Rossi's Survey elements. `positions` are `[kindId, record]` pairs stored beforehand. */
export async function renderSurveyElements(positions = []) {
  const { adapters, customerId } = await createAdaptersWithCustomer();
  for (const [kindId, record] of positions) addPosition(adapters, customerId, kindId, record);
  await renderApp(adapters);
  await pressButton(/Test Rossi/);
  return adapters;
}

export async function renderSheet(tileLabel, positions) {
  const adapters = await renderSurveyElements(positions);
  await pressButton(new RegExp(`^${tileLabel},`));
  return adapters;
}

export function renderSurveyView(positions) {
  return renderSheet("View survey", positions);
}

export async function fillWindowSheet(textByLabel) {
  await fillInputs({ Width: "1200", Height: "1400", "Rebate depth": "55", ...textByLabel });
  await chooseOption("Opening", "Tilt and turn, left");
  await chooseOption("Window type", "Two sashes");
  await chooseOption("Glass type", "Double low-E");
}

export async function fillDoorSheet(textByLabel) {
  await fillInputs({ Width: "800", Height: "2100", "Wall thickness": "100", ...textByLabel });
  await chooseOption("Opening", "Left, push");
}
