import { memo, useState } from "react";
import { StyleSheet } from "react-native";
import { formatCalendarDate } from "../../domain/dates";
import { colors, spacing } from "../../theme";
import AppText from "../AppText";
import Icon from "../Icon";
import Touchable from "../Touchable";
import CalendarDialog from "./CalendarDialog";
import FieldLabel from "./FieldLabel";
import { useForm, useFormState } from "./formContext";
import { selectBoxStyles } from "./selectBoxStyles";

function DateField({ field }) {
  const form = useForm();
  const calendarDate = useFormState((state) => state.values[field.key]);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const dateLabel = formatCalendarDate(calendarDate);

  function handleSelect(selectedDate) {
    setIsCalendarOpen(false);
    form.changeValues({ [field.key]: selectedDate });
  }

  return (
    <>
      <FieldLabel>{field.label}</FieldLabel>
      <Touchable
        aria-label={`${field.label}, ${dateLabel}`}
        onPress={() => setIsCalendarOpen(true)}
        style={[selectBoxStyles.box, styles.box]}
      >
        <AppText variant="value" style={styles.value}>
          {dateLabel}
        </AppText>
        <Icon name="calendar-blank-outline" color={colors.secondaryText} />
      </Touchable>
      {isCalendarOpen && (
        <CalendarDialog
          selectedDate={calendarDate}
          onSelect={handleSelect}
          onDismiss={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
}

export default memo(DateField);

const styles = StyleSheet.create({
  box: { flexDirection: "row", alignItems: "center", paddingVertical: spacing.sm },
  value: { flex: 1 },
});
