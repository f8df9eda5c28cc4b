import { formatDayAndMonth, toCalendarDate } from "./dates";

/** `isCurrent` is true when the latest version of the survey was handed to a mail app or share sheet. */
export function getShareState({ lastSharedAt, updatedAt }) {
  if (lastSharedAt === null) return { isCurrent: false, label: "Not shared yet" };
  if (updatedAt > lastSharedAt) return { isCurrent: false, label: "Changed since last shared" };
  return { isCurrent: true, label: `Share opened ${formatDayAndMonth(toCalendarDate(lastSharedAt))}` };
}
