import { memo, useEffect, useMemo, useRef } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { Dropdown } from "react-native-element-dropdown";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { OTHER } from "../../domain/fields";
import { colors, radii, sizes, spacing, typography } from "../../theme";
import { useAccent } from "../accent";
import Icon from "../Icon";
import Touchable from "../Touchable";
import { useLayout } from "../useLayout";
import FieldLabel, { formatFieldLabel } from "./FieldLabel";
import { useForm, useFormState, useHasVisibleError } from "./formContext";
import { ChoiceSymbol, PickerHeader, PickerOption } from "./PickerOption";
import { selectBoxStyles } from "./selectBoxStyles";

const NO_CHOICE = { value: "", label: "None" };

// The dropdown mutates its items, so each picker gets its own.
function buildItems(field) {
  const items = Object.entries(field.choices).map(([value, label]) => ({ value, label }));
  return field.isOptional ? [{ ...NO_CHOICE }, ...items] : items;
}

// The list is docked at the bottom of the window. Its anchored position is offset on edge-to-edge Android and can be
// one row high, and mode="modal" is ignored on whatever the library takes for a tablet, low-density phones included.
function useListFrame() {
  const { windowWidth, windowHeight } = useLayout();
  const insets = useSafeAreaInsets();
  const width = Math.min(windowWidth, sizes.maxContentWidth);
  return {
    width,
    left: (windowWidth - width) / 2,
    maxHeight: windowHeight - insets.top - sizes.touchTarget,
    paddingBottom: insets.bottom + spacing.md,
  };
}

function PickerField({ field }) {
  const { key } = field;
  const form = useForm();
  const accent = useAccent();
  const listFrame = useListFrame();
  const value = useFormState((state) => state.values[key]);
  const hasError = useHasVisibleError(key);
  const items = useMemo(() => buildItems(field), [field]);
  const dropdownRef = useRef(null);
  const showsSymbol = field.buildSymbol && !field.widthRatio && value !== "" && value !== OTHER;

  useEffect(() => {
    form.registerNode(key, "picker", { open: () => dropdownRef.current?.open() });
  }, [form, key]);

  function selectValue(newValue) {
    form.changeValues({ [key]: newValue });
    if (newValue === OTHER) form.focusFieldAfterRender(field.otherField.key);
  }

  return (
    <>
      <FieldLabel>{formatFieldLabel(field)}</FieldLabel>
      {/* The dropdown has no role, and VoiceOver reads its list as one element; the choices are also actions here. */}
      <Touchable
        role="combobox"
        aria-label={`${field.label}, ${field.choices[value] ?? "not chosen"}`}
        accessibilityActions={items.map((item) => ({ name: `choose:${item.value}`, label: item.label }))}
        onAccessibilityAction={({ nativeEvent }) => selectValue(nativeEvent.actionName.replace("choose:", ""))}
        onPress={() => dropdownRef.current.open()}
        style={[selectBoxStyles.box, hasError && selectBoxStyles.invalidBox]}
      >
        <Dropdown
          ref={dropdownRef}
          mode="auto"
          autoScroll={false}
          inverted={false}
          data={items}
          labelField="label"
          valueField="value"
          value={value}
          placeholder="Choose"

          onFocus={Keyboard.dismiss}
          onChange={(item) => selectValue(item.value)}
          renderItem={(item) => <PickerOption field={field} item={item} isSelected={item.value === value} />}
          renderLeftIcon={() =>
            showsSymbol && (
              <View style={styles.symbol}>
                <ChoiceSymbol field={field} value={value} size={30} />
              </View>
            )
          }
          renderRightIcon={() => <Icon name="chevron-down" size={24} color={colors.secondaryText} />}
          flatListProps={{
            ListHeaderComponent: <PickerHeader field={field} />,
            accessibilityLabel: `${field.label} choices`,
          }}
          activeColor={accent.tint}
          backgroundColor={colors.backdrop}
          placeholderStyle={[styles.text, styles.placeholder]}
          selectedTextStyle={[styles.text, value === "" && styles.placeholder]}
          containerStyle={[styles.list, listFrame]}
        />
      </Touchable>
    </>
  );
}

export default memo(PickerField);

const styles = StyleSheet.create({
  text: { ...typography.value, paddingVertical: 13, color: colors.text },
  placeholder: { ...typography.body, color: colors.secondaryText },
  symbol: { marginRight: spacing.md },
  list: {
    position: "absolute",
    bottom: 0,
    overflow: "hidden",
    borderWidth: 0,
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
  },
});
