import { createContext } from 'react';

export interface PrivacyState {
  /** The unlock screen is showing. */
  isLocked: boolean;
  /** The app is not in the foreground. */
  isCovered: boolean;
}

/** A `Modal` is drawn above the root layout, so it has to apply the lock and the cover itself. */
export const PrivacyContext = createContext<PrivacyState>({ isLocked: false, isCovered: false });
