import { StyleSheet, Text } from "react-native";
import { colors, typography } from "../theme";

export default function AppText({ variant = "body", color, style, ...textProps }) {
  return <Text style={[styles.text, styles[variant], color && { color }, style]} {...textProps} />;
}

const styles = StyleSheet.create({ text: { minWidth: 0, color: colors.text }, ...typography });
