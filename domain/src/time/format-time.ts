import { type DateRange, getLocalDate, toZonedDateTime } from './calendar';
import type { Instant } from './instant';

// Names come from these tables, because Hermes's Intl has returned wrong parts on iOS.
const WEEKDAY_NAMES = 'Monday Tuesday Wednesday Thursday Friday Saturday Sunday'.split(' ');
const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

interface DateTimeParts {
  weekday: string;
  month: string;
  day: number;
  clockTime: string;
  meridiem: 'AM' | 'PM';
}

function getDateTimeParts(instant: Instant, timezone: string): DateTimeParts {
  const { weekday, month, day, hour, minute } = toZonedDateTime(instant, timezone);
  return {
    weekday: WEEKDAY_NAMES[weekday - 1] ?? '',
    month: MONTH_NAMES[month - 1] ?? '',
    day,
    clockTime: `${hour % 12 || 12}:${String(minute).padStart(2, '0')}`,
    meridiem: hour < 12 ? 'AM' : 'PM',
  };
}

function abbreviateName(name: string): string {
  return name.slice(0, 3);
}

/** `10:56 AM` */
export function formatTime(instant: Instant, timezone: string): string {
  const { clockTime, meridiem } = getDateTimeParts(instant, timezone);
  return `${clockTime} ${meridiem}`;
}

/** `8:00 – 10:00 AM`, `11:00 AM – 1:00 PM`, or `Sat 8:00 PM – Sun 8:00 AM` across midnight. */
export function formatTimeWindow(start: Instant, end: Instant, timezone: string): string {
  const first = getDateTimeParts(start, timezone);
  const last = getDateTimeParts(end, timezone);
  const startText = `${first.clockTime} ${first.meridiem}`;
  const endText = `${last.clockTime} ${last.meridiem}`;
  if (first.day !== last.day || first.month !== last.month) {
    return `${abbreviateName(first.weekday)} ${startText} – ${abbreviateName(last.weekday)} ${endText}`;
  }
  return `${first.meridiem === last.meridiem ? first.clockTime : startText} – ${endText}`;
}

/** `Thursday, March 4` */
export function formatLongDate(instant: Instant, timezone: string): string {
  const { weekday, month, day } = getDateTimeParts(instant, timezone);
  return `${weekday}, ${month} ${day}`;
}

/** `Thu, Mar 4` */
export function formatShortDate(instant: Instant, timezone: string): string {
  const { weekday, month, day } = getDateTimeParts(instant, timezone);
  return `${abbreviateName(weekday)}, ${abbreviateName(month)} ${day}`;
}

/** `Thu, Mar 4, 10:56 AM` */
export function formatDateTime(instant: Instant, timezone: string): string {
  return `${formatShortDate(instant, timezone)}, ${formatTime(instant, timezone)}`;
}

/** The time alone on the local date of `reference`, otherwise the date and the time. */
export function formatNearbyTime(instant: Instant, reference: Instant, timezone: string): string {
  const isSameDate = getLocalDate(instant, timezone) === getLocalDate(reference, timezone);
  return isSameDate ? formatTime(instant, timezone) : formatDateTime(instant, timezone);
}

/** `Thu, Mar 4 · 11:00 AM – 1:00 PM`, or both dates when `end` is on another day. */
export function formatDatedWindow(start: Instant, end: Instant, timezone: string): string {
  const startDate = formatShortDate(start, timezone);
  return startDate === formatShortDate(end, timezone)
    ? `${startDate} · ${formatTimeWindow(start, end, timezone)}`
    : `${formatDateTime(start, timezone)} – ${formatDateTime(end, timezone)}`;
}

/** `Mar 1 – 14` or `Feb 22 – Mar 7` */
export function formatDateRange({ firstDate, lastDate }: DateRange): string {
  const first = getDateTimeParts(firstDate, 'utc');
  const last = getDateTimeParts(lastDate, 'utc');
  const lastMonth = first.month === last.month ? '' : `${abbreviateName(last.month)} `;
  return `${abbreviateName(first.month)} ${first.day} – ${lastMonth}${last.day}`;
}

/** `6 min`, `2 h` or `1 h 42 min` */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
