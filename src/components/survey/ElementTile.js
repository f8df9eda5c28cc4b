import { StyleSheet, View } from "react-native";
import { formatCount } from "../../domain/text";
import { colors, spacing } from "../../theme";
import AppText from "../AppText";
import Card from "../Card";
import IconTile from "../IconTile";
import { useLayout } from "../useLayout";

// Lets a narrow tile break a label after its slash.
const ZERO_WIDTH_SPACE = "\u200b";

export default function ElementTile({ label, icon, count, accent, isFilled = false, onPress }) {
  const { isLargeText, isSingleColumn } = useLayout();
  const countColor = count > 0 ? accent.color : colors.secondaryText;
  return (
    <Card
      aria-label={`${label}, ${formatCount(count, "position")}`}
      accent={accent}
      onPress={onPress}
      style={[
        styles.tile,
        isLargeText && styles.wideTile,
        isSingleColumn && styles.compactTile,
        isFilled && { backgroundColor: accent.color },
      ]}
    >
      <View style={styles.topRow}>
        <IconTile
          icon={icon}
          size={54}
          accent={isFilled ? { color: colors.surface, tint: colors.translucentWhite } : accent}
        />
        <AppText variant="figure" color={isFilled ? colors.surface : countColor} maxFontSizeMultiplier={1.5}>
          {count}
        </AppText>
      </View>
      <AppText variant={isSingleColumn ? "action" : "rowTitle"} color={isFilled && colors.surface}>
        {isSingleColumn ? label.replace("/", `/${ZERO_WIDTH_SPACE}`) : label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: "40%", minHeight: 148, justifyContent: "space-between", gap: spacing.md },
  wideTile: { flexBasis: "100%" },
  compactTile: { minHeight: 0, padding: spacing.md },
  topRow: { flexDirection: "row", alignItems: "flex-start", justifyContent: "space-between" },
});
