import { registerRootComponent } from "expo";
import App from "../App";
import { createPreviewAdapters } from "./previewAdapters";
import { keepInputFocusOnPress, simulateFontScale } from "./simulatePhone";

const options = new URLSearchParams(window.location.search);

keepInputFocusOnPress();
if (options.has("fontScale")) simulateFontScale(Number(options.get("fontScale")));

createPreviewAdapters(options).then((adapters) => {
  window.previewAdapters = adapters;
  registerRootComponent(function Preview() {
    return <App adapters={adapters} />;
  });
});
