import type { SecureStorage } from '../platform/services';

const STORAGE_KEY = 'credentials';

export interface Credentials {
  token: string;
  userId: string;
}

export async function loadCredentials(storage: SecureStorage): Promise<Credentials | null> {
  const json = await storage.getItem(STORAGE_KEY);
  return json === null ? null : (JSON.parse(json) as Credentials);
}

export function saveCredentials(storage: SecureStorage, credentials: Credentials): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(credentials));
}

export function deleteCredentials(storage: SecureStorage): Promise<void> {
  return storage.removeItem(STORAGE_KEY);
}
