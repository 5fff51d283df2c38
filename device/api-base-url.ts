const HTTPS_URL_PATTERN = /^https:\/\/[^\s/?#]+[^\s?#]*$/;

/** The value of `EXPO_PUBLIC_API_URL` without trailing slashes. Throws unless it is an https URL. */
export function parseApiBaseUrl(value: string | undefined): string {
  if (value === undefined || !HTTPS_URL_PATTERN.test(value)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL, got ${JSON.stringify(value)}`);
  }
  return value.replace(/\/+$/, '');
}
