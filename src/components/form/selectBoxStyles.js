import { StyleSheet } from "react-native";
import { accents, colors, radii, sizes } from "../../theme";

/** The outline that a picker and a date field share with the text inputs. */
export const selectBoxStyles = StyleSheet.create({
  box: {
    minHeight: sizes.input,
    justifyContent: "center",
    paddingLeft: 13,
    paddingRight: 9,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  invalidBox: { paddingLeft: 12, paddingRight: 8, borderWidth: 2, borderColor: accents.error.color },
});
