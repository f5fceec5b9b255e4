// Connects the phone app to the configured Firebase project.
import type { FirebaseOptions } from 'firebase/app';
import { authPersistence } from '../../config/authPersistence';
import { initializeFirebase } from '../../config/firebase';
import type { Backend } from '../../types/backend';
import { createFirebaseBackend } from './firebaseBackend';

export function createProductionBackend(options: FirebaseOptions): Backend {
  return createFirebaseBackend(initializeFirebase(options, authPersistence));
}
