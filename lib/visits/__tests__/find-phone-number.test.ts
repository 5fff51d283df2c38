import { expect, test } from 'vitest';

import { findPhoneNumber } from '../find-phone-number';

test.each([
  ['Ama Osei, 555-0142', '5550142'],
  ['(937) 555-0142 ext. 12', '9375550142'],
  ['Son in apt 204, 937.555.0142', '9375550142'],
  ['1-937-555-0142 or 937-555-0199', '19375550142'],
  ['937–555–0142', '9375550142'],
  ['+1 (937) 555-0142', '+19375550142'],
  ['Ask the front desk, room 12', null],
])('finds the number in %j', (text, expected) => {
  expect(findPhoneNumber(text)).toBe(expected);
});
