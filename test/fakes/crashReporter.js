export function createFakeCrashReporter() {
  const errors = [];
  const screenNames = [];
  return {
    errors,
    screenNames,
    capture: (error) => errors.push(error),
    recordScreen: (screenName) => screenNames.push(screenName),
  };
}
