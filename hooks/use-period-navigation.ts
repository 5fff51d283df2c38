import { type DateRange, isWithinRange } from '@home-care-clock/domain';
import { useState } from 'react';

export interface PeriodNavigation {
  period: DateRange;
  isCurrentPeriod: boolean;
  stepPeriod: (direction: -1 | 1) => void;
  /** Null follows the current time. */
  showInstant: (instant: number | null) => void;
}

/** Steps through the periods that `getPeriod` defines, starting at the one that contains `now`. */
export function usePeriodNavigation(
  now: number,
  getPeriod: (instant: number) => DateRange,
): PeriodNavigation {
  const [instant, showInstant] = useState<number | null>(null);
  const period = getPeriod(instant ?? now);
  return {
    period,
    isCurrentPeriod: isWithinRange(now, period),
    showInstant,
    stepPeriod(direction) {
      const nextInstant = direction === 1 ? Date.parse(period.to) : Date.parse(period.from) - 1;
      showInstant(isWithinRange(now, getPeriod(nextInstant)) ? null : nextInstant);
    },
  };
}
