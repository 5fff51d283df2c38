import { createContext } from 'react';

/** The largest factor by which the system's text size setting enlarges text. 0 is no limit. */
export const MaxFontScaleContext = createContext(0);
