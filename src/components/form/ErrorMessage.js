import { StyleSheet, View } from "react-native";
import { accents, spacing } from "../../theme";
import AppText from "../AppText";
import Icon from "../Icon";

export default function ErrorMessage({ message, ...textProps }) {
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={18} color={accents.error.color} />
      <AppText
        role="alert"
        aria-live="polite"
        variant="label"
        color={accents.error.color}
        style={styles.text}
        {...textProps}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.xs + 2, marginTop: spacing.xs + 2 },
  text: { flex: 1 },
});
