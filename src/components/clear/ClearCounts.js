import { StyleSheet, View } from "react-native";
import { formatCount, pluralizeNoun } from "../../domain/text";
import { accents, spacing } from "../../theme";
import AppText from "../AppText";
import CardRow from "../CardRow";

export default function ClearCounts({ plan }) {
  const counts = { customer: plan.customers.length, position: plan.positionCount, file: plan.fileNames.length };
  return (
    <CardRow isFirst isLast={plan.customers.length === 0}>
      <View aria-live="polite" style={styles.row}>
        {Object.entries(counts).map(([noun, count]) => (
          <View key={noun} accessible aria-label={formatCount(count, noun)} style={styles.count}>
            <AppText variant="figure" color={accents.error.color} maxFontSizeMultiplier={1.5}>
              {count}
            </AppText>
            <AppText variant="secondary">{pluralizeNoun(count, noun)}</AppText>
          </View>
        ))}
      </View>
    </CardRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, paddingVertical: spacing.lg },
  count: { flexGrow: 1, minWidth: "30%", alignItems: "center" },
});
