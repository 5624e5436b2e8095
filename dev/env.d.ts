declare namespace NodeJS {
  interface ProcessEnv {
    CHROMIUM_PATH?: string;
    EXPO_PUBLIC_BACKEND_PORT?: string;
  }
}
