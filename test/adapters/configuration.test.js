import { Platform } from "react-native";
import { readConfiguration } from "../../src/adapters/configuration";

test("a build with no variables has no support address and no DSN", () => {
  expect(readConfiguration()).toMatchObject({ supportEmail: "", sentryDsn: "" });
});

test("the release has the name that the native build gives its source maps", () => {
  expect(readConfiguration().release).toBe("app.mullion.survey@1.0.0+1");
});

test("the platform is named", () => {
  expect(readConfiguration().platformName).toMatch({ ios: /^iOS /, android: /^Android API / }[Platform.OS]);
});
