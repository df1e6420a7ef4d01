export const API_PORT = Number(process.env.E2E_PORT ?? 8090);
export const PREVIEW_PORT = API_PORT + 1;

export const API_URL = `http://127.0.0.1:${API_PORT}`;
// Passkeys need a host name.
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

const defaultDatabaseUrl = new URL(
  process.env.DATABASE_URL ?? 'postgres://postgres@localhost:5432',
);
defaultDatabaseUrl.pathname = '/squadwell_e2e';

/** Each run drops this database, so it shares only its server with `DATABASE_URL`. */
export const DATABASE_URL = process.env.E2E_DATABASE_URL ?? defaultDatabaseUrl.href;

export const CHROMIUM_PATH = process.env.CHROMIUM_PATH ?? '/usr/bin/chromium';

/** Reuses the app export of the previous run. */
export const SKIP_EXPORT = Boolean(process.env.E2E_SKIP_EXPORT);

/** Captures only the dark theme at 360 x 640. */
export const QUICK_SCREENSHOTS = Boolean(process.env.QUICK_SCREENSHOTS);
