import { API_URL } from './environment';

/** Calls a `/dev` route, which `openapi.json` does not list. */
export async function callDevRoute<Body = void>(
  method: string,
  path: string,
  body?: object,
  apiUrl = API_URL,
): Promise<Body> {
  const response = await fetch(`${apiUrl}${path}`, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  }
  return (text === '' ? undefined : JSON.parse(text)) as Body;
}

/** Sets the server's clock, and with it the app's. Each test starts at `startTime`. */
export function setServerClock(now: string, apiUrl = API_URL): Promise<void> {
  return callDevRoute('PUT', '/dev/clock', { now }, apiUrl);
}

export function setPlan(email: string, plan: 'free' | 'pro' | 'club'): Promise<void> {
  return callDevRoute('PUT', '/dev/subscriptions', { email, plan });
}

export function listEmails(
  to: string,
  apiUrl = API_URL,
): Promise<{ subject: string; text: string }[]> {
  return callDevRoute('GET', `/dev/emails?to=${encodeURIComponent(to)}`, undefined, apiUrl);
}
