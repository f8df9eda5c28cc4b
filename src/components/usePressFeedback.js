import { useMemo } from "react";
import { Animated } from "react-native";
import { useTheme } from "react-native-paper";

const PRESSED_SCALE = 0.97;
const PRESSED_OPACITY = 0.85;
const DURATION_MS = 90;

/** Returns the animated `style` and the press `handlers` that shrink and dim a control while it is held. */
export function usePressFeedback() {
  const motionScale = useTheme().animation.scale;
  return useMemo(() => {
    const progress = new Animated.Value(0);
    const animateTo = (toValue) =>
      Animated.timing(progress, { toValue, duration: DURATION_MS * motionScale, useNativeDriver: true }).start();
    const interpolateTo = (pressedValue) =>
      progress.interpolate({ inputRange: [0, 1], outputRange: [1, pressedValue] });
    return {
      style: {
        opacity: interpolateTo(PRESSED_OPACITY),
        transform: [{ scale: interpolateTo(motionScale === 0 ? 1 : PRESSED_SCALE) }],
      },
      handlers: { onPressIn: () => animateTo(1), onPressOut: () => animateTo(0) },
    };
  }, [motionScale]);
}
