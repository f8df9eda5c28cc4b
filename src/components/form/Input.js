import { StyleSheet, View } from "react-native";
import { TextInput } from "react-native-paper";
import { colors, fonts, radii, sizes, spacing, typography } from "../../theme";
import { useAccent } from "../accent";
import AppText from "../AppText";
import { useLayout } from "../useLayout";

const MULTILINE_MIN_HEIGHT = 104;
const UNIT_CHARACTER_WIDTH = 11;

/** Paper's outlined input in the app's style. `isProminent` uses the large figures of a measurement. */
export default function Input({
  unit,
  isProminent = false,
  hasError = false,
  multiline = false,
  maxFontSizeMultiplier = 2,
  ...inputProps
}) {
  const accent = useAccent();
  const fontScale = Math.min(useLayout().fontScale, maxFontSizeMultiplier);
  const textStyle = isProminent ? styles.prominentText : styles.text;
  const sizeStyle = multiline
    ? { minHeight: MULTILINE_MIN_HEIGHT * fontScale }
    : { height: Math.max(sizes.input, typography.measurement.fontSize * fontScale + spacing.xl) };
  const unitStyle = unit && { paddingRight: spacing.lg + unit.length * UNIT_CHARACTER_WIDTH * fontScale };

  return (
    <View style={styles.container}>
      <TextInput
        mode="outlined"
        error={hasError}
        aria-invalid={hasError}
        multiline={multiline}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        activeOutlineColor={accent.color}

        placeholderTextColor={colors.secondaryText}
        outlineStyle={styles.outline}
        style={[sizeStyle, { fontSize: isProminent ? typography.measurement.fontSize : typography.value.fontSize }]}
        contentStyle={[
          styles.content,
          inputProps.value ? textStyle : styles.placeholder,
          multiline && [styles.multiline, sizeStyle],
          unitStyle,
        ]}
        {...inputProps}
      />
      {unit && (
        <AppText aria-hidden variant="secondary" style={styles.unit}>
          {unit}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: "center" },
  outline: { borderRadius: radii.input },
  content: { paddingLeft: 14, paddingRight: 14 },
  text: { fontFamily: fonts.semiBold },
  prominentText: { fontFamily: fonts.bold, fontVariant: typography.measurement.fontVariant },
  placeholder: { fontFamily: fonts.medium },
  multiline: { paddingTop: 14, paddingBottom: 14 },
  unit: { position: "absolute", right: 14, pointerEvents: "none" },
});
