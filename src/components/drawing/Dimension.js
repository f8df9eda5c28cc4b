import { Pressable, StyleSheet, View } from "react-native";
import { createLine } from "../../domain/geometry/primitives";
import { colors, sizes, spacing } from "../../theme";
import { useAccent } from "../accent";
import AppText from "../AppText";
import Primitive from "./Primitive";

const TICK_LENGTH = 10;
const TARGET_WIDTH = 72;

function listLines({ from, to }) {
  if (!from) return [];
  const [offsetX, offsetY] = from.x === to.x ? [TICK_LENGTH / 2, 0] : [0, TICK_LENGTH / 2];
  const createTick = ({ x, y }) => createLine({ x: x - offsetX, y: y - offsetY }, { x: x + offsetX, y: y + offsetY });
  return [createLine(from, to), createTick(from), createTick(to)];
}

/** A dimension line with its pill. The pill is solid once it has a value, and ringed while its field has focus. */
export default function Dimension({ dimension, label, accent: accentOverride, isSolid, isHighlighted, onPress }) {
  const { color } = useAccent(accentOverride);
  const { x, y } = dimension.pillCentre;
  return (
    <>
      {listLines(dimension).map((line, index) => (
        <Primitive key={index} primitive={line} color={color} />
      ))}
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        style={[styles.target, { left: x - TARGET_WIDTH / 2, top: y - sizes.touchTarget / 2 }]}
      >
        <View style={[styles.ring, isHighlighted && { backgroundColor: `${color}40` }]}>
          <View style={[styles.pill, { borderColor: color }, isSolid && { backgroundColor: color }]}>
            <AppText
              variant="badge"
              color={isSolid ? colors.surface : color}
              numberOfLines={1}
              allowFontScaling={false}
            >
              {label}
            </AppText>
          </View>
        </View>
      </Pressable>
    </>
  );
}

const styles = StyleSheet.create({
  target: {
    position: "absolute",
    width: TARGET_WIDTH,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  ring: { padding: 3, borderRadius: 13 },
  pill: {
    minWidth: 26,
    alignItems: "center",
    paddingHorizontal: spacing.xs + 2,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: 10,
    backgroundColor: colors.surface,
  },
});
