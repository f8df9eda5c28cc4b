import { StyleSheet, View } from "react-native";
import { colors, createCardShadow, radii, spacing } from "../theme";
import { useAccent } from "./accent";
import Touchable from "./Touchable";

/** A card with `onPress` is a button. */
export default function Card({ accent: accentOverride, style, ...containerProps }) {
  const accent = useAccent(accentOverride);
  const Container = containerProps.onPress ? Touchable : View;
  return <Container style={[styles.card, createCardShadow(accent), style]} {...containerProps} />;
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.surface },
});
