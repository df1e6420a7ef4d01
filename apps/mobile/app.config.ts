import type { ConfigContext } from 'expo/config';

const RELEASE_PROFILES = ['preview', 'production'];

/** Fails a release build whose app would refuse to start. The settings are in `app.json`. */
export default function validateConfig({ config }: ConfigContext): ConfigContext['config'] {
  const profile = process.env.EAS_BUILD_PROFILE ?? '';
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (RELEASE_PROFILES.includes(profile) && !apiUrl.startsWith('https://')) {
    throw new Error(
      `The ${profile} profile needs an https:// EXPO_PUBLIC_API_URL, not "${apiUrl}"`,
    );
  }
  return config;
}
