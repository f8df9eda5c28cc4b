import { memo } from "react";
import { Platform, StyleSheet } from "react-native";
import { countCharacters } from "../../domain/text";
import { accents, spacing } from "../../theme";
import AppText from "../AppText";
import FieldLabel, { formatFieldLabel } from "./FieldLabel";
import { useForm, useFormState, useHasVisibleError } from "./formContext";
import Input from "./Input";

const NEXT_FIELD_PROPS = { returnKeyType: "next", submitBehavior: "submit" };

export const NUMBER_INPUT_PROPS = { keyboardType: "number-pad", isProminent: true };

const NUMBER_FIELD_PROPS = {
  ...NUMBER_INPUT_PROPS,
  submitBehavior: "submit",
  // On iOS a returnKeyType adds a toolbar to the number pad, which would repeat the sheet's Next field button.
  returnKeyType: Platform.select({ android: "next" }),
};

const INPUT_PROPS_BY_TYPE = {
  millimetres: { ...NUMBER_FIELD_PROPS, unit: "mm" },
  integer: NUMBER_FIELD_PROPS,
  text: NEXT_FIELD_PROPS,
  phone: { ...NEXT_FIELD_PROPS, keyboardType: "phone-pad" },
  email: { ...NEXT_FIELD_PROPS, keyboardType: "email-address", autoCapitalize: "none", autoCorrect: false },
  multiline: { multiline: true },
};

const PROPER_NOUN_PROPS = { autoCapitalize: "words", autoCorrect: false };

function CharacterCounter({ text, maxLength }) {
  const length = countCharacters(text.trim());
  return (
    <AppText variant="caption" color={length > maxLength && accents.error.color} style={styles.counter}>
      {`${length} / ${maxLength}`}
    </AppText>
  );
}

function TextField({ field }) {
  const { key } = field;
  const form = useForm();
  const value = useFormState((state) => state.values[key]);
  const hasError = useHasVisibleError(key);
  const qualifier = useFormState(
    ({ evaluation: { qualifiers } }) => qualifiers?.[key]?.shortText ?? qualifiers?.[key]?.text,
  );

  function handleFocus() {
    form.store.getState().recordFocus(key);
    form.scrollToField(key);
  }

  return (
    <>
      <FieldLabel>{formatFieldLabel(field, qualifier)}</FieldLabel>
      <Input
        ref={(input) => form.registerNode(key, "input", input)}
        accessibilityLabel={field.label}
        accessibilityHint={qualifier}
        value={value}
        placeholder={field.placeholder}
        hasError={hasError}
        onChangeText={(text) => form.changeValues({ [key]: text })}
        onFocus={handleFocus}
        onBlur={() => form.store.getState().recordBlur(key)}
        onSubmitEditing={field.type === "multiline" ? undefined : () => form.focusNextField(key)}
        {...INPUT_PROPS_BY_TYPE[field.type]}
        {...(field.isProperNoun && PROPER_NOUN_PROPS)}
      />
      {field.hasCounter && <CharacterCounter text={value} maxLength={field.maxLength} />}
    </>
  );
}

export default memo(TextField);

const styles = StyleSheet.create({ counter: { alignSelf: "flex-end", marginTop: spacing.xs } });
