import { StyleSheet } from "react-native";
import { colors, spacing } from "../theme";
import AppDialog from "./AppDialog";
import AppText from "./AppText";
import Button from "./Button";
import IconTile from "./IconTile";

/** `actions` hold Button props; the first is the main one. */
export default function MessageDialog({ icon, iconAccent, accent, title, message, actions, dismissLabel, onDismiss }) {
  const buttons = (
    <>
      {actions.map((action, index) => (
        <Button key={action.label} variant={index === 0 ? "filled" : "tinted"} {...action} />
      ))}
      <Button variant="quiet" label={dismissLabel} onPress={onDismiss} />
    </>
  );
  return (
    <AppDialog accent={accent} actions={buttons} contentStyle={styles.content} onDismiss={onDismiss}>
      <IconTile icon={icon} accent={iconAccent} size={60} isRound />
      <AppText role="heading" variant="title" maxFontSizeMultiplier={1.3} style={styles.title}>
        {title}
      </AppText>
      <AppText color={colors.secondaryText} maxFontSizeMultiplier={1.5} style={styles.message}>
        {message}
      </AppText>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: "center", padding: spacing.xl, paddingBottom: spacing.md },
  title: { maxWidth: "100%", marginTop: spacing.xs, fontSize: 22, textAlign: "center" },
  message: { maxWidth: "100%", textAlign: "center" },
});
