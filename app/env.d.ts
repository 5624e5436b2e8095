/** The settings of a build. Expo writes those that begin with EXPO_PUBLIC_ into the bundle. */
declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_BACKEND_URL?: string;
    EXPO_PUBLIC_MAPBOX_TOKEN?: string;
    APP_ID?: string;
    EAS_BUILD_PROFILE?: string;
    EAS_PROJECT_ID?: string;
    GOOGLE_SERVICES_JSON?: string;
  }
}
