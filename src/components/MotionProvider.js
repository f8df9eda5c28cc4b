import { useEffect, useMemo, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { ThemeProvider, useTheme } from "react-native-paper";

/** Sets the theme's animation scale to 0 under Reduce Motion, which Paper ignores once it has a custom theme. */
export default function MotionProvider({ children }) {
  const baseTheme = useTheme();
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then((isEnabled) => isEnabled && setIsMotionReduced(true));
    const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", setIsMotionReduced);
    return () => subscription.remove();
  }, []);

  const theme = useMemo(
    () => ({ ...baseTheme, animation: { scale: isMotionReduced ? 0 : 1 } }),
    [baseTheme, isMotionReduced],
  );
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}
