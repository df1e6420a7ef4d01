/** Returns `value` without a trailing slash. It must be HTTPS, so no token is sent in clear text. */
export function parseApiUrl(value: string | undefined): string {
  if (value === undefined || !/^https:\/\/[^\s/]+/.test(value)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, but is ${JSON.stringify(value)}`);
  }
  return value.replace(/\/+$/, '');
}
