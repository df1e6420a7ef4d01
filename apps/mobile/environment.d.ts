/** The environment variables that the app and its tooling read. Expo types all others as `any`. */
declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_DEV_SERVER_PORT?: string;
    EAS_BUILD_PROFILE?: string;
    CHROMIUM_PATH?: string;
    DATABASE_URL?: string;
    E2E_DATABASE_URL?: string;
  }
}
