import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import EmptyState from "../components/EmptyState";
import ScrollContent from "../components/ScrollContent";
import { accents, colors } from "../theme";

const CONTENT_BY_CAUSE = {
  failed: {
    icon: "database-alert-outline",
    title: "Your surveys could not be opened",
    message:
      "Nothing has been deleted or changed. Check the phone’s free storage, then try again. Do not remove the app: that would remove your surveys.",
    actionLabel: "Retry",
  },
  newerSchema: {
    icon: "update",
    title: "Update Mullion to continue",
    message:
      "Your surveys were saved by a newer version. They are untouched, and open again once the app is up to date.",
    actionLabel: "Retry",
  },
  renderError: {
    icon: "alert-outline",
    title: "Something went wrong",
    message: "Your saved surveys are safe. If you were filling in a sheet, open the customer to continue it.",
    actionLabel: "Back to customers",
  },
};

/** Shown outside the navigator, when storage does not open or a screen fails to render. */
export default function RecoveryScreen({ cause, onRetry }) {
  const { actionLabel, ...content } = CONTENT_BY_CAUSE[cause];
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollContent>
        <EmptyState {...content} accent={accents.warning} action={{ label: actionLabel, onPress: onRetry }} />
      </ScrollContent>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.background } });
