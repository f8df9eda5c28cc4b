// A timestamp is milliseconds since the epoch. A calendar date is a local "YYYY-MM-DD" string with no time zone.

const MONTH_NAMES = [
  "January",
  "February",
  "March",
  "April",
  "May",
  "June",
  "July",
  "August",
  "September",
  "October",
  "November",
  "December",
];
const DAYS_PER_WEEK = 7;

function splitCalendarDate(calendarDate) {
  const [year, month, day] = calendarDate.split("-").map(Number);
  return { year, monthIndex: month - 1, day };
}

export function toCalendarDate(timestamp) {
  const date = new Date(timestamp);
  const padNumber = (number) => String(number).padStart(2, "0");
  return `${date.getFullYear()}-${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`;
}

/** Returns the timestamp of local midnight, `dayCount` calendar days before `timestamp`. */
export function getStartOfEarlierDay(timestamp, dayCount) {
  const date = new Date(timestamp);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() - dayCount).getTime();
}

export function formatDayAndMonth(calendarDate) {
  const { monthIndex, day } = splitCalendarDate(calendarDate);
  return `${day} ${MONTH_NAMES[monthIndex].slice(0, 3)}`;
}

export function formatCalendarDate(calendarDate) {
  return `${formatDayAndMonth(calendarDate)} ${splitCalendarDate(calendarDate).year}`;
}

export function formatTimestampDate(timestamp) {
  return formatCalendarDate(toCalendarDate(timestamp));
}

export function formatRelativeDate(timestamp, now) {
  const calendarDate = toCalendarDate(timestamp);
  if (calendarDate === toCalendarDate(now)) return "Today";
  if (calendarDate === toCalendarDate(getStartOfEarlierDay(now, 1))) return "Yesterday";
  return formatCalendarDate(calendarDate);
}

/** Returns the month `monthOffset` months from `calendarDate`, as Monday-first weeks padded with null. */
export function buildCalendarMonth(calendarDate, monthOffset) {
  const { year, monthIndex } = splitCalendarDate(calendarDate);
  const getDate = (day) => new Date(year, monthIndex + monthOffset, day);
  const firstDate = getDate(1);
  const dayCount = new Date(year, monthIndex + monthOffset + 1, 0).getDate();
  const paddingCount = (firstDate.getDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;

  const weeks = Array.from({ length: Math.ceil((paddingCount + dayCount) / DAYS_PER_WEEK) }, (_, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, weekdayIndex) => {
      const day = weekIndex * DAYS_PER_WEEK + weekdayIndex - paddingCount + 1;
      return day >= 1 && day <= dayCount ? { day, calendarDate: toCalendarDate(getDate(day).getTime()) } : null;
    }),
  );
  return { title: `${MONTH_NAMES[firstDate.getMonth()]} ${firstDate.getFullYear()}`, weeks };
}
