import { StyleSheet, View } from "react-native";
import { useAccent } from "./accent";
import Icon from "./Icon";

export default function IconTile({ icon, accent: accentOverride, size = 48, isRound = false }) {
  const accent = useAccent(accentOverride);
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * (isRound ? 0.5 : 0.3),
    backgroundColor: accent.tint,
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon name={icon} color={accent.color} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: "center", justifyContent: "center" } });
