import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../theme";

/** One slice of a card whose rows are the items of a virtualised list. */
export default function CardRow({ isFirst = false, isLast = false, children }) {
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  divider: { height: 1, backgroundColor: colors.divider },
});
