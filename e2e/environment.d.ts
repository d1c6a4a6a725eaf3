// Expo's declarations type every other environment variable as `any`.
declare namespace NodeJS {
  interface ProcessEnv {
    PATH?: string;
    CHROMIUM_PATH?: string;
    PREVIEW_URL?: string;
    PREVIEW_PORT?: string;
    PREVIEW_BUILD_DIRECTORY?: string;
    PREVIEW_SCENARIO_NAMES?: string;
  }
}
