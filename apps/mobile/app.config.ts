import type { ConfigContext } from 'expo/config';

const RELEASE_PROFILES = ['preview', 'production'];

type AppConfig = ConfigContext['config'];

/** Adds what depends on `EXPO_PUBLIC_API_URL` to the settings in `app.json`. */
export default function createConfig({ config }: ConfigContext): AppConfig {
  const profile = process.env.EAS_BUILD_PROFILE ?? '';
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (apiUrl.startsWith('https://')) {
    return associateDomain(config, new URL(apiUrl).hostname);
  }
  // The app of such a release build would refuse to start.
  if (RELEASE_PROFILES.includes(profile)) {
    throw new Error(
      `The ${profile} profile needs an https:// EXPO_PUBLIC_API_URL, not "${apiUrl}"`,
    );
  }
  return config;
}

/** Lets the app open the invite links of `host`, and use its passkeys. */
function associateDomain(config: AppConfig, host: string): AppConfig {
  const inviteLinkFilter = {
    action: 'VIEW',
    autoVerify: true,
    data: [{ scheme: 'https', host, pathPrefix: '/join/' }],
    category: ['BROWSABLE', 'DEFAULT'],
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`, `webcredentials:${host}`] },
    android: { ...config.android, intentFilters: [inviteLinkFilter] },
  };
}
