// Firebase initialization.
import { initializeApp, type FirebaseApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { initializeFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

export interface FirebaseConnection {
  app: FirebaseApp;
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  /** Any response from this address shows that Firestore's host is reachable. */
  probeUrl: string;
}

export function initializeFirebase(
  options: FirebaseOptions,
  persistence: Persistence | Persistence[],
  appName?: string,
): FirebaseConnection {
  const app = initializeApp(options, appName);
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    firestore: initializeFirestore(app, { ignoreUndefinedProperties: true }),
    functions: getFunctions(app),
    probeUrl: 'https://firestore.googleapis.com/generate_204',
  };
}
