import { StyleSheet, View } from "react-native";
import { OTHER } from "../../domain/fields";
import { colors, sizes, spacing } from "../../theme";
import { useAccent } from "../accent";
import AppText from "../AppText";
import Thumbnail from "../drawing/Thumbnail";
import Icon from "../Icon";

const SYMBOL_SIZE = 42;

export function ChoiceSymbol({ field, value, size }) {
  if (value !== OTHER) return <Thumbnail size={size} buildPrimitives={(bounds) => field.buildSymbol(value, bounds)} />;
  return (
    <View style={[styles.otherSymbol, { width: size }]}>
      <Icon name="pencil-outline" color={colors.secondaryText} />
    </View>
  );
}

export function PickerHeader({ field }) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="header">
        {field.label}
      </AppText>
      {field.helpText && <AppText variant="secondary">{field.helpText}</AppText>}
    </View>
  );
}

export function PickerOption({ field, item, isSelected }) {
  const accent = useAccent();
  return (
    <View accessible role="radio" aria-checked={isSelected} style={styles.option}>
      {field.buildSymbol && <ChoiceSymbol field={field} value={item.value} size={SYMBOL_SIZE} />}
      <AppText variant="value" color={isSelected && accent.color} style={styles.label}>
        {item.label}
      </AppText>
      {isSelected && <Icon name="check" color={accent.color} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2, paddingHorizontal: spacing.xl, paddingTop: spacing.xl, paddingBottom: spacing.md },
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    minHeight: sizes.input,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
  otherSymbol: { alignItems: "center" },
});
