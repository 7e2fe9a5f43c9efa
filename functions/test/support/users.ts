import { getAuthUrl } from '@dayring/dev/functions/devServer';
import axios from 'axios';

import { auth } from './admin';

export interface TestUser {
  uid: string;
  idToken: string;
}

export const TEST_PASSWORD = 'correct horse battery';

export function createUniqueEmail() {
  return `${crypto.randomUUID()}@example.test`;
}

async function requestSession(method: string, body: object): Promise<TestUser> {
  const url = `${getAuthUrl()}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=test`;
  const { data } = await axios.post<{ idToken: string }>(url, { ...body, returnSecureToken: true });
  const { uid } = await auth.verifyIdToken(data.idToken);
  return { uid, idToken: data.idToken };
}

/** Creates an account with `TEST_PASSWORD` and an unverified address. */
export async function createUser(email = createUniqueEmail()) {
  return { email, ...(await requestSession('signUp', { email, password: TEST_PASSWORD })) };
}

export function createAnonymousUser() {
  return requestSession('signUp', {});
}

export function signInWithPassword(email: string, password: string) {
  return requestSession('signInWithPassword', { email, password });
}

export function signInWithCustomToken(token: string) {
  return requestSession('signInWithCustomToken', { token });
}
