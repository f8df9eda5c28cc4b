import { StyleSheet, View } from "react-native";
import { OTHER } from "../../domain/fields";
import { findBlankMeasurementKey } from "../../domain/sheetValues";
import { accents, colors, createCardShadow, radii, sizes, spacing } from "../../theme";
import { useAccent } from "../accent";
import AppText from "../AppText";
import Thumbnail from "../drawing/Thumbnail";
import FieldGrid from "../form/FieldGrid";
import { useForm, useFormState } from "../form/formContext";
import Touchable from "../Touchable";
import { useLayout } from "../useLayout";

const SYMBOL_SIZE = 22;

function Segment({ field, value, isSelected, onPress }) {
  const screenAccent = useAccent();
  const { isSingleColumn } = useLayout();
  const accent = isSelected ? { ...screenAccent, tint: colors.surface } : accents.neutral;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.segment, isSingleColumn && styles.halfWidthSegment, isSelected && styles.selectedSegment]}
    >
      <Thumbnail size={SYMBOL_SIZE} accent={accent} buildPrimitives={(bounds) => field.buildSymbol(value, bounds)} />
      <AppText
        variant={isSelected ? "badge" : "label"}
        color={accent.color}
        maxFontSizeMultiplier={1.6}
        style={styles.label}
      >
        {field.choices[value]}
      </AppText>
    </Touchable>
  );
}

/** A one-tap picker. A choice moves the focus to the first blank measurement, or to the text of Other. */
export default function SegmentedField({ kind, field }) {
  const form = useForm();
  const selectedValue = useFormState((state) => state.values[field.key]);

  function selectValue(value) {
    form.changeValues({ [field.key]: value });
    const nextKey =
      value === OTHER ? field.otherField.key : findBlankMeasurementKey(kind, form.store.getState().values);
    if (nextKey) form.focusFieldAfterRender(nextKey);
  }

  return (
    <>
      <View role="radiogroup" aria-label={`${field.label}, ${field.choices[selectedValue]}`} style={styles.track}>
        {Object.keys(field.choices).map((value) => (
          <Segment
            key={value}
            field={field}
            value={value}
            isSelected={value === selectedValue}
            onPress={() => selectValue(value)}
          />
        ))}
      </View>
      {selectedValue === OTHER && <FieldGrid fields={[field.otherField]} />}
    </>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.inset,
  },
  segment: {
    flexGrow: 1,
    minWidth: 72,
    minHeight: sizes.touchTarget,
    alignItems: "center",
    gap: 2,
    padding: spacing.xs + 2,
    borderRadius: radii.button - spacing.xs,
  },
  halfWidthSegment: { width: "45%" },
  selectedSegment: { backgroundColor: colors.surface, ...createCardShadow({ color: colors.text }) },
  label: { textAlign: "center" },
});
