import fc from 'fast-check';

export const NEW_YORK = 'America/New_York';

export const epochMsArbitrary = fc.integer({
  min: Date.UTC(2020, 0, 1),
  max: Date.UTC(2035, 0, 1),
});

/** Includes zones whose DST starts at midnight or moves by half an hour. */
export const timezoneArbitrary = fc.constantFrom(
  NEW_YORK,
  'America/Phoenix',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Guam',
  'Pacific/Honolulu',
);
