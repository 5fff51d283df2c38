import { expect, it } from 'vitest';

import { parseApiBaseUrl } from '@/device/api-base-url';

it.each([
  ['https://api.example.org', 'https://api.example.org'],
  ['https://example.org:8443/care/', 'https://example.org:8443/care'],
])('accepts %s', (value, expected) => {
  expect(parseApiBaseUrl(value)).toBe(expected);
});

it.each([
  undefined,
  '',
  'api.example.org',
  'http://api.example.org',
  'https://',
  'https://a.org?b',
])('rejects %s and names the setting', (value) => {
  expect(() => parseApiBaseUrl(value)).toThrow('EXPO_PUBLIC_API_URL must be an https URL');
});
