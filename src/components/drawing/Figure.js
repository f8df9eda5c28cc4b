import { StyleSheet, View } from "react-native";
import { colors } from "../../theme";
import { useAccent } from "../accent";
import Primitive from "./Primitive";

function buildPalette({ color, tint }) {
  return {
    outline: color,
    handle: color,
    leaf: color,
    guide: color,
    symbol: `${color}B3`,
    frame: tint,
    glass: colors.glass,
    paper: colors.surface,
    masonry: colors.divider,
    wall: colors.outline,
    viewer: colors.text,
  };
}

/** Paints geometry `primitives` on a `width` × `height` canvas. */
export default function Figure({ primitives, width, height, accent: accentOverride, style }) {
  const palette = buildPalette(useAccent(accentOverride));
  return (
    // Offscreen compositing keeps Android from showing the stacked fills through one another in a faded figure.
    <View aria-hidden needsOffscreenAlphaCompositing style={[styles.figure, { width, height }, style]}>
      {primitives.map((primitive, index) => (
        <Primitive key={index} primitive={primitive} color={palette[primitive.paint]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ figure: { pointerEvents: "none" } });
