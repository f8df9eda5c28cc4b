import { Dimensions } from "react-native";

/** On a phone, pressing a control leaves the focus in the text input; a browser moves it to the control. */
export function keepInputFocusOnPress() {
  document.addEventListener("mousedown", (event) => {
    if (event.target.closest("#root [tabindex], #root button") && !event.target.matches("input, textarea")) {
      event.preventDefault();
    }
  });
}

// react-native-web drops the font scaling props, so they are read from the element's React component.
function getFontScaleLimit(element) {
  const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber"));
  let fiber = element[fiberKey]?.return;
  for (; fiber && typeof fiber.type !== "string"; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

/** Scales text as the phone's text size setting does. */
export function simulateFontScale(fontScale) {
  const setFontScale = () => Object.assign(Dimensions.get("window"), { fontScale });
  setFontScale();
  Dimensions.addEventListener("change", setFontScale);

  const scaledElements = new WeakSet();
  function scaleNewText() {
    for (const element of document.querySelectorAll("div[dir], h1[dir], span, input, textarea")) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);
      const scale = Math.min(fontScale, getFontScaleLimit(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight !== "normal") element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }
  new MutationObserver(scaleNewText).observe(document.body, { childList: true, subtree: true });
}
