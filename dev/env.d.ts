declare namespace NodeJS {
  interface ProcessEnv {
    CHROMIUM_PATH?: string;
    DATABASE_URL?: string;
    EXPO_PUBLIC_BACKEND_PORT?: string;
  }
}
