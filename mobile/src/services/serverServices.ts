import axios from 'axios';
import Constants from 'expo-constants';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';

import { createApi } from './api/createApi';
import { createAppleTokenRevoker } from './auth/appleTokenRevoker';
import { createFirebaseAuth } from './auth/firebaseAuth';
import { secureStorage } from './auth/secureStorage';
import type { Services } from './services';

export type ServerServices = Pick<Services, 'api' | 'auth'>;

/** Connects to the Firebase project that the build's environment names. */
export function createServerServices(): ServerServices {
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  if (!apiKey || !projectId) {
    throw new Error(
      'EXPO_PUBLIC_FIREBASE_API_KEY and EXPO_PUBLIC_FIREBASE_PROJECT_ID must be set at build time',
    );
  }

  const app = initializeApp({ apiKey, projectId });
  const auth = createFirebaseAuth(
    initializeAuth(app, { persistence: getReactNativePersistence(secureStorage) }),
    createAppleTokenRevoker(axios, { apiKey, bundleId: Constants.expoConfig?.ios?.bundleIdentifier }),
  );
  const httpClient = axios.create({ baseURL: `https://us-central1-${projectId}.cloudfunctions.net` });
  return { auth, api: createApi(httpClient, auth) };
}
