import { MINUTE_MS, toIsoString, toZonedDateTime } from '@home-care-clock/domain';
import { expect, it } from 'vitest';

import { createLocalTimeFormatter } from '../local-time-formatter';

it.each([
  ['America/New_York', '2026-03-08T07:00:00Z'],
  ['America/New_York', '2026-11-01T06:00:00Z'],
  ['Australia/Lord_Howe', '2026-10-03T15:30:00Z'],
  ['Asia/Jerusalem', '2026-03-27T00:00:00Z'],
  ['UTC', '2026-01-01T00:00:00Z'],
])('agrees with luxon in %s for two days either side of %s', (timezone, transition) => {
  const formatLocalTime = createLocalTimeFormatter(timezone);
  for (let step = -96; step <= 96; step++) {
    for (const offsetMs of [-1, 0]) {
      const instant = toIsoString(Date.parse(transition) + step * 30 * MINUTE_MS + offsetMs);
      const expected = toZonedDateTime(instant, timezone).toFormat("yyyy-MM-dd'T'HH:mm:ssZZ");
      expect(formatLocalTime(instant)).toBe(expected);
    }
  }
});
