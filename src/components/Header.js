import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { contentColumn, FIXED_AREA_MAX_FONT_SCALE, spacing } from "../theme";
import AppText from "./AppText";
import IconButton from "./IconButton";

export default function Header({ title, subtitle, subtitleLineCount = 1, accessory }) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-left" iconSize={30} label="Back" onPress={() => navigation.goBack()} />
      <View style={styles.titles}>
        <AppText role="heading" variant="header" numberOfLines={2} maxFontSizeMultiplier={FIXED_AREA_MAX_FONT_SCALE}>
          {title}
        </AppText>
        {subtitle && (
          <AppText
            variant="caption"
            numberOfLines={subtitleLineCount}
            maxFontSizeMultiplier={FIXED_AREA_MAX_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...contentColumn,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingLeft: spacing.xs,
    paddingVertical: spacing.xs,
  },
  titles: { flex: 1 },
});
