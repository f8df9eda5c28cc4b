import { FlatList, StyleSheet } from "react-native";
import { contentColumn, spacing } from "../theme";

/** A virtualised list in the content column. It mounts the rows within three screen heights of the viewport. */
export default function ContentList(listProps) {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      windowSize={7}
      // On Android, clipping detaches a focused input in the list header when it scrolls out of view.
      removeClippedSubviews={false}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, flexGrow: 1, paddingTop: spacing.xs, paddingBottom: spacing.xl },
});
