import { StyleSheet, View } from "react-native";
import AppText from "../components/AppText";
import Card from "../components/Card";
import BrandMark from "../components/drawing/BrandMark";
import Header from "../components/Header";
import IconTile from "../components/IconTile";
import Screen from "../components/Screen";
import ScrollContent from "../components/ScrollContent";
import { useLayout } from "../components/useLayout";
import { useAdapters } from "../state/adapters";
import { accents, colors, radii, spacing } from "../theme";

const TOPICS = [
  {
    icon: "ruler",
    title: "Units",
    text: "Every measurement is in whole millimetres. A pasted or laser-typed value such as 1.235 m or 123,5 cm is converted.",
  },
  {
    icon: "file-document-outline",
    title: "Survey files",
    text: "One text file per customer, named after the customer and the day you added them, and rewritten at every save:",
    example: "survey_rossi_20270110.txt",
  },
  {
    icon: "cellphone-lock",
    title: "Where your data is",
    text: "In Mullion’s private document folder on this phone. Use Export file to copy a survey to Files, a drive or a computer.",
  },
  {
    icon: "backup-restore",
    title: "Backups",
    text: "If your phone’s own backup is on, it includes your surveys. Clear data does not reach older backups. Removing the app removes its data.",
  },
  {
    icon: "swap-horizontal",
    title: "Left and right",
    text: "Windows are seen from inside, doors from outside the room. The side named is the side with the hinges. Push opens away from you.",
  },
  {
    icon: "arrow-expand-vertical",
    title: "Second height",
    text: "On a trapezoid, Height is the left side and Second height the right. On an arch, the greater is to the top and the lesser is where the curve starts.",
  },
  {
    icon: "shield-check-outline",
    title: "Crash reports",
    text: "A report holds the type of error, its place in the code, the app version and the names of the screens you opened. It never holds customers, measurements or files.",
  },
];

export default function InfoScreen() {
  const { configuration } = useAdapters();
  const { isLargeText } = useLayout();
  return (
    <Screen header={<Header title="Info" />}>
      <ScrollContent>
        <View style={styles.identity}>
          <View style={styles.appIcon}>
            <BrandMark height={54} color={colors.surface} />
          </View>
          <AppText variant="title">Mullion</AppText>
          <AppText variant="secondary">{`Version ${configuration.appVersion}`}</AppText>
        </View>
        {TOPICS.map(({ icon, title, text, example }) => (
          <Card key={title} style={[styles.topic, !isLargeText && styles.inlineTopic]}>
            <IconTile icon={icon} />
            <View style={!isLargeText && styles.inlineText}>
              <AppText role="heading" variant="rowTitle">
                {title}
              </AppText>
              <AppText variant="secondary">{text}</AppText>
              {example && (
                <AppText variant="badge" style={styles.example}>
                  {example}
                </AppText>
              )}
            </View>
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", gap: 2, marginVertical: spacing.md },
  appIcon: {
    width: 84,
    height: 84,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: spacing.sm,
    borderRadius: radii.card + 2,
    backgroundColor: accents.app.color,
  },
  topic: { gap: spacing.md },
  inlineTopic: { flexDirection: "row" },
  inlineText: { flex: 1 },
  example: { marginTop: spacing.xs },
});
