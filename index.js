import { registerRootComponent } from "expo";
import { uuid } from "expo-modules-core";
import App from "./App";
import { clipboard } from "./src/adapters/clipboard";
import { readConfiguration } from "./src/adapters/configuration";
import { createCrashReporter } from "./src/adapters/crashReporter";
import { createDatabase } from "./src/adapters/database";
import { fileStore } from "./src/adapters/fileStore";
import { mailComposer } from "./src/adapters/mailComposer";
import { shareSheet } from "./src/adapters/shareSheet";

const configuration = readConfiguration();

const adapters = {
  configuration,
  crashReporter: createCrashReporter(configuration),
  database: createDatabase(),
  fileStore,
  mailComposer,
  shareSheet,
  clipboard,
  clock: { now: () => Date.now() },
  createId: () => uuid.v4(),
};

registerRootComponent(function Mullion() {
  return <App adapters={adapters} />;
});
