import { StyleSheet, View } from "react-native";

/** The Mullion mark: an arched window with a mullion and a transom. */
export default function BrandMark({ height, color }) {
  const width = Math.round(height * 0.375) * 2;
  const thickness = Math.max(2, Math.round(height * 0.075));
  const frameStyle = {
    width,
    height,
    borderWidth: thickness,
    borderColor: color,
    borderTopLeftRadius: width / 2,
    borderTopRightRadius: width / 2,
  };
  return (
    <View aria-hidden style={[styles.frame, frameStyle]}>
      <View style={[styles.mullion, { width: thickness, backgroundColor: color }]} />
      <View style={[styles.transom, { top: width / 2 - thickness, height: thickness, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center" },
  mullion: { flex: 1 },
  transom: { position: "absolute", left: 0, right: 0 },
});
