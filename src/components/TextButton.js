import { StyleSheet } from "react-native";
import { sizes, spacing } from "../theme";
import AppText from "./AppText";
import Touchable from "./Touchable";

export default function TextButton({ label, color, onPress, ...textProps }) {
  return (
    <Touchable onPress={() => onPress()} style={styles.button}>
      <AppText variant="action" color={color} {...textProps}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
  },
});
