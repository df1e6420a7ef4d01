/** Returns `value` when it is an HTTPS URL, so that no token is ever sent in clear text. */
export function parseApiUrl(value: string | undefined): string {
  if (value === undefined || !/^https:\/\/[^\s/]+/.test(value)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, but is ${JSON.stringify(value)}`);
  }
  return value;
}
