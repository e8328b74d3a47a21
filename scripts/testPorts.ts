/** The browser tests take this loopback port and the next two. */
export const APP_PORT = Number(process.env.E2E_PORT ?? 8790);
export const REPORTS_PORT = APP_PORT + 1;
export const IDENTITY_PORT = APP_PORT + 2;
export const APP_URL = `http://127.0.0.1:${APP_PORT}`;
