import firebaseConfig from '../../firebase.json';

/** Firebase treats a project id that starts with `demo-` as one that exists only in the emulators. */
export const DEV_PROJECT_ID = 'demo-dayring';
export const LOOPBACK_HOST = '127.0.0.1';
export const DEV_PASSKEY_DOMAIN = 'dayring.test';

export const DEV_PORTS = {
  auth: firebaseConfig.emulators.auth.port,
  firestore: firebaseConfig.emulators.firestore.port,
  functions: firebaseConfig.emulators.functions.port,
  smtp: 2525,
  inbox: 8025,
};

/**
 * Sets the server's time, in epoch milliseconds, for one request. Only the dev entry reads it, and
 * one client's time never affects another's.
 */
export const DEV_TIME_HEADER = 'X-Dev-Time';

export function getFunctionsUrl(host = LOOPBACK_HOST): string {
  return `http://${host}:${DEV_PORTS.functions}/${DEV_PROJECT_ID}/us-central1/gateway`;
}

export function getAuthUrl(host = LOOPBACK_HOST): string {
  return `http://${host}:${DEV_PORTS.auth}`;
}

export function getInboxUrl(host = LOOPBACK_HOST): string {
  return `http://${host}:${DEV_PORTS.inbox}/messages`;
}
