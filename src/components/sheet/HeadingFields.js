import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { HEADING_FIELDS, LOCATION_FIELD } from "../../domain/kinds/commonFields";
import { findBlankMeasurementKey } from "../../domain/sheetValues";
import { colors, radii, sizes, spacing } from "../../theme";
import { useAccent } from "../accent";
import AppText from "../AppText";
import FieldGrid from "../form/FieldGrid";
import { useForm, useFormState } from "../form/formContext";
import Touchable from "../Touchable";

function LocationChips({ kind }) {
  const form = useForm();
  const accent = useAccent();
  const suggestions = useFormState((state) => state.context.locationSuggestions);
  const location = useFormState((state) => state.values.location);

  function selectLocation(suggestion) {
    form.changeValues({ location: suggestion });
    const nextKey = findBlankMeasurementKey(kind, form.store.getState().values);
    if (nextKey) form.focusField(nextKey);
    else Keyboard.dismiss();
  }

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {suggestions.map((suggestion) => {
        const isSelected = suggestion === location;
        return (
          <Touchable
            key={suggestion}
            aria-selected={isSelected}
            onPress={() => selectLocation(suggestion)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && { backgroundColor: accent.tint }]}>
              <AppText variant="action" color={isSelected ? accent.color : colors.secondaryText} numberOfLines={1}>
                {suggestion}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

export default function HeadingFields({ kind }) {
  const isLocationFocused = useFormState((state) => state.focusedKey === LOCATION_FIELD.key);
  return <FieldGrid fields={HEADING_FIELDS} trailingContent={isLocationFocused && <LocationChips kind={kind} />} />;
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  target: { minHeight: sizes.touchTarget, maxWidth: 260, justifyContent: "center" },
  chip: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
