import { StyleSheet, View } from "react-native";
import { findConfirmationError, isConfirmed } from "../../domain/clearPlan";
import { FIXED_AREA_MAX_FONT_SCALE, spacing } from "../../theme";
import Button from "../Button";
import ErrorMessage from "../form/ErrorMessage";
import FieldLabel from "../form/FieldLabel";
import Input from "../form/Input";

const LABEL = "Type DELETE to confirm";

function getButtonLabel(plan, isDeleting) {
  if (isDeleting) return "Deleting";
  return plan?.customers.length > 0 ? `Delete ${plan.customers.length}` : "Delete";
}

export default function ConfirmationBar({
  plan,
  confirmation,
  isDeleting,
  onChangeConfirmation,
  onFocusChange,
  onDelete,
}) {
  const error = findConfirmationError(confirmation);
  const canDelete = plan !== null && !plan.isEmpty && isConfirmed(confirmation);
  return (
    <>
      <FieldLabel maxFontSizeMultiplier={FIXED_AREA_MAX_FONT_SCALE}>{LABEL}</FieldLabel>
      <View style={styles.row}>
        <View style={styles.input}>
          <Input
            accessibilityLabel={LABEL}
            isProminent
            maxFontSizeMultiplier={1.1}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            spellCheck={false}
            returnKeyType="done"
            editable={!isDeleting}
            value={confirmation}
            hasError={Boolean(error)}
            onChangeText={onChangeConfirmation}
            onFocus={() => onFocusChange(true)}
            onBlur={() => onFocusChange(false)}
          />
        </View>
        <Button
          label={getButtonLabel(plan, isDeleting)}
          icon="trash-can-outline"
          isDisabled={!canDelete}
          isBusy={isDeleting}
          onPress={onDelete}
          style={styles.button}
        />
      </View>
      {error && <ErrorMessage message={error} maxFontSizeMultiplier={FIXED_AREA_MAX_FONT_SCALE} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  input: { flex: 1 },
  button: { maxWidth: "50%" },
});
