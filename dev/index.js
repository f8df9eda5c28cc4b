import { registerRootComponent } from "expo";
import { Profiler } from "react";
import App from "../App";
import { createPreviewAdapters } from "./previewAdapters";
import { keepInputFocusOnPress, simulateFontScale } from "./simulatePhone";

const options = new URLSearchParams(window.location.search);

keepInputFocusOnPress();
if (options.has("fontScale")) simulateFontScale(Number(options.get("fontScale")));

// Read by the benchmark.
window.renderDurationsMs = [];
const recordRender = (id, phase, durationMs) => window.renderDurationsMs.push(durationMs);

createPreviewAdapters(options).then((adapters) => {
  window.previewAdapters = adapters;
  registerRootComponent(function Preview() {
    return (
      <Profiler id="App" onRender={recordRender}>
        <App adapters={adapters} />
      </Profiler>
    );
  });
});
