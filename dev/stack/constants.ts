/** The `demo-` prefix stops the Firebase tools from contacting a real project. */
export const PROJECT_ID = 'demo-lanyard';
export const LOOPBACK_HOST = '127.0.0.1';
export const APP_SCHEME = 'lanyard';
