const { AndroidConfig, withAndroidManifest, withAndroidStyles } = require("expo/config-plugins");

/** Expo's template follows dark mode and shows a placeholder logo at launch. */
function withLightTheme(config) {
  return withAndroidStyles(config, (modConfig) => {
    const findStyle = (name) => modConfig.modResults.resources.style.find((style) => style.$.name === name);
    findStyle("AppTheme").$.parent = "Theme.AppCompat.Light.NoActionBar";
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: { name: "Theme.App.SplashScreen", parent: "AppTheme" },
      name: "android:windowBackground",
      value: "@android:color/white",
    });
    return modConfig;
  });
}

/** In a right-to-left locale React Native swaps left and right, which would mirror hinges and trapezoids. */
function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$["android:supportsRtl"] = "false";
    return modConfig;
  });
}

module.exports = function withAndroidAppearance(config) {
  return withLeftToRightLayout(withLightTheme(config));
};
