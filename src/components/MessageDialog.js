import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../theme";
import AppDialog from "./AppDialog";
import AppText from "./AppText";
import Button from "./Button";
import IconTile from "./IconTile";

/** `actions` hold Button props; the first is the main one. */
export default function MessageDialog({ icon, iconAccent, accent, title, message, actions, dismissLabel, onDismiss }) {
  return (
    <AppDialog accent={accent} onDismiss={onDismiss}>
      <View style={styles.summary}>
        <IconTile icon={icon} accent={iconAccent} size={60} isRound />
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1.3} style={styles.title}>
          {title}
        </AppText>
        <AppText color={colors.secondaryText} style={styles.message}>
          {message}
        </AppText>
      </View>
      {actions.map((action, index) => (
        <Button key={action.label} variant={index === 0 ? "filled" : "tinted"} {...action} />
      ))}
      <Button variant="quiet" label={dismissLabel} onPress={onDismiss} />
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: "center", gap: spacing.sm, marginBottom: spacing.md },
  title: { maxWidth: "100%", marginTop: spacing.xs, fontSize: 22, textAlign: "center" },
  message: { maxWidth: "100%", textAlign: "center" },
});
