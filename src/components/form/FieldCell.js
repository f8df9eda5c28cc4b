import { useEffect, useState } from "react";
import { Animated } from "react-native";
import { useTheme } from "react-native-paper";

const INITIAL_OPACITY = 0.2;
const FADE_DURATION_MS = 180;

/** The box around one field. A field that a choice has just revealed fades in. */
export default function FieldCell({ isRevealed, style, ...viewProps }) {
  const motionScale = useTheme().animation.scale;
  const [opacity] = useState(() => new Animated.Value(isRevealed ? INITIAL_OPACITY : 1));

  useEffect(() => {
    if (!isRevealed) return;
    Animated.timing(opacity, { toValue: 1, duration: FADE_DURATION_MS * motionScale, useNativeDriver: true }).start();
  }, [isRevealed, motionScale, opacity]);

  return <Animated.View collapsable={false} style={[style, { opacity }]} {...viewProps} />;
}
