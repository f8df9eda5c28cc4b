import { buildCalendarMonth, formatCalendarDate, formatRelativeDate } from "../../src/domain/dates";

test("a calendar date does not shift west of Greenwich", () => {
  global.setTimeZone("America/Los_Angeles");

  expect(formatCalendarDate("2027-01-01")).toBe("1 Jan 2027");
});

test.each([
  ["2027-01-10T00:00", "Today"],
  ["2027-01-09T23:59", "Yesterday"],
  ["2027-01-08T23:59", "8 Jan 2027"],
])("%s reads as %s on 10 January", (localTime, expectedLabel) => {
  expect(formatRelativeDate(Date.parse(localTime), Date.parse("2027-01-10T09:41"))).toBe(expectedLabel);
});

test("a month starts its weeks on Monday", () => {
  const [firstWeek] = buildCalendarMonth("2027-01-10", 0).weeks;

  expect(firstWeek.map((cell) => cell?.day ?? null)).toEqual([null, null, null, null, 1, 2, 3]);
});

test("paging from 31 January reaches a leap February", () => {
  const { weeks } = buildCalendarMonth("2027-01-31", 13);

  expect(weeks.flat().findLast(Boolean).calendarDate).toBe("2028-02-29");
});
