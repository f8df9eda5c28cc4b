import { StyleSheet, TextInput, View } from "react-native";
import { accents, colors, fonts, radii, sizes, spacing } from "../theme";
import Icon from "./Icon";
import IconButton from "./IconButton";
import { useLayout } from "./useLayout";

export default function SearchField({ query, onChangeQuery }) {
  const { isSingleColumn } = useLayout();
  return (
    <View style={styles.field}>
      <Icon name="magnify" color={colors.secondaryText} />
      <TextInput
        accessibilityLabel="Search"
        role="searchbox"
        value={query}
        onChangeText={onChangeQuery}
        placeholder={isSingleColumn ? "Search" : "Search name, address or phone"}
        placeholderTextColor={colors.secondaryText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {query !== "" && (
        <IconButton
          icon="close-circle"
          iconSize={20}
          label="Clear search"
          accent={accents.neutral}
          onPress={() => onChangeQuery("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.inset,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input,

    color: colors.text,
    fontFamily: fonts.medium,
    fontSize: 16,
  },
});
