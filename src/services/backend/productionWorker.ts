// The worker that runs the Firebase SDK for the released desktop app.
import type { FirebaseOptions } from 'firebase/app';
import { indexedDBLocalPersistence } from 'firebase/auth';
import { initializeFirebase } from '../../config/firebase';
import { hostBackend } from './backendHost';
import { createFirebaseBackend } from './firebaseBackend';

declare const self: Worker;

hostBackend(self, (options: FirebaseOptions) =>
  createFirebaseBackend(initializeFirebase(options, indexedDBLocalPersistence)),
);
