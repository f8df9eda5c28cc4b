import "react-native-gesture-handler/jestSetup";
import { View } from "react-native";

jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);

// The dropdown opens only after it has measured itself.
View.prototype.measureInWindow = (callback) => callback(16, 200, 358, 52);

beforeEach(() => {
  global.setTimeZone();
  jest.useRealTimers();
});
