import { StyleSheet } from "react-native";
import { radii, sizes } from "../theme";
import { useAccent } from "./accent";
import Icon from "./Icon";
import Touchable from "./Touchable";

export default function IconButton({ icon, label, onPress, iconSize = 24, accent: accentOverride, isTinted = false }) {
  const accent = useAccent(accentOverride);
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, isTinted && { backgroundColor: accent.tint }]}
    >
      <Icon name={icon} color={accent.color} size={iconSize} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.input,
  },
});
