// The production Firebase project, Web Push key and operator's addresses, from validated build-time variables.
import type { FirebaseOptions } from 'firebase/app';
import { APP_SCHEME_PREFIX } from '../domain/invitation/invitationUrls';
import type { OperatorSettings } from '../types/adapters';

const ORIGIN_PATTERN = /^https:\/\/[a-z\d.-]+(:\d+)?\/?$/;
const URL_PATTERN = /^https:\/\/\S+$/;
const EMAIL_PATTERN = /^[^\s@:]+@[^\s@]+$/;

function requireVariable(name: string, value: string | undefined): string {
  if (!value?.trim()) throw new Error(`Environment variable ${name} is required; see .env.example`);
  return value.trim();
}

function readOptionalVariable(name: string, value: string | undefined, pattern: RegExp): string | undefined {
  if (!value?.trim()) return undefined;
  if (!pattern.test(value.trim()))
    throw new Error(`Environment variable ${name} must match ${pattern}, received ${value}`);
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

/** Without EXPO_PUBLIC_APP_URL, a browser's links use its own origin, and a phone's links open only in the phone app. */
export function readOperatorSettings(): OperatorSettings {
  const origin =
    readOptionalVariable('EXPO_PUBLIC_APP_URL', process.env.EXPO_PUBLIC_APP_URL, ORIGIN_PATTERN) ??
    (typeof document === 'undefined' ? undefined : document.location.origin);
  return {
    appUrl: origin ? origin.replace(/\/?$/, '/') : APP_SCHEME_PREFIX,
    termsUrl: readOptionalVariable('EXPO_PUBLIC_TERMS_URL', process.env.EXPO_PUBLIC_TERMS_URL, URL_PATTERN),
    privacyUrl: readOptionalVariable('EXPO_PUBLIC_PRIVACY_URL', process.env.EXPO_PUBLIC_PRIVACY_URL, URL_PATTERN),
    supportEmail: readOptionalVariable(
      'EXPO_PUBLIC_SUPPORT_EMAIL',
      process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
      EMAIL_PATTERN,
    ),
  };
}
