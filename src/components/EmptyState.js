import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../theme";
import AppText from "./AppText";
import Button from "./Button";
import IconTile from "./IconTile";

/** Shows `illustration`, or else `icon`. `action` holds the props of the button. */
export default function EmptyState({ illustration, icon, accent, title, message, action }) {
  return (
    <View style={styles.container}>
      {illustration ?? <IconTile icon={icon} accent={accent} size={92} />}
      <AppText role="heading" variant="title" maxFontSizeMultiplier={1.5} style={styles.title}>
        {title}
      </AppText>
      <AppText color={colors.secondaryText} style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", paddingTop: spacing.lg, paddingBottom: 40 },
  title: { marginTop: spacing.lg, textAlign: "center" },
  message: { maxWidth: 330, marginTop: spacing.sm, textAlign: "center" },
  button: { minWidth: 208, maxWidth: "100%", marginTop: spacing.xl },
});
