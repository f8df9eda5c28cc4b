import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { buildCalendarMonth, formatCalendarDate, toCalendarDate } from "../../domain/dates";
import { useAdapters } from "../../state/adapters";
import { colors, FIXED_AREA_MAX_FONT_SCALE, radii, sizes, spacing } from "../../theme";
import { useAccent } from "../accent";
import AppDialog from "../AppDialog";
import AppText from "../AppText";
import Button from "../Button";
import IconButton from "../IconButton";
import Touchable from "../Touchable";

const WEEKDAY_LABELS = ["Mo", "Tu", "We", "Th", "Fr", "Sa", "Su"];
// The grid always has room for the longest month, so that the month buttons stay under the thumb.
const MAX_WEEK_COUNT = 6;

function Day({ day, calendarDate, isSelected, isToday, onSelect }) {
  const accent = useAccent();
  const backgroundColor = isSelected ? accent.color : isToday ? accent.tint : undefined;
  return (
    <Touchable
      aria-label={formatCalendarDate(calendarDate)}
      aria-selected={isSelected}
      onPress={() => onSelect(calendarDate)}
      style={[styles.day, { backgroundColor }]}
    >
      <AppText variant="value" color={isSelected && colors.surface} maxFontSizeMultiplier={FIXED_AREA_MAX_FONT_SCALE}>
        {day}
      </AppText>
    </Touchable>
  );
}

export default function CalendarDialog({ selectedDate, onSelect, onDismiss }) {
  const today = toCalendarDate(useAdapters().clock.now());
  const [monthOffset, setMonthOffset] = useState(0);
  const { title, weeks } = buildCalendarMonth(selectedDate, monthOffset);

  const renderDay = (cell, weekdayIndex) =>
    cell ? (
      <Day
        key={weekdayIndex}
        {...cell}
        isSelected={cell.calendarDate === selectedDate}
        isToday={cell.calendarDate === today}
        onSelect={onSelect}
      />
    ) : (
      <View key={weekdayIndex} style={styles.day} />
    );

  const buttons = (
    <View style={styles.row}>
      <Button variant="quiet" label="Cancel" onPress={onDismiss} style={styles.button} />
      <Button variant="tinted" label="Today" onPress={() => onSelect(today)} style={styles.button} />
    </View>
  );

  return (
    <AppDialog actions={buttons} onDismiss={onDismiss} contentStyle={styles.content}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          iconSize={28}
          label="Previous month"
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <AppText
          role="heading"
          aria-live="polite"
          variant="header"
          maxFontSizeMultiplier={FIXED_AREA_MAX_FONT_SCALE}
          style={styles.centredText}
        >
          {title}
        </AppText>
        <IconButton
          icon="chevron-right"
          iconSize={28}
          label="Next month"
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAY_LABELS.map((label) => (
          <AppText
            key={label}
            variant="label"
            maxFontSizeMultiplier={FIXED_AREA_MAX_FONT_SCALE}
            style={styles.centredText}
          >
            {label}
          </AppText>
        ))}
      </View>
      <View style={styles.weeks}>
        {weeks.map((week, weekIndex) => (
          <View key={weekIndex} style={styles.row}>
            {week.map(renderDay)}
          </View>
        ))}
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.sm + 2, paddingTop: spacing.md },
  row: { flexDirection: "row", alignItems: "center" },
  centredText: { flex: 1, textAlign: "center" },
  weeks: { height: MAX_WEEK_COUNT * sizes.touchTarget },
  day: {
    flex: 1,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.input,
  },
  button: { flex: 1 },
});
