// The production Firebase project and Web Push key, from validated build-time variables.
import type { FirebaseOptions } from 'firebase/app';

function requireVariable(name: string, value: string | undefined): string {
  if (!value?.trim()) throw new Error(`Environment variable ${name} is required; see .env.example`);
  return value.trim();
}

/** Expo inlines only literal `process.env.NAME` expressions, so each name appears twice. */
export function readFirebaseOptions(): FirebaseOptions {
  return {
    apiKey: requireVariable('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
    projectId: requireVariable('EXPO_PUBLIC_FIREBASE_PROJECT_ID', process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID),
    appId: requireVariable('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
  };
}

/** `undefined` disables Web Push. */
export function readVapidPublicKey(): string | undefined {
  return process.env.EXPO_PUBLIC_VAPID_PUBLIC_KEY?.trim() || undefined;
}
