import { DAY_MS, MINUTE_MS, toIsoString, toZonedDateTime } from '@home-care-clock/domain';

interface ZoneOffset {
  minutes: number;
  /** Such as `-05:00`. */
  text: string;
}

/** Formats an instant as `2026-03-04T09:00:00-05:00`, and a missing one as an empty string. */
export type LocalTimeFormatter = (instant: string | null | undefined) => string;

/**
 * A zone lookup costs more than formatting the rest of a row, so the formatter does one per UTC
 * day, and one per instant only on a day on which the offset changes.
 */
export function createLocalTimeFormatter(timezone: string): LocalTimeFormatter {
  const offsetByDay = new Map<number, ZoneOffset>();

  function lookUpOffset(epochMs: number): ZoneOffset {
    const dateTime = toZonedDateTime(epochMs, timezone);
    return { minutes: dateTime.offset, text: dateTime.toFormat('ZZ') };
  }

  function getMidnightOffset(epochDay: number): ZoneOffset {
    const offset = offsetByDay.get(epochDay) ?? lookUpOffset(epochDay * DAY_MS);
    offsetByDay.set(epochDay, offset);
    return offset;
  }

  return (instant) => {
    if (!instant) return '';
    const epochMs = Date.parse(instant);
    const epochDay = Math.floor(epochMs / DAY_MS);
    let offset = getMidnightOffset(epochDay);
    if (offset.minutes !== getMidnightOffset(epochDay + 1).minutes) offset = lookUpOffset(epochMs);
    return toIsoString(epochMs + offset.minutes * MINUTE_MS).slice(0, 19) + offset.text;
  };
}
