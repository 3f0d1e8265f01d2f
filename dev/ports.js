export const DEFAULT_API_PORT = 3000;
export const DEFAULT_APP_PORT = 8081;
