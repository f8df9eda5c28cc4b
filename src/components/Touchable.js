import { Animated, Pressable } from "react-native";
import { usePressFeedback } from "./usePressFeedback";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export default function Touchable({ role = "button", style, ...pressableProps }) {
  const feedback = usePressFeedback();
  return <AnimatedPressable role={role} style={[style, feedback.style]} {...feedback.handlers} {...pressableProps} />;
}
