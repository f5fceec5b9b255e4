// Connects to the configured Firebase project.
import type { FirebaseOptions } from 'firebase/app';
import { listAuthPersistences } from '../../config/authPersistence';
import { initializeFirebase } from '../../config/firebase';
import type { Backend } from '../../types/backend';
import { createFirebaseBackend } from './firebaseBackend';

export function createBackend(options: FirebaseOptions): Backend {
  return createFirebaseBackend(initializeFirebase(options, listAuthPersistences()));
}
